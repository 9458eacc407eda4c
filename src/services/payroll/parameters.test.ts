import { calendar, M } from '../../../test/support/builders';
import { BUNDLED } from '../content/content';
import { figureNotices } from './notices';
import { createCalendar } from './parameters';

// Made-up figures: those of 2027 are not known.
const typed2027 = { year: 2027, minWage: 1_900_000, transportAllowance: 270_000, uvt: 55_000 };
const noticesOn = (on, day) => figureNotices([on(day).provenance]);

test('2020 to 2026 are bundled, and no guess at 2027', () => {
  expect(
    BUNDLED.parameterYears.map(({ year, minWage, transportAllowance, uvt }) => [
      year,
      minWage,
      transportAllowance,
      uvt,
    ]),
  ).toEqual([
    [2020, 877_803, 102_854, 35_607],
    [2021, 908_526, 106_454, 36_308],
    [2022, 1_000_000, 117_172, 38_004],
    [2023, 1_160_000, 140_606, 42_412],
    [2024, 1_300_000, 162_000, 47_065],
    [2025, 1_423_500, 200_000, 49_799],
    [2026, 1_750_905, 249_095, 52_374],
  ]);
});

test.each([
  ['2019-06-01', 240, 0.75],
  ['2023-07-14', 240, 0.75],
  ['2023-07-15', 235, 0.75],
  ['2024-07-14', 235, 0.75],
  ['2024-07-15', 230, 0.75],
  ['2025-06-30', 230, 0.75],
  ['2025-07-01', 230, 0.8],
  ['2025-07-14', 230, 0.8],
  ['2025-07-15', 220, 0.8],
  ['2026-06-30', 220, 0.8],
  ['2026-07-01', 220, 0.9],
  ['2026-07-15', 210, 0.9],
  ['2027-06-30', 210, 0.9],
  ['2027-07-01', 210, 1],
  ['2031-01-01', 210, 1],
])('on %s a month has %i hours and Sunday adds %d', (day, hours, sunday) => {
  const { monthlyHours, surchargeRates } = calendar(day);
  expect([monthlyHours, surchargeRates.sunday]).toEqual([hours, sunday]);
  expect(surchargeRates.sundayDayOT).toBeCloseTo(sunday + 0.25);
  expect(surchargeRates.sundayNightOT).toBeCloseTo(sunday + 0.75);
});

test('the yearly withholding limits fall in 2023', () => {
  expect(calendar('2022-12-31').withholdingLimits).toEqual({ exemptYearlyUVT: 2880, reliefYearlyUVT: 5040 });
  expect(calendar('2023-01-01').withholdingLimits).toEqual({ exemptYearlyUVT: 790, reliefYearlyUVT: 1340 });
});

test('a missing year borrows from the nearest and says so', () => {
  expect([calendar('2027-01-05').minWage, calendar('2015-01-05').minWage]).toEqual([M, 877_803]);
  expect(noticesOn(calendar, '2027-01-05')).toEqual([
    { id: 'missingYear', year: 2027, years: '2027', takenFrom: 2026 },
  ]);
  expect(noticesOn(calendar, '2026-12-31')).toEqual([]);
});

test('typed figures fill their own year only, and published ones replace them', () => {
  const typed = createCalendar(BUNDLED.parameterYears, [typed2027, { ...typed2027, year: 2026 }]);
  expect(typed('2027-07-04')).toMatchObject({
    minWage: 1_900_000,
    uvt: 55_000,
    surchargeRates: { sunday: 1 },
  });
  expect(noticesOn(typed, '2027-07-04')).toMatchObject([{ id: 'typedYear' }]);
  expect([typed('2026-05-01').minWage, typed('2028-05-01').minWage]).toEqual([M, M]);
});

test('a chosen year replaces the year of the date and keeps its month and day', () => {
  const chosen = createCalendar(BUNDLED.parameterYears, [], 2025);
  expect(chosen('2027-07-14')).toMatchObject({ minWage: 1_423_500, monthlyHours: 230 });
  expect(chosen('2027-07-15').monthlyHours).toBe(220);
  expect(noticesOn(chosen, '2024-02-29')).toEqual([{ id: 'chosenYear', year: 2025 }]);
});
