import { LAW } from '../../config/law';
import { LIMITS } from '../../config/limits';
import { addDays, compareDates, days360, daysOf, yearSpan, type Day, type Span } from './dates';
import { step, type Step } from './line';
import type { Job } from './model';
import { exact, ZERO, type Exact } from './money';
import type { Parameters } from './parameters';

type Salaries = Pick<Job, 'baseSalary' | 'previousSalaries'>;

export const jobSpan = (job: Pick<Job, 'startDate' | 'endDate'>): Span => ({
  from: job.startDate,
  to: job.endDate ?? yearSpan(LIMITS.lastYear).to,
});

export const isInJob = (job: Job, day: Day): boolean =>
  day >= job.startDate && (job.endDate === null || day <= job.endDate);

export const oldestFirst = (salaries: Job['previousSalaries']): Job['previousSalaries'] =>
  [...salaries].sort((a, b) => compareDates(a.until, b.until));

export function salaryOn(job: Salaries, day: Day): number {
  let found: Job['previousSalaries'][number] | undefined;
  for (const salary of job.previousSalaries) {
    if (salary.until >= day && (!found || salary.until < found.until)) found = salary;
  }
  return found?.amount ?? job.baseSalary;
}

/** The salaries in force during a span, with days counted cumulatively so that they add up to the span's. */
function salaryParts(job: Salaries, span: Span): { amount: number; days: number }[] {
  const ended = oldestFirst(job.previousSalaries).filter(
    ({ until }) => until >= span.from && until < span.to,
  );
  let counted = 0;
  return [...ended, { until: span.to, amount: salaryOn(job, span.to) }].map(({ until, amount }) => {
    const days = days360(span.from, until) - counted;
    counted += days;
    return { amount, days };
  });
}

/** The salary weighted by days, with the working when more than one salary was in force. */
export function averageSalary(job: Salaries, span: Span): { value: Exact; steps: Step[] } {
  const parts = salaryParts(job, span);
  const weighted = parts.reduce((total, { amount, days }) => total.add(exact(amount).mul(days)), ZERO);
  return {
    value: weighted.div(daysOf(span)),
    steps: parts.length > 1 ? parts.map((part) => step('salaryPart', part)) : [],
  };
}

export const allowanceLimit = (parameters: Parameters): number => LAW.transport.maxWages * parameters.minWage;

/** `parameters` are those of `day`. */
export const allowanceOn = (job: Job, day: Day, parameters: Parameters): number =>
  !job.integral && salaryOn(job, day) <= allowanceLimit(parameters) ? parameters.transportAllowance : 0;

export const integralFloor = (parameters: Parameters): number => LAW.integral.minWages * parameters.minWage;

/** The salaries once every lower one has been raised to `amount` from the day `from`. */
export function raisedTo(job: Salaries & Pick<Job, 'startDate'>, from: Day, amount: number): Salaries {
  const eve = addDays(from, -1);
  const before = job.previousSalaries.filter(({ until }) => until < eve);
  const onEve = eve >= job.startDate ? [{ until: eve, amount: salaryOn(job, eve) }] : [];
  const after = job.previousSalaries
    .filter(({ until }) => until > eve)
    .map((salary) => ({ ...salary, amount: Math.max(salary.amount, amount) }));
  const baseSalary = Math.max(job.baseSalary, amount);
  const all = oldestFirst([...before, ...onEve, ...after]);
  // A salary equal to the next is no change, and keeping it would make the settlement average the year.
  const previousSalaries = all.filter((salary, i) => salary.amount !== (all[i + 1]?.amount ?? baseSalary));
  return { baseSalary, previousSalaries };
}
