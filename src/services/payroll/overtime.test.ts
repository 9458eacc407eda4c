import { aProfile, anEntry, calendar } from '../../../test/support/builders';
import { entryLine, overtimeMonth } from './overtime';
import { toTimesheet } from './timesheet';

const job = aProfile({ baseSalary: 2_100_000, startDate: '2026-10-02' });
const monthOf = (entries) => overtimeMonth(job, toTimesheet(entries), '2026-10', calendar);

test.each([
  ['daytimeOT', 12_500],
  ['nightOT', 17_500],
  ['night', 3_500],
  ['sunday', 19_000],
  ['sundayDayOT', 21_500],
  ['sundayNightOT', 26_500],
])('an hour of %s on 10.000 an hour is %i', (type, value) => {
  expect(entryLine(job, anEntry('2026-10-04', type, 1), calendar).amount).toBe(value);
});

test('an exact half peso rounds up where floating point would not', () => {
  expect(
    entryLine(
      aProfile({ baseSalary: 1_750_308, startDate: '2020-01-01' }),
      anEntry('2026-10-05', 'daytimeOT', 3),
      (day) => ({ ...calendar(day), minWage: 1 }),
    ).amount,
  ).toBe(31_256);
});

test("a Sunday's working also gives the surcharge alone", () => {
  expect(entryLine(job, anEntry('2026-10-04', 'sunday', 8), calendar).steps.at(-1)).toEqual({
    formula: 'sundayAlone',
    values: { rate: 0.9, amount: 72_000 },
  });
});

test('day and night overtime share the daily cap, and other hours are outside it', () => {
  const day = (nightHours) => [
    anEntry('2026-10-05', 'daytimeOT', 1),
    anEntry('2026-10-05', 'nightOT', nightHours),
    anEntry('2026-10-05', 'night', 8),
  ];
  expect(monthOf(day(1)).rows.map(({ flags }) => flags)).toEqual([[], [], []]);
  expect(monthOf(day(1.5)).rows.map(({ flags }) => flags)).toEqual([['overDaily'], ['overDaily'], []]);
});

test('twelve hours in a week are allowed', () => {
  const week = ['05', '06', '07', '08', '09', '10'].map((day) => anEntry(`2026-10-${day}`));
  expect(monthOf(week).rows.flatMap(({ flags }) => flags)).toEqual([]);
});

test('an entry outside the job is kept, valued and flagged', () => {
  const { rows, total } = monthOf([anEntry('2026-10-01')]);
  expect(rows).toMatchObject([{ value: 25_000, flags: ['outsideJob'] }]);
  expect(total.amount).toBe(25_000);
});
