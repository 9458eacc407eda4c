import { amounts, anEntry, employment } from '../../../test/support/builders';
import { NO_DEDUCTIONS } from './model';
import { percentageNotices } from './notices';
import { prefilledPayments, procedure2 } from './withholding';

test.each([
  ['2026-01-01', '2024-12', '2025-11', 49_799],
  ['2026-06-30', '2024-12', '2025-11', 49_799],
  ['2026-07-01', '2025-06', '2026-05', 52_374],
  ['2026-12-31', '2025-06', '2026-05', 52_374],
])('on %s the months run from %s to %s, with a UVT of %i', (today, first, last, uvt) => {
  const job = employment({ baseSalary: 10_000_000 });
  const payments = prefilledPayments(job, today);
  expect([payments.months.length, payments.months[0].month, payments.months[11].month]).toEqual([
    12,
    first,
    last,
  ]);
  expect(procedure2(job, today, { ...payments, ...NO_DEDUCTIONS }).lines.pct.steps[0].values.uvt).toBe(uvt);
});

test('rows hold salary and overtime, and other payments the allowance and each prima inside the job', () => {
  const job = employment({ baseSalary: 2_200_000, startDate: '2026-06-01', endDate: '2026-07-31' }, [
    anEntry('2026-06-10'),
  ]);
  const { months, otherPayments } = prefilledPayments(job, '2027-01-05');
  expect(months.map(({ taxable }) => taxable)).toEqual([0, 0, 0, 0, 0, 0, 2_225_000, 2_200_000, 0, 0, 0, 0]);
  // Two allowances, and (2.200.000 + 249.095 + 25.000) × 30 ÷ 360.
  expect(otherPayments).toBe(2 * 249_095 + 206_175);
});

test('an amount typed outside the job counts as a whole month', () => {
  const job = employment({ baseSalary: 10_000_000, startDate: '2026-11-01' });
  const { months } = prefilledPayments(job, '2027-01-05');
  months[10].taxable = 8_000_000;
  // 18.000.000 less 9 %, less a quarter, over two months.
  expect(
    amounts(procedure2(job, '2027-01-05', { months, otherPayments: 0, ...NO_DEDUCTIONS }).lines).averageBase,
  ).toBe(6_142_500);
});

test('a percentage from an earlier half-year is stale', () => {
  const job = { withholdingPctDate: '2026-07-01' };
  expect(percentageNotices(job, '2026-12-31')).toEqual([]);
  expect(percentageNotices(job, '2027-01-01')).toEqual([{ id: 'stalePercentage' }]);
});
