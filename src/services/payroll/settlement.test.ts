import { amounts, anEntry, employment, M } from '../../../test/support/builders';
import { settle } from './settlement';
import { questionsAt, reasonsFor } from './termination';

const linesOf = (job, answers, entries = []) =>
  amounts(
    settle(employment({ baseSalary: 3_600_000, ...job }, entries), {
      endDate: '2026-12-31',
      reason: 'unjust',
      vacationDaysTaken: 0,
      ...answers,
    }).lines,
  );

test.each([
  ['2026-01-31', 2024, 2024, false, false],
  ['2026-02-01', 2024, 2025, false, false],
  ['2026-02-14', 2024, 2025, false, false],
  ['2026-02-15', 2025, 2025, false, false],
  ['2026-06-30', 2025, 2025, true, false],
  ['2026-12-20', 2025, 2025, true, false],
  ['2026-12-21', 2025, 2025, true, true],
])(
  'on %s cesantías are paid through %i and interest through %i',
  (end, cesantiasPaidThrough, interestPaidThrough, asksPrimaPaid, primaPaid) => {
    expect(questionsAt(employment(), end)).toMatchObject({
      asksPrimaPaid,
      assumptions: { cesantiasPaidThrough, interestPaidThrough, primaPaid },
    });
  },
);

test('only the questions that apply are asked', () => {
  expect(questionsAt(employment({ startDate: '2024-05-01' }), '2026-09-30').paidYears).toEqual([2025, 2024]);
  expect(questionsAt(employment({ startDate: '2026-01-01' }), '2026-09-30').paidYears).toEqual([]);
  expect(questionsAt(employment({ integral: true }), '2026-12-31')).toMatchObject({
    paidYears: [],
    asksAverages: false,
    asksPrimaPaid: false,
  });
  expect(reasonsFor(employment().job)).not.toContain('expiry');
  expect(reasonsFor(employment({ contractType: 'fixed' }).job)).toContain('expiry');
});

test('the averages take the last 360 days, and say when only some months have entries', () => {
  const entries = [
    anEntry('2025-09-15', 'night', 12),
    anEntry('2025-09-16', 'night', 8),
    anEntry('2026-09-16', 'night', 12),
  ];
  // 2.200.000 ÷ 220 × 8 × 0,35 ÷ 12
  expect(questionsAt(employment({ baseSalary: 2_200_000 }, entries), '2026-09-15')).toMatchObject({
    partialMonths: 1,
    assumptions: { averageNight: 2333, averageOvertime: 0 },
  });
  expect(questionsAt(employment(), '2026-09-15').partialMonths).toBeNull();
});

test('a job of under a month averages over 30 days', () => {
  const job = employment({ baseSalary: 2_100_000, startDate: '2026-10-01' }, [anEntry('2026-10-05')]);
  expect(questionsAt(job, '2026-10-10').assumptions.averageOvertime).toBe(25_000);
});

test.each([
  ['2026-09-30', 4_800_000],
  // 271 days at 3.600.000 and 89 at 4.800.000
  ['2026-10-01', 3_896_667],
])('with the old salary until %s the year earns cesantías of %i', (until, cesantiasDue) => {
  expect(
    linesOf({ baseSalary: 4_800_000, previousSalaries: [{ until, amount: 3_600_000 }] }).cesantiasDue,
  ).toBe(cesantiasDue);
});

test.each([
  [{ baseSalary: 10 * M - 30 }, {}, 29_181_700],
  [{ baseSalary: 10 * M }, {}, 20_427_225],
  [{ baseSalary: 10 * M - 30 }, { averageOvertime: 30 }, 20_427_225],
  [{}, { reason: 'just_cause' }, 0],
  [{ contractType: 'fixed' }, { agreedEndDate: '2027-01-05' }, 600_000],
  [{ contractType: 'work_or_labour' }, { agreedEndDate: '2027-01-05' }, 1_800_000],
  [{ contractType: 'work_or_labour' }, { agreedEndDate: '2027-01-16' }, 1_920_000],
  [{ contractType: 'work_or_labour' }, {}, 1_800_000],
])('after two years, %j with %j is compensated with %i', (job, answers, compensation) => {
  expect(linesOf({ startDate: '2025-01-01', ...job }, answers).compensation).toBe(compensation);
});

test('an integral job has no averages, even typed', () => {
  const job = { baseSalary: 30_000_000, integral: true, startDate: '2026-01-01' };
  expect(linesOf(job, { averageOvertime: 900_000, averageNight: 900_000 })).toMatchObject({
    vacation: 15_000_000,
    compensation: 20_000_000,
  });
});
