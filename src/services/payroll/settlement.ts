import { LAW } from '../../config/law';
import { averagesAt, primaLine, sliceOf, type Service, type Slice } from './benefits';
import { compensationLine } from './compensation';
import { days360, MONTH_DAYS, YEAR_DAYS, yearOf, yearsOf, type Day } from './dates';
import { line, step, totalLine, type Line, type Step } from './line';
import type { Termination } from './model';
import { exact, round, share, sum, twoDecimals } from './money';
import { track, type Provenance } from './parameters';
import type { Employment } from './pay';
import { unlessIntegral } from './provisions';
import { salaryOn } from './salary';
import { assumptionsAt, type Assumptions } from './termination';

export type Settlement = {
  /** The answers used, with every assumption filled in. */
  termination: Termination;
  startDate: Day;
  days: number;
  /** The first and last years whose cesantías are in the worker's fund. */
  yearsInFund: { first: number; last: number } | null;
  lines: Record<
    'cesantias' | 'cesantiasDue' | 'interest' | 'prima' | 'vacation' | 'compensation' | 'total',
    Line
  >;
  figures: Provenance[];
};

/** The user's answers. Those left out take their assumptions. */
export type SettlementAnswers = Omit<Termination, keyof Assumptions> & Partial<Assumptions>;

function wholeCesantiasLine({ base, baseSteps }: Slice, days: number): Line {
  const amount = share(base, days, YEAR_DAYS);
  return line(
    'cesantias',
    amount,
    LAW.cesantias.citation,
    ...baseSteps,
    step('wholeCesantias', { base, days, amount }),
  );
}

function cesantiasDueLine(slices: Slice[], yearsInFund: Settlement['yearsInFund'], extras: Step[]): Line {
  const steps = slices.flatMap(({ year, base, baseSteps, days, cesantias }) => [
    ...baseSteps,
    step('yearCesantias', { year, base, days, amount: cesantias }),
  ]);
  const amount = sum(slices.map((slice) => slice.cesantias));
  const inFund = yearsInFund !== null && step('inFund', { year: yearsInFund.last });
  return line('cesantiasDue', amount, LAW.cesantias.citation, ...extras, ...steps, inFund);
}

function interestLine(slices: Slice[], paidThrough: number | null): Line {
  const { yearlyRate: rate, citation } = LAW.interest;
  const steps = slices.map(({ year, cesantias, days, interest }) =>
    step('yearInterest', { year, cesantias, days, rate, amount: interest }),
  );
  const paid = paidThrough !== null && step('interestPaid', { year: paidThrough });
  return line('interest', sum(slices.map((slice) => slice.interest)), citation, ...steps, paid);
}

function vacationLine(salary: number, night: number, days: number, taken: number): Line {
  const { daysPerYear, citation } = LAW.vacation;
  const earned = exact(days).mul(daysPerYear).div(YEAR_DAYS);
  const pending = earned.sub(exact(taken));
  const accrual = step('vacationEarned', { days, daysPerYear, earned: twoDecimals(earned), taken });
  if (pending.lte(0)) return line('vacation', 0, citation, accrual, step('noVacation'));
  const amount = round(pending.mul(salary + night).div(MONTH_DAYS));
  return line(
    'vacation',
    amount,
    citation,
    accrual,
    step('vacation', { salary, night, days, daysPerYear, taken, amount }),
  );
}

/** What the employer owes when the job ends, before tax and without the last month's pay. */
export function settle(employment: Employment, answers: SettlementAnswers): Settlement {
  const { job } = employment;
  const { on, used } = track(employment.calendar);
  const end = answers.endDate;
  const averages = averagesAt({ ...employment, calendar: on }, end);
  const noExtras = job.integral && { averageOvertime: 0, averageNight: 0 };
  const termination: Termination = { ...assumptionsAt(job, end, averages), ...answers, ...noExtras };
  const { averageOvertime, averageNight, cesantiasPaidThrough, interestPaidThrough, primaPaid } = termination;

  const days = days360(job.startDate, end);
  const service: Service = { job, calendar: on, end, extras: averageOvertime + averageNight };
  const firstYear = yearOf(job.startDate);
  const slicesAfter = (paidThrough: number): Slice[] =>
    yearsOf({ from: job.startDate, to: end })
      .filter((year) => year > paidThrough)
      .map((year) => sliceOf(service, year));
  const yearsInFund =
    !job.integral && cesantiasPaidThrough >= firstYear
      ? { first: firstYear, last: cesantiasPaidThrough }
      : null;
  const extrasSteps = (['averageOvertime', 'averageNight'] as const).flatMap((name) => {
    const amount = termination[name];
    if (amount === 0) return [];
    return amount === averages[name].amount ? averages[name].steps : [step('typedAverage', { name, amount })];
  });

  const cesantias = unlessIntegral(job, wholeCesantiasLine(sliceOf(service, yearOf(end)), days));
  const cesantiasDue = unlessIntegral(
    job,
    cesantiasDueLine(slicesAfter(cesantiasPaidThrough), yearsInFund, extrasSteps),
  );
  const interest = unlessIntegral(
    job,
    interestLine(
      slicesAfter(interestPaidThrough),
      interestPaidThrough >= firstYear ? interestPaidThrough : null,
    ),
  );
  const prima = primaLine(service);
  const vacation = vacationLine(salaryOn(job, end), averageNight, days, termination.vacationDaysTaken);
  const compensation = compensationLine(service, termination);
  const total = totalLine(
    'total',
    LAW.settlement.citation,
    [cesantiasDue, interest, ...(primaPaid ? [] : [prima]), vacation, compensation],
    primaPaid && prima.amount > 0 && step('primaPaid'),
  );

  const lines = { cesantias, cesantiasDue, interest, prima, vacation, compensation, total };
  return { termination, startDate: job.startDate, days, yearsInFund, lines, figures: used() };
}
