import * as v from 'valibot';
import { LIMITS } from '../../config/limits';
import { formatPesosField } from '../format';
import { t } from '../i18n';
import { earlier, later, type Day } from '../payroll/dates';
import type { Job, Reason } from '../payroll/model';
import { jobSpan } from '../payroll/salary';
import type { SettlementAnswers } from '../payroll/settlement';
import { asksAgreedEnd, NONE_PAID, reasonsFor, type Questions } from '../payroll/termination';
import {
  checked,
  choice,
  day,
  decimal,
  field,
  formSchema,
  optional,
  pesos,
  required,
  valueOf,
  type Reader,
} from './fields';

/** An answer that is null has not been touched, and follows its assumption as the last day changes. */
export type SettlementText = {
  endDate: string;
  reason: Reason | null;
  vacationDaysTaken: string;
  agreedEndDate: string | null;
  averageOvertime: string | null;
  averageNight: string | null;
  cesantiasPaidThrough: number | null;
  interestPaidThrough: number | null;
  primaPaid: boolean | null;
};

/** These depend on the last day, so they are asked afresh when it changes. */
export const DATED_ANSWERS = ['cesantiasPaidThrough', 'interestPaidThrough', 'primaPaid'] as const;

export const settlementText = (job: Job, today: Day): SettlementText => ({
  endDate: later(job.startDate, earlier(today, jobSpan(job).to)),
  reason: null,
  vacationDaysTaken: '',
  agreedEndDate: null,
  averageOvertime: null,
  averageNight: null,
  cesantiasPaidThrough: null,
  interestPaidThrough: null,
  primaPaid: null,
});

const lastDay = (job: Job): Reader<Day> =>
  required(checked(day, (date) => date < job.startDate && t('errors.beforeStart')));

export const readLastDay = (job: Job, text: string): Day | null => valueOf(lastDay(job)(text));

/** What the untouched questions show. */
export function assumedText({ assumptions, paidYears }: Questions): {
  averageOvertime: string;
  averageNight: string;
  cesantiasPaidThrough: number;
  interestPaidThrough: number;
  primaPaid: boolean;
} {
  const offered = (year: number): number => (paidYears.includes(year) ? year : NONE_PAID);
  return {
    averageOvertime: formatPesosField(assumptions.averageOvertime),
    averageNight: formatPesosField(assumptions.averageNight),
    cesantiasPaidThrough: offered(assumptions.cesantiasPaidThrough),
    interestPaidThrough: offered(assumptions.interestPaidThrough),
    primaPaid: assumptions.primaPaid,
  };
}

export const settlementSchema = (job: Job): v.GenericSchema<SettlementText, SettlementAnswers> =>
  formSchema((typed: SettlementText) => {
    const agreedEnd: Reader<Day | null> =
      job.contractType === 'fixed'
        ? required(checked(day, (date) => date <= typed.endDate && t('errors.agreedEndNotLater')))
        : optional(day, null);
    const average = v.nullable(field(optional(pesos, 0)));
    return v.pipe(
      v.object({
        endDate: field(lastDay(job)),
        reason: choice(reasonsFor(job)),
        vacationDaysTaken: field(required(decimal(LIMITS.maxVacationDays))),
        agreedEndDate: v.nullable(
          field(asksAgreedEnd(job, typed.reason) ? agreedEnd : () => ({ value: null })),
          job.endDate ?? '',
        ),
        averageOvertime: average,
        averageNight: average,
        cesantiasPaidThrough: v.nullable(v.number()),
        interestPaidThrough: v.nullable(v.number()),
        primaPaid: v.nullable(v.boolean()),
      }),
      v.transform(({ endDate, reason, vacationDaysTaken, agreedEndDate, ...others }): SettlementAnswers => {
        const touched = Object.fromEntries(Object.entries(others).filter(([, answer]) => answer !== null));
        return { endDate, reason, vacationDaysTaken, agreedEndDate, ...touched };
      }),
    );
  });
