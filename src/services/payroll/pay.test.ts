import { amounts, anEntry, employment, M } from '../../../test/support/builders';
import { NO_DEDUCTIONS } from './model';
import { payForFullMonth, payForMonth } from './pay';
import { tableTax } from './tax';

const payOf = (job, month = '2026-10', entries = [], deductions = NO_DEDUCTIONS) =>
  payForMonth(employment(job, entries), month, deductions);
const linesOf = (...args) => amounts(payOf(...args).lines);
const formulasOf = (line) => line.steps.map(({ formula }) => formula);

test.each([
  [2 * M, 249_095],
  [2 * M + 1, 0],
])('a salary of %i gets an allowance of %i', (baseSalary, transport) => {
  expect(linesOf({ baseSalary }).transport).toBe(transport);
});

test.each([
  ['2027-03', 4, -1, 0],
  ['2027-03', 4, 0, 0.01],
  ['2027-03', 16, -1, 0.01],
  ['2027-03', 16, 0, 0.012],
  ['2027-03', 17, 0, 0.012],
  ['2027-03', 17, 1, 0.014],
  ['2027-03', 18, 0, 0.014],
  ['2027-03', 18, 1, 0.016],
  ['2027-03', 19, 0, 0.016],
  ['2027-03', 19, 1, 0.018],
  ['2027-03', 20, 0, 0.018],
  ['2027-03', 20, 1, 0.02],
  ['2027-04', 4, -1, 0],
  ['2027-04', 4, 0, 0.015],
  ['2027-04', 7, -1, 0.015],
  ['2027-04', 7, 0, 0.018],
  ['2027-04', 11, -1, 0.018],
  ['2027-04', 11, 0, 0.025],
  ['2027-04', 19, -1, 0.025],
  ['2027-04', 19, 0, 0.028],
  ['2027-04', 20, 0, 0.028],
  ['2027-04', 20, 1, 0.03],
])('in %s, %i minimum wages and %i pesos pay solidarity at %d', (month, wages, pesos, rate) => {
  const baseSalary = wages * M + pesos;
  const { solidarity } = payOf({ baseSalary }, month).lines;
  expect(solidarity.amount).toBe(Math.floor((baseSalary * Math.round(rate * 1000) + 500) / 1000));
  expect(formulasOf(solidarity).includes('pensionReform')).toBe(month === '2027-04');
});

test('the employer is exempt under ten minimum wages, overtime included, and the working gives the full amount', () => {
  const { employerHealth, icbf, sena } = payOf({ baseSalary: 10 * M - 1 }).lines;
  expect([employerHealth.amount, icbf.amount, sena.amount]).toEqual([0, 0, 0]);
  expect(employerHealth.steps[1].values.amount).toBe(1_488_269);
  expect(linesOf({ baseSalary: 10 * M - 1 }, '2026-10', [anEntry('2026-10-05')]).sena).toBeGreaterThan(0);
});

test.each([
  [95, 0, 0],
  [95, 100, 19],
  [150, 0, 10.45 * 52_374],
  [150, 100, 10 * 52_374 + 28],
  [360, 100, 69 * 52_374 + 33],
  [640, 100, 162 * 52_374 + 35],
  [945, 100, 268 * 52_374 + 37],
  [2300, 100, 770 * 52_374 + 39],
])('the table taxes %i UVT and %i pesos at %d', (uvts, pesos, tax) => {
  expect(tableTax(uvts * 52_374 + pesos, employment().calendar('2026-10-01')).value.valueOf()).toBeCloseTo(
    tax,
    4,
  );
});

test.each([
  // 10.000.000 less 900.000 of contributions, less the deduction, less a quarter of the rest.
  [{ dependents: true }, 6_075_000],
  [{ housingInterest: 500_000 }, 6_450_000],
  [{ voluntaryPension: 1_000_000 }, 6_075_000],
  // Relief stops at 40 % of 9.100.000.
  [{ dependents: true, housingInterest: 9_000_000, voluntaryPension: 9_000_000 }, 5_460_000],
])('the deductions %j leave a base of %i', (deductions, base) => {
  expect(
    linesOf({ baseSalary: 10_000_000 }, '2026-10', [], { ...NO_DEDUCTIONS, ...deductions }).taxableBase,
  ).toBe(base);
});

test('a saved percentage counts from the start of its half-year', () => {
  const job = { baseSalary: 10_000_000, withholdingPct: 5.12, withholdingPctDate: '2026-11-20' };
  expect(['2026-06', '2026-07', '2027-02'].map((month) => linesOf(job, month).withholding)).toEqual([
    351_399, 349_440, 349_440,
  ]);
  expect(payOf(job, '2026-06').withholdingIsEstimate).toBe(true);
});

test('only days and entries inside the job count, in the full-month view too', () => {
  const job = { baseSalary: 2_100_000, startDate: '2026-10-16', endDate: '2026-11-30' };
  const entries = [anEntry('2026-10-15'), anEntry('2026-10-16')];
  expect(linesOf(job, '2026-10', entries)).toMatchObject({ salary: 1_050_000, overtime: 25_000 });
  expect(amounts(payForFullMonth(employment(job, entries), '2026-10', NO_DEDUCTIONS).lines)).toMatchObject({
    salary: 2_100_000,
    overtime: 25_000,
  });
  expect([payOf(job, '2026-09'), payOf(job, '2026-12')]).toEqual([null, null]);
});

test('the vacation provision counts night surcharges and no other hours', () => {
  const entries = [anEntry('2026-10-05', 'night', 8), anEntry('2026-10-04', 'sunday', 8)];
  expect(linesOf({ baseSalary: 2_100_000 }, '2026-10', entries).vacationProvision).toBe(88_667);
});
