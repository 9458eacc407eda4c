import * as v from 'valibot';
import { formatPesosField } from '../format';
import type { Deductions } from '../payroll/model';
import type { Payments } from '../payroll/withholding';
import type { WithholdingCalc } from '../persistence/records';
import { field, optional, pesos } from './fields';

type WithholdingText = {
  months: { month: string; taxable: string }[];
  otherPayments: string;
  dependents: boolean;
  housingInterest: string;
  voluntaryPension: string;
};
export type WithholdingInput = Payments & Deductions;

const unlessZero = (amount = 0): string => (amount === 0 ? '' : formatPesosField(amount));

/** The pre-filled payments, except where the last saved calculation has an amount that the user typed. */
export function withholdingText(prefilled: Payments, last: WithholdingCalc | undefined): WithholdingText {
  const typedIn = (month: string): number | undefined =>
    last?.months.find((row) => row.typed && row.month === month)?.taxable;
  const keepsOther = last?.otherPaymentsTyped && last.months[0]?.month === prefilled.months[0]?.month;
  return {
    months: prefilled.months.map(({ month, taxable }) => ({
      month,
      taxable: unlessZero(typedIn(month) ?? taxable),
    })),
    otherPayments: unlessZero(keepsOther ? last.otherPayments : prefilled.otherPayments),
    dependents: last?.dependents ?? false,
    housingInterest: unlessZero(last?.housingInterest),
    voluntaryPension: unlessZero(last?.voluntaryPension),
  };
}

const amount = field(optional(pesos, 0));

export const withholdingSchema: v.GenericSchema<WithholdingText, WithholdingInput> = v.object({
  months: v.array(v.object({ month: v.string(), taxable: amount })),
  otherPayments: amount,
  dependents: v.boolean(),
  housingInterest: amount,
  voluntaryPension: amount,
});
