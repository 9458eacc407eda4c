import { LAW } from '../../config/law';
import { addDays, compareDates, monthSpan, weekOf, type Day, type Month } from './dates';
import { line, step, type Line, type Step } from './line';
import { HOUR_TYPES, type HourType, type Job, type Timesheet, type Work } from './model';
import { share, sum } from './money';
import { track, type Calendar, type Parameters, type Provenance } from './parameters';
import { isInJob, salaryOn } from './salary';
import { entriesIn } from './timesheet';

type Flag = 'overDaily' | 'overWeekly' | 'outsideJob';
export type OvertimeRow<T extends Work> = { entry: T; value: number; flags: Flag[] };

const isCapped = (type: HourType): boolean => type.endsWith('OT');

/** What an hour is multiplied by. The salary already pays a night hour, so that kind earns its rate alone. */
const factorOf = (type: HourType, { surchargeRates }: Parameters): number =>
  surchargeRates[type] + (type === 'night' ? 0 : 1);

/** Part-time pay is proportional, so an hour is never worth less than an hour of the minimum wage. */
const hourlyBase = (job: Job, day: Day, { minWage }: Parameters): number =>
  Math.max(salaryOn(job, day), minWage);

/** In half hours, which are whole numbers. */
const priceOf = (salary: number, hours: number, factor: number, { monthlyHours }: Parameters): number =>
  share(salary * hours * 2, factor, monthlyHours * 2);

function valueOf(job: Job, { date, type, hours }: Work, calendar: Calendar): number {
  if (job.integral) return 0;
  const parameters = calendar(date);
  return priceOf(hourlyBase(job, date, parameters), hours, factorOf(type, parameters), parameters);
}

export const totalValue = (job: Job, entries: readonly Work[], calendar: Calendar): number =>
  sum(entries.map((entry) => valueOf(job, entry, calendar)));

/** One entry's value, with its working. */
export function entryLine(job: Job, entry: Work, calendar: Calendar): Line {
  if (job.integral) return line('entry', 0, LAW.integral.citation, step('integralHours'));
  const { date, type, hours } = entry;
  const parameters = calendar(date);
  const salary = hourlyBase(job, date, parameters);
  const amount = valueOf(job, entry, calendar);
  const factor = factorOf(type, parameters);
  const sundayRate = parameters.surchargeRates.sunday;
  return line(
    'entry',
    amount,
    type.startsWith('sunday') ? LAW.sunday.citation : LAW.overtime.citation,
    step('hours', { salary, monthlyHours: parameters.monthlyHours, hours, factor, amount }),
    step(type === 'night' ? 'factorAlone' : 'factor', { factor, rate: parameters.surchargeRates[type] }),
    salary > salaryOn(job, date) && step('hourAtMinimum'),
    type === 'sunday' &&
      step('sundayAlone', {
        rate: sundayRate,
        amount: priceOf(salary, hours, sundayRate, parameters),
      }),
  );
}

/** The sum of some entries, with a subtotal for each kind of hour. */
export function overtimeLine(job: Job, entries: readonly Work[], calendar: Calendar): Line {
  if (job.integral) return line('overtime', 0, LAW.integral.citation, step('integralHours'));
  const steps: Step[] = [];
  let total = 0;
  for (const type of HOUR_TYPES) {
    const ofType = entries.filter((entry) => entry.type === type);
    if (ofType.length === 0) continue;
    const amount = totalValue(job, ofType, calendar);
    total += amount;
    steps.push(step('hoursOfType', { type, hours: sum(ofType.map((entry) => entry.hours)), amount }));
  }
  return line('overtime', total, LAW.sunday.citation, ...steps, step(steps.length ? 'hoursSum' : 'noHours'));
}

/** `nearby` must hold every entry of the weeks asked about. */
function flagger(job: Job, nearby: readonly Work[]): (entry: Work) => Flag[] {
  const daily = new Map<Day, number>();
  const weekly = new Map<number, number>();
  for (const { date, type, hours } of nearby) {
    if (!isCapped(type)) continue;
    daily.set(date, (daily.get(date) ?? 0) + hours);
    weekly.set(weekOf(date), (weekly.get(weekOf(date)) ?? 0) + hours);
  }
  return ({ date, type }) => {
    const flags: Flag[] = [];
    if (isCapped(type) && (daily.get(date) ?? 0) > LAW.overtimeCap.dailyHours) flags.push('overDaily');
    if (isCapped(type) && (weekly.get(weekOf(date)) ?? 0) > LAW.overtimeCap.weeklyHours)
      flags.push('overWeekly');
    if (!isInJob(job, date)) flags.push('outsideJob');
    return flags;
  };
}

type OvertimeMonth<T extends Work> = { rows: OvertimeRow<T>[]; total: Line; figures: Provenance[] };

/** A month's entries, latest day first, valued and flagged. */
export function overtimeMonth<T extends Work>(
  job: Job,
  timesheet: Timesheet<T>,
  month: Month,
  calendar: Calendar,
): OvertimeMonth<T> {
  const { on, used } = track(calendar);
  const { from, to } = monthSpan(month);
  // A week can span two months.
  const flagsOf = flagger(job, entriesIn(timesheet, { from: addDays(from, -6), to: addDays(to, 6) }));
  const entries = [...(timesheet[month] ?? [])].sort((a, b) => compareDates(b.date, a.date));
  return {
    rows: entries.map((entry) => ({ entry, value: valueOf(job, entry, on), flags: flagsOf(entry) })),
    total: overtimeLine(job, entries, on),
    figures: used(),
  };
}
