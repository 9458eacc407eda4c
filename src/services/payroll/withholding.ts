import { LAW } from '../../config/law';
import { averagesAt, primaLine } from './benefits';
import { contributionTotal, employeeContributions } from './contributions';
import {
  addMonths,
  daysOf,
  halfYearStart,
  MONTH_DAYS,
  monthOf,
  monthSpan,
  type Day,
  type Month,
} from './dates';
import { line, step, type Line } from './line';
import type { Deductions, Job } from './model';
import { exact, round, sum, twoDecimals } from './money';
import { track, type Calendar, type Provenance } from './parameters';
import { earningsIn, fixedWithholdingLine, payForFullMonth, workedSpan, type Employment } from './pay';
import { isInJob } from './salary';
import { tableTax, taxableIncome } from './tax';
import { isPrimaMonth } from './termination';

const { months: WINDOW, fullYearDivisor, citation } = LAW.procedure2;

/** The pay of the twelve months: salary and overtime by month, and what carried no contributions. */
export type Payments = { months: { month: Month; taxable: number }[]; otherPayments: number };

export type Withholding = {
  /** The fixed percentage, to two decimals. */
  pct: number;
  lines: Record<'pct' | 'averageBase' | 'taxableBase' | 'withholding', Line>;
  figures: Provenance[];
};

/** The December or June in which the percentage in force today was due to be worked out. */
const calculationMonth = (today: Day): Month => addMonths(monthOf(halfYearStart(today)), -1);

/** The prima that fell due in a month, if the job lasted to its end. */
function primaIn(employment: Employment, month: Month): number {
  const end = monthSpan(month).to;
  if (!isPrimaMonth(end) || !isInJob(employment.job, end)) return 0;
  const { averageOvertime, averageNight } = averagesAt(employment, end);
  return primaLine({ ...employment, end, extras: averageOvertime.amount + averageNight.amount }).amount;
}

/** The payments of the twelve months behind today's percentage, from the job and its hours. */
export function prefilledPayments(employment: Employment, today: Day): Payments {
  let otherPayments = 0;
  const months = Array.from({ length: WINDOW }, (_, index) => {
    const month = addMonths(calculationMonth(today), index - WINDOW);
    const span = workedSpan(employment.job, month);
    if (!span) return { month, taxable: 0 };
    const { salary, overtime, transport } = earningsIn(employment, span);
    otherPayments += transport.amount + primaIn(employment, month);
    return { month, taxable: salary.amount + overtime.amount };
  });
  return { months, otherPayments };
}

function daysAndContributions(job: Job, calendar: Calendar, month: Month, earned: number): [number, number] {
  const span = workedSpan(job, month);
  if (earned === 0) return [span ? daysOf(span) : 0, 0];
  const days = span ? daysOf(span) : MONTH_DAYS;
  const parameters = calendar((span ?? monthSpan(month)).to);
  return [days, contributionTotal(employeeContributions({ job, earned, days, parameters }))];
}

/** The average monthly base of the twelve months; null for a job that began after them. */
function averageBaseLine(job: Job, calendar: Calendar, day: Day, input: Payments & Deductions): Line | null {
  const rows = input.months.map(({ month, taxable }) => daysAndContributions(job, calendar, month, taxable));
  const days = sum(rows.map(([rowDays]) => rowDays));
  if (days === 0) return null;

  const months = exact(days).div(MONTH_DAYS);
  const earned = sum(input.months.map(({ taxable }) => taxable));
  const gross = earned + input.otherPayments;
  const contributions = sum(rows.map(([, amount]) => amount));
  const taxable = taxableIncome({ gross, contributions, months }, input, calendar(day));
  const isFullYear = months.equals(WINDOW);
  const amount = round(taxable.value.div(isFullYear ? fullYearDivisor : months));
  const total = twoDecimals(taxable.value);
  return line(
    'averageBase',
    amount,
    `${citation}; ${LAW.taxableBase.citation}`,
    step('windowGross', { earned, other: input.otherPayments, amount: gross }),
    ...taxable.steps,
    isFullYear
      ? step('divideFullYear', { total, divisor: fullYearDivisor, amount })
      : step('divideByMonths', { total, days, amount }),
  );
}

/** Procedure 2: the fixed percentage in force this half-year, and what it takes from this month's pay. */
export function procedure2(employment: Employment, today: Day, input: Payments & Deductions): Withholding {
  const { on, used } = track(employment.calendar);
  const { taxableBase } = payForFullMonth({ ...employment, calendar: on }, monthOf(today), input).lines;
  const calculationDay = `${calculationMonth(today)}-01`;
  const history = averageBaseLine(employment.job, on, calculationDay, input);
  const averageBase =
    history ?? line('averageBase', taxableBase.amount, citation, step('newHire'), ...taxableBase.steps);

  const base = averageBase.amount;
  const tax = tableTax(base, on(history ? calculationDay : today));
  const pct = base === 0 ? 0 : twoDecimals(tax.value.mul(100).div(base));
  const ratio = tax.value.gt(0) && step('pct', { tax: twoDecimals(tax.value), base, pct });
  return {
    pct,
    lines: {
      pct: line('pct', pct, `${citation}; ${LAW.taxTable.citation}`, ...tax.steps, ratio),
      averageBase,
      taxableBase,
      withholding: fixedWithholdingLine(taxableBase.amount, pct),
    },
    figures: used(),
  };
}
