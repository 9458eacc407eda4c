import { LAW } from '../../config/law';
import {
  contributionTotal,
  employeeContributions,
  employerContributions,
  type EmployeeLines,
  type EmployerLines,
} from './contributions';
import {
  daysOf,
  halfYearStart,
  MONTH_DAYS,
  monthSpan,
  overlap,
  type Day,
  type Month,
  type Span,
} from './dates';
import { line, step, totalLine, type Line } from './line';
import type { Deductions, Job, Timesheet } from './model';
import { exact, round, share, twoDecimals } from './money';
import { overtimeLine, totalValue } from './overtime';
import { track, type Calendar, type Parameters, type Provenance } from './parameters';
import { provisions, type ProvisionLines } from './provisions';
import { allowanceLimit, allowanceOn, averageSalary, jobSpan, salaryOn } from './salary';
import { tableTax, taxableIncome } from './tax';
import { payableEntries } from './timesheet';

/** What every calculator works from. */
export type Employment = { job: Job; timesheet: Timesheet; calendar: Calendar };

type EarningLines = Record<'salary' | 'transport' | 'overtime', Line>;

export type Pay = {
  span: Span;
  days: number;
  /** The withholding comes from the table, as no saved percentage covers this month. */
  withholdingIsEstimate: boolean;
  lines: EarningLines &
    EmployeeLines &
    EmployerLines &
    ProvisionLines &
    Record<'gross' | 'taxableBase' | 'withholding' | 'deductions' | 'net', Line>;
  figures: Provenance[];
};

function salaryLine(job: Job, span: Span): Line {
  const days = daysOf(span);
  const average = averageSalary(job, span);
  const amount = round(average.value.mul(days).div(MONTH_DAYS));
  const working = step('monthShare', { monthly: twoDecimals(average.value), days, amount });
  return line('salary', amount, LAW.salary.citation, ...average.steps, working);
}

function transportLine(job: Job, span: Span, parameters: Parameters): Line {
  const { citation, maxWages } = LAW.transport;
  if (job.integral) return line('transport', 0, LAW.integral.citation, step('integralTransport'));
  const test = { salary: salaryOn(job, span.to), wages: maxWages, limit: allowanceLimit(parameters) };
  const monthly = allowanceOn(job, span.to, parameters);
  if (monthly === 0) return line('transport', 0, citation, step('noTransport', test));
  const days = daysOf(span);
  const amount = share(monthly, days, MONTH_DAYS);
  return line(
    'transport',
    amount,
    citation,
    step('monthShare', { monthly, days, amount }),
    step('transportDue', test),
  );
}

/** What is earned in a span that lies within one month. */
export const earningsIn = ({ job, timesheet, calendar }: Employment, span: Span): EarningLines => ({
  salary: salaryLine(job, span),
  transport: transportLine(job, span, calendar(span.to)),
  overtime: overtimeLine(job, payableEntries(job, timesheet, span), calendar),
});

/** The saved percentage, which counts from the start of the half-year in which it was saved. */
const percentageOn = ({ withholdingPct, withholdingPctDate }: Job, day: Day): number | null =>
  withholdingPctDate !== null && day >= halfYearStart(withholdingPctDate) ? withholdingPct : null;

export function fixedWithholdingLine(base: number, pct: number): Line {
  const amount = share(base, pct, 100);
  return line('withholding', amount, LAW.procedure2.citation, step('fixedPct', { base, pct, amount }));
}

function estimatedWithholdingLine(base: number, parameters: Parameters): Line {
  const tax = tableTax(base, parameters);
  return line('withholding', round(tax.value), LAW.taxTable.citation, ...tax.steps, step('tableEstimate'));
}

function payForSpan(employment: Employment, span: Span, deductions: Deductions): Pay {
  const { job, timesheet } = employment;
  const { on, used } = track(employment.calendar);
  const parameters = on(span.to);
  const days = daysOf(span);

  const { salary, transport, overtime } = earningsIn({ job, timesheet, calendar: on }, span);
  const gross = totalLine('gross', LAW.salary.citation, [salary, transport, overtime]);
  const earnings = { job, earned: salary.amount + overtime.amount, days, parameters };
  const employee = employeeContributions(earnings);

  const income = { gross: gross.amount, contributions: contributionTotal(employee), months: exact(1) };
  const taxable = taxableIncome(income, deductions, parameters);
  const base = round(taxable.value);
  const pct = percentageOn(job, span.to);
  const withholding =
    pct === null ? estimatedWithholdingLine(base, parameters) : fixedWithholdingLine(base, pct);

  const deductionLaws = `${LAW.health.citation}; ${LAW.pension.citation}; ${LAW.taxTable.citation}`;
  const { health, pension, solidarity } = employee;
  const deducted = totalLine('deductions', deductionLaws, [health, pension, solidarity, withholding]);
  const net = gross.amount - deducted.amount;
  const nights = payableEntries(job, timesheet, span).filter(({ type }) => type === 'night');

  return {
    span,
    days,
    withholdingIsEstimate: pct === null,
    lines: {
      salary,
      transport,
      overtime,
      gross,
      ...employee,
      taxableBase: line('taxableBase', base, LAW.taxableBase.citation, ...taxable.steps, step('twelfthCaps')),
      withholding,
      deductions: deducted,
      net: line(
        'net',
        net,
        LAW.salary.citation,
        step('net', { gross: gross.amount, deducted: deducted.amount, amount: net }),
      ),
      ...employerContributions(earnings, employee.ibc.amount),
      ...provisions(job, { gross: gross.amount, salary: salary.amount, night: totalValue(job, nights, on) }),
    },
    figures: used(),
  };
}

/** The part of a month inside the job, if any. */
export const workedSpan = (job: Job, month: Month): Span | null => overlap(monthSpan(month), jobSpan(job));

/** Pay for the days of the month that are inside the job; null when there are none. */
export function payForMonth(employment: Employment, month: Month, deductions: Deductions): Pay | null {
  const span = workedSpan(employment.job, month);
  return span && payForSpan(employment, span, deductions);
}

/** Pay as if the whole month were worked. */
export const payForFullMonth = (employment: Employment, month: Month, deductions: Deductions): Pay =>
  payForSpan(employment, monthSpan(month), deductions);
