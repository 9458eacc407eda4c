/** The words that the overtime CSV reader knows, in lower case and without accents. */

export const EXPORT_COLUMNS = ['date', 'type', 'hours', 'note', 'value'];

export const DELIMITERS = [',', ';', '\t', '|'];

/** How far into the file the header may be. */
export const HEADER_WITHIN = { lines: 50, characters: 10_000 };

/** Names for each column, the most exact first: a sheet may have both "Día" (the weekday) and "Fecha". */
export const COLUMN_NAMES = {
  date: ['date', 'fecha', 'dia', 'day'],
  type: [
    'type',
    'tipo',
    'tipo de hora',
    'tipo de horas',
    'tipo hora',
    'tipo de hora extra',
    'kind',
    'clase',
    'concepto',
  ],
  hours: [
    'hours',
    'horas',
    'horas trabajadas',
    'total horas',
    'cantidad de horas',
    'numero de horas',
    'no horas',
    'n horas',
    'hrs',
    'cantidad',
  ],
  note: [
    'note',
    'nota',
    'notes',
    'notas',
    'observaciones',
    'observacion',
    'comentario',
    'comentarios',
    'comment',
    'comments',
    'descripcion',
    'description',
    'detalle',
  ],
};

/** A kind of hour is named by the set of ideas in its words, in any order. */
export const KIND_WORDS = {
  extra: ['extra', 'extras', 'overtime', 'ot'],
  day: ['diurna', 'diurnas', 'diurno', 'diurnos', 'day', 'daytime'],
  night: ['nocturna', 'nocturnas', 'nocturno', 'nocturnos', 'night'],
  sunday: [
    'dominical',
    'dominicales',
    'domingo',
    'festivo',
    'festivos',
    'festiva',
    'festivas',
    'sunday',
    'holiday',
  ],
  filler: ['hora', 'horas', 'hour', 'hours', 'recargo', 'recargos', 'surcharge', 'o', 'y', 'or', 'en', 'de'],
};

/** Each kind's ideas, sorted and joined, and the abbreviation that payslips use for it. */
export const KIND_NAMES = {
  daytimeOT: ['day extra', 'hed'],
  nightOT: ['extra night', 'hen'],
  night: ['night', 'rn'],
  sunday: ['sunday', 'day sunday'],
  sundayDayOT: ['day extra sunday', 'hedd', 'hedf', 'heddf'],
  sundayNightOT: ['extra night sunday', 'hend', 'henf', 'hendf'],
};
