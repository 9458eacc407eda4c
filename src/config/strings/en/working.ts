export const lines = {
  salary: 'Salary',
  transport: 'Transport allowance',
  overtime: 'Overtime and surcharges',
  gross: 'Gross pay',
  ibc: 'Contribution base (IBC)',
  health: 'Health',
  pension: 'Pension',
  solidarity: 'Solidarity fund',
  taxableBase: 'Taxable base of the month',
  withholding: 'Withholding',
  deductions: 'Total deductions',
  net: 'Net pay',
  employerHealth: 'Health (employer)',
  employerPension: 'Pension (employer)',
  arl: 'Occupational risk (ARL)',
  caja: 'Family fund (caja)',
  icbf: 'ICBF',
  sena: 'SENA',
  cesantiasProvision: 'Severance fund (cesantías)',
  interestProvision: 'Interest on severance',
  primaProvision: 'Service bonus (prima)',
  vacationProvision: 'Vacation',
  entry: 'Value of these hours',
  averageBase: 'Average monthly base',
  pct: 'Your fixed percentage',
  averageOvertime: 'Average overtime and Sunday pay',
  averageNight: 'Average night surcharge',
  cesantias: 'Cesantías over the whole contract',
  cesantiasDue: 'Severance fund (cesantías) due',
  interest: 'Interest on severance',
  prima: 'Service bonus (prima)',
  vacation: 'Pending vacation',
  compensation: 'Compensation for unjust dismissal',
  total: 'Settlement total',
  cashPayment: 'Monthly payment',
  cashTotal: 'Total in cash',
};

export const working = {
  term: '{{name, line}}: {{amount, money}}',
  plus: '+ {{name, line}}: {{amount, money}}',
  rate: '{{base, money}} × {{rate, rate}} = {{amount, money}}',
  monthShare: '{{monthly, money}} × {{days, days}} ÷ 30 = {{amount, money}}',
  salaryPart: '{{days, days}} on a salary of {{amount, money}}.',
  net: 'Gross {{gross, money}} − deductions {{deducted, money}} = {{amount, money}}',

  transportDue: 'It is due because your salary is not over {{wages}} minimum wages ({{limit, money}}).',
  noTransport:
    'Not due: your salary of {{salary, money}} is over {{wages}} minimum wages ({{limit, money}}).',
  integralTransport: 'An integral salary carries no transport allowance.',
  integralHours: 'An integral salary already pays for overtime and surcharges, so they add nothing.',
  integralBenefits: 'An integral salary already includes cesantías, their interest and the prima.',

  hours:
    '{{salary, money}} ÷ {{monthlyHours}} hours a month × {{hours, decimal}}\u00a0h × {{factor, decimal}} = {{amount, money}}',
  factor: '{{factor, decimal}} is the ordinary hour plus a {{rate, rate}} surcharge.',
  factorAlone: 'Your salary already pays for these hours: only the {{rate, rate}} surcharge is added.',
  hourAtMinimum: 'The minimum wage is used, as your hour cannot be worth less.',
  sundayAlone:
    'The surcharge alone ({{rate, rate}}) is {{amount, money}}. Some payslips show only that part.',
  hoursOfType: '{{type, kind}}, {{hours, decimal}}\u00a0h: {{amount, money}}',
  hoursSum: 'Each entry uses the salary and rates of its date. Open it in Overtime to see its working.',
  noHours: 'No hours are logged in this period.',

  payrollBase: 'Salary plus overtime and surcharges, without the transport allowance: {{amount, money}}',
  payrollBaseIntegral: 'Integral salary {{earned, money}} × {{rate, rate}} = {{amount, money}}',
  ibcFloor:
    'It cannot be under the minimum wage: {{minWage, money}} × {{days, days}} ÷ 30 = {{amount, money}}',
  ibcCeiling: 'It is capped at {{wages}} minimum wages: {{minWage, money}} × {{wages}} = {{amount, money}}',
  onIbc: 'It applies to your contribution base, which leaves out the transport allowance.',
  solidarityBracket:
    'This is the rate of the bracket that starts at {{wages, decimal}} minimum wages ({{threshold, money}}).',
  noSolidarity:
    'Not due: your base of {{base, money}} is under {{wages, decimal}} minimum wages ({{threshold, money}}).',
  pensionReform:
    'This is the table of the pension reform, whose start may be postponed. Workers in the pension transition keep the old rate.',
  exempt:
    'Companies are exempt when you earn under {{wages}} minimum wages ({{threshold, money}}). An employer without the exemption pays:',
  riskClass: 'This is the rate of risk class {{riskClass}}.',
  twelfth: 'Gross {{gross, money}} ÷ 12 = {{amount, money}}',
  monthInterest: 'Gross {{gross, money}} × {{rate, rate}} ÷ 12 = {{amount, money}}',
  monthVacation:
    '(Salary {{salary, money}} + night surcharge {{night, money}}) × {{daysPerYear, days}} ÷ 360 = {{amount, money}}',

  taxNet: 'Income {{gross, money}} − mandatory contributions {{contributions, money}} = {{amount, money}}',
  taxDependents:
    'Dependents: {{rate, rate}} of income is {{claimed, money}}, capped at {{cap, money}}. {{amount, money}} counts.',
  taxHousing: 'Housing interest: {{claimed, money}}, capped at {{cap, money}}. {{amount, money}} counts.',
  taxVoluntary: 'Voluntary pension: {{claimed, money}}, capped at {{cap, money}}. {{amount, money}} counts.',
  taxExempt:
    'Exempt income: {{rest, money}} × {{rate, rate}} = {{claimed, money}}, capped at {{cap, money}}. {{amount, money}} counts.',
  taxRelief:
    'Deductions and exempt income come to {{claimed, money}}, capped at {{cap, money}} ({{rate, rate}} of net income or {{uvts}} UVT a year). {{amount, money}} counts.',
  taxBase: 'Base: {{net, money}} − {{relief, money}} = {{amount, money}}',
  twelfthCaps: 'A twelfth of each yearly cap is used.',
  noTax: 'No withholding: the base of {{base, money}} is not over {{fromUVT}} UVT ({{threshold, money}}).',
  taxTable:
    'Table from {{fromUVT}} UVT: ({{base, money}} − {{threshold, money}}) × {{rate, rate}} + {{addedUVT}} UVT × {{uvt, money}} = {{amount, money}}',
  tableEstimate: 'This is an estimate from the table, as no saved fixed percentage covers this month.',
  fixedPct: "The month's base {{base, money}} × {{pct, pct}} = {{amount, money}}",
  windowGross: "The months' pay {{earned, money}} + other payments {{other, money}} = {{amount, money}}",
  divideFullYear: '{{total, money}} ÷ {{divisor}} = {{amount, money}}',
  divideByMonths:
    'Under a year, it is divided by the months worked: {{total, money}} ÷ ({{days, days}} ÷ 30) = {{amount, money}}',
  newHire: "You did not work in those twelve months, so this month's base is used.",
  pct: '{{tax, money}} ÷ average base {{base, money}} = {{pct, pct}}',

  average: '{{name, line}}: {{total, money}} ÷ {{days, days}} × 30 = {{amount, money}}',
  typedAverage: '{{name, line}}, as you typed it: {{amount, money}}',
  averageSalary: 'Average salary: {{amount, money}}',
  benefitBase:
    'Base: salary {{salary, money}} + allowance {{allowance, money}} + extras {{extras, money}} = {{amount, money}}',
  wholeCesantias: '{{base, money}} × {{days, days}} ÷ 360 = {{amount, money}}',
  yearCesantias: '{{year}}: {{base, money}} × {{days, days}} ÷ 360 = {{amount, money}}',
  inFund: 'Cesantías through {{year}} are already in your fund.',
  yearInterest: '{{year}}: {{cesantias, money}} × {{days, days}} × {{rate, rate}} ÷ 360 = {{amount, money}}',
  interestPaid: 'Interest through {{year}} has been paid.',
  prima: 'Since {{from, date}}: {{base, money}} × {{days, days}} ÷ 360 = {{amount, money}}',
  primaPaid: 'The prima is not added, as it has been paid.',
  vacationEarned:
    'Days earned: {{days}} × {{daysPerYear}} ÷ 360 = {{earned, decimal}}. Days taken: {{taken, decimal}}.',
  noVacation: 'You have taken every day that you earned.',
  vacation:
    '(Salary {{salary, money}} + night surcharge {{night, money}}) ÷ 30 × ({{days}} × {{daysPerYear}} ÷ 360 − {{taken, decimal}}) = {{amount, money}}',
  noCompensation: 'Compensation is due only on dismissal without just cause.',
  compensationBase: 'Base: salary {{salary, money}} + extras {{extras, money}} = {{amount, money}}',
  lowerTier:
    'Under {{wages}} minimum wages ({{threshold, money}}) it is {{firstYearDays}} days for the first year and {{laterYearDays}} for each further year.',
  upperTier:
    'From {{wages}} minimum wages ({{threshold, money}}) it is {{firstYearDays}} days for the first year and {{laterYearDays}} for each further year.',
  compensationIndefinite:
    '{{base, money}} ÷ 30 × ({{firstYearDays}} + {{laterYearDays}} × {{laterDays, days}} ÷ 360) = {{amount, money}}',
  daysLeft: 'Time left until {{date, date}}: {{days, days}}.',
  minimumDays: 'A work-or-labour contract pays at least {{days, days}}.',
  compensationDays: '{{base, money}} ÷ 30 × {{days, days}} = {{amount, money}}',

  cashPayment: 'Minimum wage {{minWage, money}} × {{wages, decimal}} × {{rate, rate}} = {{amount, money}}',
};
