import { aProfile, calendar, M } from '../../../test/support/builders';
import { salaryNotices } from './notices';
import { averageSalary, raisedTo } from './salary';

const salaries = (...pairs) => pairs.map(([until, amount]) => ({ until, amount }));

test('a salary that ends on the 30th leaves no day for the 31st', () => {
  const job = aProfile({ baseSalary: 6_000_000, previousSalaries: salaries(['2026-10-30', 3_000_000]) });
  expect(averageSalary(job, { from: '2026-10-01', to: '2026-10-31' }).value.valueOf()).toBe(3_000_000);
});

test.each([
  [
    'keeps the old salary until the eve',
    { baseSalary: 1_423_500 },
    { baseSalary: M, previousSalaries: salaries(['2025-12-31', 1_423_500]) },
  ],
  [
    'corrects a job that began after it',
    { baseSalary: 1_500_000, startDate: '2026-03-01' },
    { baseSalary: M, previousSalaries: [] },
  ],
  [
    'splits an earlier salary and leaves a higher later one',
    { baseSalary: 2_000_000, previousSalaries: salaries(['2026-05-31', 1_423_500]) },
    { baseSalary: 2_000_000, previousSalaries: salaries(['2025-12-31', 1_423_500], ['2026-05-31', M]) },
  ],
  [
    'leaves no change between equal salaries',
    { baseSalary: 1_600_000, previousSalaries: salaries(['2026-11-30', 1_423_500]) },
    { baseSalary: M, previousSalaries: salaries(['2025-12-31', 1_423_500]) },
  ],
])('a raise to the minimum %s', (_name, job, expected) => {
  expect(raisedTo(aProfile(job), '2026-01-01', M)).toEqual(expected);
});

test.each([
  [{ baseSalary: M }, '2026-10-31', []],
  [{ baseSalary: M - 1 }, '2027-01-31', [{ id: 'belowMinimum', year: 2026, minWage: M, from: '2026-01-01' }]],
  [{ baseSalary: 800_000 }, '2018-10-31', []],
  [{ baseSalary: 13 * M, integral: true }, '2026-10-31', []],
  [
    { baseSalary: 13 * M - 1, integral: true },
    '2026-10-31',
    [{ id: 'belowIntegralFloor', floor: 22_761_765 }],
  ],
])('%j on %s warns %j', (job, day, notices) => {
  expect(salaryNotices(aProfile(job), day, calendar(day))).toEqual(notices);
});
