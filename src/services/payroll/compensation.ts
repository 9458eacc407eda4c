import { LAW } from '../../config/law';
import type { Service } from './benefits';
import { days360, MONTH_DAYS, YEAR_DAYS, type Day } from './dates';
import { line, step, type Line, type Step } from './line';
import type { Termination } from './model';
import { exact, round, share } from './money';
import { salaryOn } from './salary';

const { citation, upperTierWages, lowerTier, upperTier, workOrLabourMinDays } = LAW.compensation;

function indefinite(base: number, days: number, minWage: number): { amount: number; steps: Step[] } {
  const threshold = upperTierWages * minWage;
  const isLower = base < threshold;
  const tier = isLower ? lowerTier : upperTier;
  const laterDays = Math.max(0, days - YEAR_DAYS);
  const owed = exact(tier.laterYearDays).mul(laterDays).div(YEAR_DAYS).add(tier.firstYearDays);
  const amount = round(owed.mul(base).div(MONTH_DAYS));
  return {
    amount,
    steps: [
      step(isLower ? 'lowerTier' : 'upperTier', { wages: upperTierWages, threshold, ...tier }),
      step('compensationIndefinite', { base, laterDays, ...tier, amount }),
    ],
  };
}

function withTerm(
  { job, end }: Service,
  base: number,
  agreedEnd: Day | null,
): { amount: number; steps: Step[] } {
  const left = agreedEnd ? Math.max(0, days360(job.startDate, agreedEnd) - days360(job.startDate, end)) : 0;
  const minimum = job.contractType === 'work_or_labour' ? workOrLabourMinDays : 0;
  const days = Math.max(left, minimum);
  const amount = share(base, days, MONTH_DAYS);
  return {
    amount,
    steps: [
      ...(agreedEnd ? [step('daysLeft', { date: agreedEnd, days: left })] : []),
      ...(left < minimum ? [step('minimumDays', { days: minimum })] : []),
      step('compensationDays', { base, days, amount }),
    ],
  };
}

/** Compensation for dismissal without just cause. */
export function compensationLine(service: Service, { reason, agreedEndDate }: Termination): Line {
  if (reason !== 'unjust') return line('compensation', 0, citation, step('noCompensation'));
  const { job, end, extras, calendar } = service;
  const salary = salaryOn(job, end);
  const base = salary + extras;
  const { amount, steps } =
    job.contractType === 'indefinite'
      ? indefinite(base, days360(job.startDate, end), calendar(end).minWage)
      : withTerm(service, base, agreedEndDate);
  return line(
    'compensation',
    amount,
    citation,
    step('compensationBase', { salary, extras, amount: base }),
    ...steps,
  );
}
