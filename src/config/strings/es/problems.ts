export const problems = {
  unexpected: 'Algo falló y no se hizo el cambio. Inténtalo de nuevo.',
  readFailed: 'El teléfono no dejó leer tus datos.',
  writeFailed: 'No se pudo guardar. Libera espacio en el teléfono e inténtalo de nuevo.',
  storageFull:
    'No se guardó: la app llegó a su límite de datos. Exporta una copia y elimina registros antiguos.',

  notJson: 'Los datos están incompletos, dañados o no son de esta app.',
  notOurData: 'Los datos no son de esta app.',
  newerData: 'Los datos son de una versión más nueva de la app. Actualízala para abrirlos.',
  damagedData: 'Hay un dato dañado (en {{path}}).',
  orphanRecords: 'Hay registros de un empleo que no aparece en los datos.',
  repeatedIds: 'Hay registros repetidos en los datos.',

  exportFailed: 'No se pudo crear o compartir el archivo.',
  noHoursToExport: 'Este empleo aún no tiene horas registradas.',
  fileUnreadable: 'No se pudo abrir el archivo. Guárdalo en el teléfono e inténtalo de nuevo.',
  fileTooLarge: 'El archivo pesa más de {{megabytes}} MB, el máximo que se puede importar.',
  backupNotUtf8: 'El archivo no es texto UTF-8. Elige la copia .json tal como la exportó la app.',

  csvNotUtf8: 'El archivo no está en UTF-8. En Excel, usa «Guardar como» y elige «CSV UTF-8».',
  csvEmpty: 'El archivo no tiene filas de horas debajo del encabezado.',
  csvHeader: 'Línea {{line}}: falta un encabezado con las columnas fecha, tipo y horas.',
  csvRepeatedColumn: 'Línea {{line}}: la columna «{{value}}» aparece dos veces.',
  csvTooManyRows: 'Línea {{line}}: el archivo pasa de {{max}} filas, más de lo que cabe en la app.',
  csvQuotes: 'Línea {{line}}: hay unas comillas sin cerrar o fuera de lugar.',
  csvExtraCells:
    'Línea {{line}}: hay más celdas que columnas. Si la nota lleva el separador, ponla entre comillas.',
  csvSplitHours:
    'Línea {{line}}: la coma de las horas se confunde con la que separa columnas. Escribe 1.5 en vez de 1,5.',
  csvDate: 'Línea {{line}}: «{{value}}» no es una fecha. Escríbela como 17/11/2026.',
  csvMonthFirst:
    'Línea {{line}}: «{{value}}» parece tener el mes primero. Escribe todas las fechas como día/mes/año.',
  csvNoSuchDay: 'Línea {{line}}: la fecha «{{value}}» no existe o está fuera de rango.',
  csvKind:
    'Línea {{line}}: «{{value}}» no es un tipo de hora. Usa los nombres de la app, como «Hora extra diurna».',
  csvSundayNight: 'Línea {{line}}: «{{value}}» va en dos filas: «Dominical o festivo» y «Recargo nocturno».',
  csvHours:
    'Línea {{line}}: «{{value}}» no sirve como horas. Deben ir de {{min, decimal}} a {{max}}, de media en media.',
  csvNote: 'Línea {{line}}: la nota pasa de {{max}} caracteres.',

  contentNoAddress:
    'Esta versión no tiene una dirección de dónde actualizar. Sigues con el contenido incluido.',
  contentOffline: 'No hay conexión. Sigues con el contenido que tenías.',
  contentTimeout: 'La descarga tardó demasiado. Sigues con el contenido que tenías.',
  contentServer: 'El servidor falló. Sigues con el contenido que tenías.',
  contentInvalid: 'Lo descargado no es válido. Sigues con el contenido que tenías.',
  contentTooLarge: 'La descarga es demasiado grande. Sigues con el contenido que tenías.',
  adOptionsFailed: 'No se pudieron abrir las opciones. Revisa tu conexión.',
  linkFailed: 'No se pudo abrir el enlace.',
};
