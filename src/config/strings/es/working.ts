// Saved scenarios store these keys and the names of their operands, so none may be renamed or removed.

export const lines = {
  salary: 'Salario',
  transport: 'Auxilio de transporte',
  overtime: 'Horas extra y recargos',
  gross: 'Total devengado',
  ibc: 'Base de cotización (IBC)',
  health: 'Salud',
  pension: 'Pensión',
  solidarity: 'Fondo de solidaridad',
  taxableBase: 'Base de retención del mes',
  withholding: 'Retención en la fuente',
  deductions: 'Total deducciones',
  net: 'Neto a pagar',
  employerHealth: 'Salud (empleador)',
  employerPension: 'Pensión (empleador)',
  arl: 'Riesgos laborales (ARL)',
  caja: 'Caja de compensación',
  icbf: 'ICBF',
  sena: 'SENA',
  cesantiasProvision: 'Cesantías',
  interestProvision: 'Intereses de cesantías',
  primaProvision: 'Prima de servicios',
  vacationProvision: 'Vacaciones',
  entry: 'Valor de estas horas',
  averageBase: 'Base mensual promedio',
  pct: 'Tu porcentaje fijo',
  averageOvertime: 'Promedio de extras y dominicales',
  averageNight: 'Promedio de recargo nocturno',
  cesantias: 'Cesantías de todo el contrato',
  cesantiasDue: 'Cesantías por pagar',
  interest: 'Intereses de cesantías',
  prima: 'Prima de servicios',
  vacation: 'Vacaciones pendientes',
  compensation: 'Indemnización por despido',
  total: 'Total de tu liquidación',
  cashPayment: 'Pago mensual',
  cashTotal: 'Total en dinero',
};

export const working = {
  term: '{{name, line}}: {{amount, money}}',
  plus: '+ {{name, line}}: {{amount, money}}',
  rate: '{{base, money}} × {{rate, rate}} = {{amount, money}}',
  monthShare: '{{monthly, money}} × {{days, days}} ÷ 30 = {{amount, money}}',
  salaryPart: '{{days, days}} con salario de {{amount, money}}.',
  net: 'Devengado {{gross, money}} − deducciones {{deducted, money}} = {{amount, money}}',

  transportDue: 'Te corresponde porque tu salario no pasa de {{wages}} mínimos ({{limit, money}}).',
  noTransport: 'No aplica: tu salario de {{salary, money}} pasa de {{wages}} mínimos ({{limit, money}}).',
  integralTransport: 'El salario integral no lleva auxilio de transporte.',
  integralHours: 'El salario integral ya paga las horas extra y los recargos, así que no suman.',
  integralBenefits: 'El salario integral ya incluye las cesantías, sus intereses y la prima.',

  hours:
    '{{salary, money}} ÷ {{monthlyHours}} horas del mes × {{hours, decimal}}\u00a0h × {{factor, decimal}} = {{amount, money}}',
  factor: '{{factor, decimal}} es la hora ordinaria más un recargo del {{rate, rate}}.',
  factorAlone: 'Tu salario ya paga estas horas: se suma solo el recargo del {{rate, rate}}.',
  hourAtMinimum: 'Se usa el salario mínimo, porque tu hora no puede valer menos.',
  sundayAlone:
    'El recargo solo ({{rate, rate}}) es {{amount, money}}. Algunos desprendibles muestran únicamente esa parte.',
  hoursOfType: '{{type, kind}}, {{hours, decimal}}\u00a0h: {{amount, money}}',
  hoursSum:
    'Cada registro se calcula con el salario y las tarifas de su fecha. Ábrelo en Extras para ver su cuenta.',
  noHours: 'No hay horas registradas en este periodo.',

  payrollBase: 'Salario más horas extra y recargos, sin auxilio de transporte: {{amount, money}}',
  payrollBaseIntegral: 'Salario integral {{earned, money}} × {{rate, rate}} = {{amount, money}}',
  ibcFloor: 'No puede ser menor que el mínimo: {{minWage, money}} × {{days, days}} ÷ 30 = {{amount, money}}',
  ibcCeiling: 'Tiene un tope de {{wages}} mínimos: {{minWage, money}} × {{wages}} = {{amount, money}}',
  onIbc: 'Se aplica a tu base de cotización, que no incluye el auxilio de transporte.',
  solidarityBracket:
    'Es la tarifa del rango que empieza en {{wages, decimal}} mínimos ({{threshold, money}}).',
  noSolidarity:
    'No aplica: tu base de {{base, money}} no llega a {{wages, decimal}} mínimos ({{threshold, money}}).',
  pensionReform:
    'Esta es la tabla de la reforma pensional, cuyo inicio puede aplazarse. Quienes están en el régimen de transición conservan la tarifa anterior.',
  exempt:
    'Las empresas están exoneradas cuando ganas menos de {{wages}} mínimos ({{threshold, money}}). Un empleador sin exoneración paga:',
  riskClass: 'Es la tarifa de la clase de riesgo {{riskClass}}.',
  twelfth: 'Devengado {{gross, money}} ÷ 12 = {{amount, money}}',
  monthInterest: 'Devengado {{gross, money}} × {{rate, rate}} ÷ 12 = {{amount, money}}',
  monthVacation:
    '(Salario {{salary, money}} + recargo nocturno {{night, money}}) × {{daysPerYear, days}} ÷ 360 = {{amount, money}}',

  taxNet: 'Ingresos {{gross, money}} − aportes obligatorios {{contributions, money}} = {{amount, money}}',
  taxDependents:
    'Dependientes: {{rate, rate}} de los ingresos es {{claimed, money}}, con tope de {{cap, money}}. Cuenta {{amount, money}}.',
  taxHousing:
    'Intereses de vivienda: {{claimed, money}}, con tope de {{cap, money}}. Cuenta {{amount, money}}.',
  taxVoluntary:
    'Aportes voluntarios: {{claimed, money}}, con tope de {{cap, money}}. Cuenta {{amount, money}}.',
  taxExempt:
    'Renta exenta: {{rest, money}} × {{rate, rate}} = {{claimed, money}}, con tope de {{cap, money}}. Cuenta {{amount, money}}.',
  taxRelief:
    'Deducciones y renta exenta suman {{claimed, money}}, con tope de {{cap, money}} ({{rate, rate}} del ingreso neto o {{uvts}} UVT al año). Cuenta {{amount, money}}.',
  taxBase: 'Base: {{net, money}} − {{relief, money}} = {{amount, money}}',
  twelfthCaps: 'De cada tope anual se toma la doceava parte.',
  noTax: 'No hay retención: la base de {{base, money}} no pasa de {{fromUVT}} UVT ({{threshold, money}}).',
  taxTable:
    'Tabla desde {{fromUVT}} UVT: ({{base, money}} − {{threshold, money}}) × {{rate, rate}} + {{addedUVT}} UVT × {{uvt, money}} = {{amount, money}}',
  tableEstimate: 'Es un estimado con la tabla, porque no hay un porcentaje fijo guardado para este mes.',
  fixedPct: 'Base del mes {{base, money}} × {{pct, pct}} = {{amount, money}}',
  windowGross: 'Pagos de los meses {{earned, money}} + otros pagos {{other, money}} = {{amount, money}}',
  divideFullYear: '{{total, money}} ÷ {{divisor}} = {{amount, money}}',
  divideByMonths:
    'Con menos de un año se divide por los meses trabajados: {{total, money}} ÷ ({{days, days}} ÷ 30) = {{amount, money}}',
  newHire: 'No trabajaste en esos doce meses, así que se usa la base de este mes.',
  pct: '{{tax, money}} ÷ base promedio {{base, money}} = {{pct, pct}}',

  average: '{{name, line}}: {{total, money}} ÷ {{days, days}} × 30 = {{amount, money}}',
  typedAverage: '{{name, line}}, escrito por ti: {{amount, money}}',
  averageSalary: 'Salario promedio: {{amount, money}}',
  benefitBase:
    'Base: salario {{salary, money}} + auxilio {{allowance, money}} + extras {{extras, money}} = {{amount, money}}',
  wholeCesantias: '{{base, money}} × {{days, days}} ÷ 360 = {{amount, money}}',
  yearCesantias: '{{year}}: {{base, money}} × {{days, days}} ÷ 360 = {{amount, money}}',
  inFund: 'Las cesantías hasta {{year}} ya se consignaron en tu fondo.',
  yearInterest: '{{year}}: {{cesantias, money}} × {{days, days}} × {{rate, rate}} ÷ 360 = {{amount, money}}',
  interestPaid: 'Los intereses hasta {{year}} ya se pagaron.',
  prima: 'Desde el {{from, date}}: {{base, money}} × {{days, days}} ÷ 360 = {{amount, money}}',
  primaPaid: 'La prima no se suma porque ya te la pagaron.',
  vacationEarned:
    'Días ganados: {{days}} × {{daysPerYear}} ÷ 360 = {{earned, decimal}}. Días disfrutados: {{taken, decimal}}.',
  noVacation: 'Ya disfrutaste todos los días que ganaste.',
  vacation:
    '(Salario {{salary, money}} + recargo nocturno {{night, money}}) ÷ 30 × ({{days}} × {{daysPerYear}} ÷ 360 − {{taken, decimal}}) = {{amount, money}}',
  noCompensation: 'Solo hay indemnización cuando te despiden sin justa causa.',
  compensationBase: 'Base: salario {{salary, money}} + extras {{extras, money}} = {{amount, money}}',
  lowerTier:
    'Con menos de {{wages}} mínimos ({{threshold, money}}) son {{firstYearDays}} días por el primer año y {{laterYearDays}} por cada año más.',
  upperTier:
    'Desde {{wages}} mínimos ({{threshold, money}}) son {{firstYearDays}} días por el primer año y {{laterYearDays}} por cada año más.',
  compensationIndefinite:
    '{{base, money}} ÷ 30 × ({{firstYearDays}} + {{laterYearDays}} × {{laterDays, days}} ÷ 360) = {{amount, money}}',
  daysLeft: 'Tiempo que faltaba hasta el {{date, date}}: {{days, days}}.',
  minimumDays: 'En obra o labor se pagan al menos {{days, days}}.',
  compensationDays: '{{base, money}} ÷ 30 × {{days, days}} = {{amount, money}}',

  cashPayment: 'Mínimo {{minWage, money}} × {{wages, decimal}} × {{rate, rate}} = {{amount, money}}',
};
