import { LAW } from '../../config/law';
import { averagesAt, type Averages } from './benefits';
import { monthNumberOf, yearOf, yearsOf, type Day } from './dates';
import { REASONS, type Job, type Reason, type Termination } from './model';
import type { Employment } from './pay';

/** The `paidThrough` answer that means no year was paid. */
export const NONE_PAID = 0;

export type Assumptions = Omit<Termination, 'endDate' | 'reason' | 'vacationDaysTaken'>;

/** What the settlement assumes unless the user says otherwise: that the employer paid everything when it fell due. */
export function assumptionsAt(job: Job, end: Day, averages: Averages): Assumptions {
  const isAfter = (monthAndDay: string): boolean => end.slice(5) > monthAndDay;
  const lastYearDue = (deadline: string): number => yearOf(end) - (isAfter(deadline) ? 1 : 2);
  return {
    agreedEndDate: job.endDate,
    averageOvertime: averages.averageOvertime.amount,
    averageNight: averages.averageNight.amount,
    cesantiasPaidThrough: lastYearDue(LAW.cesantias.depositBy),
    interestPaidThrough: lastYearDue(LAW.interest.payBy),
    primaPaid: isAfter(LAW.prima.payBy),
  };
}

export const isPrimaMonth = (date: Day): boolean =>
  LAW.prima.months.some((month) => month === monthNumberOf(date));

/** An indefinite contract has no term to expire. */
export const reasonsFor = (job: Job): Reason[] =>
  REASONS.filter((reason) => reason !== 'expiry' || job.contractType !== 'indefinite');

export const asksAgreedEnd = (job: Job, reason: Reason | null): boolean =>
  reason === 'unjust' && job.contractType !== 'indefinite';

/** The further questions that apply to a job ending on a day, and their pre-filled answers. */
export type Questions = {
  assumptions: Assumptions;
  asksAverages: boolean;
  /** How many months have entries, when only some of those behind the averages do. */
  partialMonths: number | null;
  /** The years that may already have been paid, latest first. */
  paidYears: number[];
  asksPrimaPaid: boolean;
};

export function questionsAt(employment: Employment, end: Day): Questions {
  const { job } = employment;
  const averages = averagesAt(employment, end);
  const { months, monthsWithEntries } = averages;
  const isPartial = !job.integral && monthsWithEntries > 0 && monthsWithEntries < months;
  return {
    assumptions: assumptionsAt(job, end, averages),
    asksAverages: !job.integral,
    partialMonths: isPartial ? monthsWithEntries : null,
    paidYears: job.integral ? [] : yearsOf({ from: job.startDate, to: end }).slice(0, -1).reverse(),
    asksPrimaPaid: !job.integral && isPrimaMonth(end),
  };
}
