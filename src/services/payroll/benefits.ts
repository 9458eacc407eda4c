import { LAW } from '../../config/law';
import {
  addDays,
  addMonths,
  days360,
  daysOf,
  halfYearStart,
  later,
  MONTH_DAYS,
  monthOf,
  monthsOf,
  overlap,
  YEAR_DAYS,
  YEAR_MONTHS,
  yearSpan,
  type Day,
  type Span,
} from './dates';
import { line, step, type Line, type Step } from './line';
import type { Job, Work } from './model';
import { round, share } from './money';
import { totalValue } from './overtime';
import type { Calendar } from './parameters';
import type { Employment } from './pay';
import { unlessIntegral } from './provisions';
import { allowanceOn, averageSalary, salaryOn } from './salary';
import { payableEntries } from './timesheet';

export type Averages = {
  averageOvertime: Line;
  averageNight: Line;
  /** How many months the averages cover, and how many of those have entries. */
  months: number;
  monthsWithEntries: number;
};

/** The last 360 days up to `end`, or the whole job if that is shorter. */
function lastYear(job: Job, end: Day): Span {
  let from = `${addMonths(monthOf(end), -YEAR_MONTHS)}-01`;
  while (days360(from, end) > YEAR_DAYS) from = addDays(from, 1);
  return { from: later(from, job.startDate), to: end };
}

/** Monthly averages of the hours logged in the year up to `end`. */
export function averagesAt({ job, timesheet, calendar }: Employment, end: Day): Averages {
  const span = lastYear(job, end);
  const entries = payableEntries(job, timesheet, span);
  const days = Math.min(Math.max(days360(job.startDate, end), MONTH_DAYS), YEAR_DAYS);
  const average = (id: 'averageOvertime' | 'averageNight', counted: Work[]): Line => {
    const total = totalValue(job, counted, calendar);
    const amount = share(total, MONTH_DAYS, days);
    return line(id, amount, LAW.cesantias.citation, step('average', { name: id, total, days, amount }));
  };
  return {
    averageOvertime: average(
      'averageOvertime',
      entries.filter(({ type }) => type !== 'night'),
    ),
    averageNight: average(
      'averageNight',
      entries.filter(({ type }) => type === 'night'),
    ),
    months: monthsOf(span).length,
    monthsWithEntries: new Set(entries.map(({ date }) => monthOf(date))).size,
  };
}

/** A job up to its last day, with its monthly average of overtime and surcharges. */
export type Service = { job: Job; calendar: Calendar; end: Day; extras: number };

/** Salary, allowance and extras: the monthly amount that cesantías and the prima are a share of. */
function benefitBase(
  { job, calendar, extras }: Service,
  span: Span,
  averaged: boolean,
): { base: number; steps: Step[] } {
  const average = averaged ? averageSalary(job, span) : null;
  const salary = average ? round(average.value) : salaryOn(job, span.to);
  const allowance = allowanceOn(job, span.to, calendar(span.to));
  const base = salary + allowance + extras;
  const averaging = average?.steps.length
    ? [...average.steps, step('averageSalary', { amount: salary })]
    : [];
  return { base, steps: [...averaging, step('benefitBase', { salary, allowance, extras, amount: base })] };
}

export type Slice = {
  year: number;
  days: number;
  base: number;
  baseSteps: Step[];
  cesantias: number;
  interest: number;
};

/** The cesantías and interest earned in one calendar year of the service. */
export function sliceOf(service: Service, year: number): Slice {
  const span = overlap(yearSpan(year), { from: service.job.startDate, to: service.end }) as Span;
  const changedLately = service.job.previousSalaries.some(
    ({ until }) =>
      until >= span.from && until < span.to && days360(until, span.to) <= LAW.cesantias.steadySalaryDays,
  );
  const { base, steps } = benefitBase(service, span, changedLately);
  const days = daysOf(span);
  const cesantias = share(base, days, YEAR_DAYS);
  const interest = share(cesantias * days, LAW.interest.yearlyRate, YEAR_DAYS);
  return { year, days, base, baseSteps: steps, cesantias, interest };
}

/** The prima earned in the half-year in which the service ends. */
export function primaLine(service: Service): Line {
  const span = { from: later(service.job.startDate, halfYearStart(service.end)), to: service.end };
  const { base, steps } = benefitBase(service, span, true);
  const days = daysOf(span);
  const amount = share(base, days, YEAR_DAYS);
  const working = step('prima', { from: span.from, base, days, amount });
  return unlessIntegral(service.job, line('prima', amount, LAW.prima.citation, ...steps, working));
}
