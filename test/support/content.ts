import { BUNDLED } from '../../src/services/content/content';

/** A bundled year without the fields that we added to the plain shape. */
export function plainYear(year, fields = {}) {
  const { changes, withholdingLimits, solidarityBrackets, ...plain } = BUNDLED.parameterYears.find(
    (each) => each.year === year,
  );
  return {
    ...plain,
    solidarityBrackets: solidarityBrackets.map(({ fromSMMLV, rate }) => ({ fromSMMLV, rate })),
    ...fields,
  };
}

/** A published file in the plain shape. Its 2027 figures are made up. */
export const published = (version = BUNDLED.version + 1, fields = {}) => ({
  version,
  parameterYears: [
    plainYear(2026, {
      year: 2027,
      minWage: 1_900_000,
      transportAllowance: 270_000,
      uvt: 55_000,
      monthlyHours: 210,
      surchargeRates: {
        daytimeOT: 0.25,
        nightOT: 0.75,
        night: 0.35,
        sunday: 0.9,
        sundayDayOT: 1.15,
        sundayNightOT: 1.65,
      },
      ...fields,
    }),
  ],
  articles: [
    {
      id: 'lab-012',
      section: 'labour',
      topic: 'prima',
      title: 'Service bonus',
      bodyMarkdown:
        'Paid in June. ![chart](https://example.com/a.png) [safe](https://example.com) [plain](http://example.com) [call](tel:120)',
      updatedAt: '2025-01-15',
    },
  ],
});
