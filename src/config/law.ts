/**
 * Legal rates, thresholds and limits that are the same in every supported year, each with its citation.
 * Values that change by year or date are in `content/parameters.ts`.
 * "Wages" are multiples of the monthly minimum wage. CST is the labour code and ET the tax code.
 */
export const LAW = {
  salary: { citation: 'CST arts. 127, 134' },
  transport: { maxWages: 2, citation: 'Ley 15/1959 art. 2; Decreto 1258/1959' },
  integral: { minWages: 13, contributionShare: 0.7, citation: 'CST art. 132' },
  overtime: { citation: 'CST art. 168; Ley 2101/2021 art. 3' },
  sunday: { citation: 'CST arts. 168, 179; Ley 2466/2025 art. 14; Ley 2101/2021 art. 3' },
  overtimeCap: { dailyHours: 2, weeklyHours: 12, citation: 'Ley 2466/2025 art. 13' },

  contributionBase: { maxWages: 25, citation: 'Ley 100/1993 art. 18; Ley 797/2003 art. 5' },
  health: { citation: 'Ley 100/1993 art. 204' },
  pension: { citation: 'Ley 100/1993 art. 20' },
  solidarity: { citation: 'Ley 797/2003 arts. 7, 8', reformCitation: 'Ley 2381/2024 art. 20' },
  arl: { citation: 'Decreto 1772/1994 art. 13' },
  levies: { citation: 'Ley 21/1982 art. 17' },
  employerExemption: { underWages: 10, citation: 'ET art. 114-1' },

  taxableBase: {
    dependentsShare: 0.1,
    dependentsMonthlyUVT: 32,
    housingMonthlyUVT: 100,
    voluntaryShare: 0.3,
    voluntaryYearlyUVT: 3800,
    exemptShare: 0.25,
    reliefShare: 0.4,
    citation: 'ET arts. 126-1, 206.10, 336, 387, 388',
  },
  taxTable: { citation: 'ET art. 383' },
  procedure2: { months: 12, fullYearDivisor: 13, citation: 'ET art. 386' },

  cesantias: {
    /** A salary that changed within this many days is averaged over the year. */
    steadySalaryDays: 90,
    depositBy: '02-14',
    citation: 'CST arts. 249, 253; Ley 50/1990 art. 99',
  },
  interest: { yearlyRate: 0.12, payBy: '01-31', citation: 'Ley 52/1975' },
  prima: { months: [6, 12], payBy: '12-20', citation: 'CST art. 306' },
  vacation: { daysPerYear: 15, citation: 'CST arts. 186, 189, 192; Ley 995/2005' },
  compensation: {
    upperTierWages: 10,
    lowerTier: { firstYearDays: 30, laterYearDays: 20 },
    upperTier: { firstYearDays: 20, laterYearDays: 15 },
    workOrLabourMinDays: 15,
    citation: 'CST art. 64',
  },

  settlement: { citation: 'CST arts. 64, 186, 249, 306; Ley 52/1975' },

  unemployment: {
    coverMonths: 6,
    cashMaxWages: 4,
    cashWages: 1.5,
    cashShares: [0.4, 0.3, 0.2, 0.1],
    citation: 'Ley 1636/2013; Ley 2225/2022',
  },
} as const;
