import * as fc from 'fast-check';
import { amounts, anyDay, anyEntries, anyJob, employment, SEEDED } from '../../../test/support/builders';
import { describeStep, startI18n } from '../i18n';
import { addDays, monthOf } from './dates';
import { REASONS } from './model';
import { exact, round, share, sum } from './money';
import { entryLine, overtimeMonth } from './overtime';
import { payForFullMonth, payForMonth } from './pay';
import { averageSalary } from './salary';
import { settle } from './settlement';
import { prefilledPayments, procedure2 } from './withholding';

jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'es' }] }));
beforeAll(startI18n);

const anyEmployment = fc.tuple(anyJob, anyEntries).map(([job, entries]) => employment(job, entries));
const anyDeductions = fc.record({
  dependents: fc.boolean(),
  housingInterest: fc.nat(9_000_000),
  voluntaryPension: fc.nat(30_000_000),
});

/** Whole pesos, never negative, with a citation and working in which every operand is filled in. */
function expectSound(lines) {
  for (const { amount, citation, steps } of Object.values(lines)) {
    const working = steps.map(describeStep).join(' ');
    if (
      !Number.isSafeInteger(amount) ||
      amount < 0 ||
      !citation ||
      !working ||
      /{{|NaN|undefined|working\.|lines\./.test(working)
    ) {
      throw new Error(`Unsound line: ${amount}, ${citation}, ${working}`);
    }
  }
}

test('the lines of a month add up to its totals', () => {
  fc.assert(
    fc.property(anyEmployment, fc.nat(900), anyDeductions, (job, offset, deductions) => {
      const month = monthOf(addDays(job.job.startDate, offset));
      const { lines } = payForMonth(job, month, deductions) ?? payForFullMonth(job, month, deductions);
      expectSound(lines);
      const { salary, transport, overtime, gross, health, pension, solidarity, withholding, net } =
        amounts(lines);
      expect(gross).toBe(salary + transport + overtime);
      expect(net).toBe(gross - health - pension - solidarity - withholding);
    }),
    SEEDED,
  );
});

test("the rows of a month's hours add up to its total, and each matches its working", () => {
  fc.assert(
    fc.property(anyEmployment, ({ job, timesheet, calendar }) => {
      for (const month of Object.keys(timesheet).slice(0, 5)) {
        const { rows, total } = overtimeMonth(job, timesheet, month, calendar);
        const lines = rows.map(({ entry }) => entryLine(job, entry, calendar));
        expectSound([total, ...lines]);
        expect(lines.map(({ amount }) => amount)).toEqual(rows.map(({ value }) => value));
        expect(total.amount).toBe(sum(rows.map(({ value }) => value)));
      }
    }),
    SEEDED,
  );
});

test('the lines of a settlement add up to its total', () => {
  const anyAnswers = fc.record(
    {
      reason: fc.constantFrom(...REASONS),
      vacationDaysTaken: fc.nat(800).map((quarters) => quarters / 4),
      cesantiasPaidThrough: fc.constant(0),
      averageNight: fc.nat(900_000),
      primaPaid: fc.boolean(),
    },
    { requiredKeys: ['reason', 'vacationDaysTaken'] },
  );
  fc.assert(
    fc.property(anyEmployment, fc.nat(3000), anyAnswers, (job, offset, answers) => {
      const { lines, termination } = settle(job, { ...answers, endDate: addDays(job.job.startDate, offset) });
      expectSound(lines);
      const { cesantiasDue, interest, prima, vacation, compensation, total } = amounts(lines);
      expect(total).toBe(
        cesantiasDue + interest + (termination.primaPaid ? 0 : prima) + vacation + compensation,
      );
    }),
    SEEDED,
  );
});

test('a fixed percentage stays within the table', () => {
  fc.assert(
    fc.property(anyEmployment, anyDay, anyDeductions, (job, today, deductions) => {
      const { pct, lines } = procedure2(job, today, { ...prefilledPayments(job, today), ...deductions });
      expectSound({ ...lines, pct: { ...lines.pct, amount: 0 } });
      expect(pct >= 0 && pct <= 39).toBe(true);
    }),
    SEEDED,
  );
});

test('the days of each salary add up to the whole, so equal salaries average to themselves', () => {
  fc.assert(
    fc.property(anyJob, fc.nat(3000), (job, length) => {
      const level = {
        ...job,
        previousSalaries: job.previousSalaries.map(({ until }) => ({ until, amount: job.baseSalary })),
      };
      expect(
        averageSalary(level, { from: job.startDate, to: addDays(job.startDate, length) }).value.valueOf(),
      ).toBe(job.baseSalary);
    }),
    SEEDED,
  );
});

test('share agrees with exact fractions', () => {
  fc.assert(
    fc.property(fc.nat(2e9), fc.nat(400_000), fc.integer({ min: 1, max: 720 }), (amount, parts, divisor) => {
      expect(share(amount, parts / 100_000, divisor)).toBe(
        round(exact(amount).mul(parts).div(100_000).div(divisor)),
      );
    }),
    { ...SEEDED, numRuns: 3000 },
  );
});
