import { LAW } from '../../config/law';
import { YEAR_MONTHS } from './dates';
import { step, type Step } from './line';
import type { Deductions } from './model';
import { exact, least, notNegative, twoDecimals, ZERO, type Exact } from './money';
import type { Parameters } from './parameters';

/** An unrounded amount and its working. */
type Worked = { value: Exact; steps: Step[] };

/** Payments and mandatory contributions over a number of months. */
type Income = { gross: number; contributions: number; months: Exact };

/** What is left to tax after contributions, deductions and the exempt part, in the order of ET art. 388. */
export function taxableIncome(income: Income, deductions: Deductions, parameters: Parameters): Worked {
  const { gross, contributions, months } = income;
  const law = LAW.taxableBase;
  const { exemptYearlyUVT, reliefYearlyUVT } = parameters.withholdingLimits;
  const monthlyCap = (uvts: number): Exact => months.mul(uvts * parameters.uvt);
  const yearlyCap = (uvts: number): Exact => monthlyCap(uvts).div(YEAR_MONTHS);
  const ofGross = (rate: number): Exact => exact(rate).mul(gross);

  const net = notNegative(exact(gross - contributions));
  const steps = [step('taxNet', { gross, contributions, amount: net.valueOf() })];

  /** The least of `claimed` and `cap`, recorded as a step. */
  function capped(formula: Step['formula'], claimed: Exact, cap: Exact, values: Step['values'] = {}): Exact {
    const amount = least(claimed, cap);
    const shown = { claimed: twoDecimals(claimed), cap: twoDecimals(cap), amount: twoDecimals(amount) };
    steps.push(step(formula, { ...values, ...shown }));
    return amount;
  }

  let deducted = ZERO;
  if (deductions.dependents) {
    const rate = law.dependentsShare;
    const cap = monthlyCap(law.dependentsMonthlyUVT);
    deducted = deducted.add(capped('taxDependents', ofGross(rate), cap, { rate }));
  }
  if (deductions.housingInterest > 0) {
    const cap = monthlyCap(law.housingMonthlyUVT);
    deducted = deducted.add(capped('taxHousing', months.mul(deductions.housingInterest), cap));
  }
  if (deductions.voluntaryPension > 0) {
    const cap = least(ofGross(law.voluntaryShare), yearlyCap(law.voluntaryYearlyUVT));
    deducted = deducted.add(capped('taxVoluntary', months.mul(deductions.voluntaryPension), cap));
  }

  const rest = notNegative(net.sub(deducted));
  const exempt = capped('taxExempt', rest.mul(exact(law.exemptShare)), yearlyCap(exemptYearlyUVT), {
    rate: law.exemptShare,
    rest: twoDecimals(rest),
  });
  const reliefCap = least(net.mul(exact(law.reliefShare)), yearlyCap(reliefYearlyUVT));
  const relief = capped('taxRelief', deducted.add(exempt), reliefCap, {
    rate: law.reliefShare,
    uvts: reliefYearlyUVT,
  });

  const value = net.sub(relief);
  steps.push(
    step('taxBase', { net: net.valueOf(), relief: twoDecimals(relief), amount: twoDecimals(value) }),
  );
  return { value, steps };
}

/** The table of ET art. 383 on a monthly base, in pesos. */
export function tableTax(base: number, { withholdingTable, uvt }: Parameters): Worked {
  const inPesos = (uvts: number): Exact => exact(uvts).mul(uvt);
  const taxed = withholdingTable.filter(({ rate }) => rate > 0);
  const row = taxed.filter(({ fromUVT }) => inPesos(fromUVT).lt(base)).at(-1);
  const fromUVT = (row ?? taxed[0])?.fromUVT ?? 0;
  const values = { base, uvt, fromUVT, threshold: twoDecimals(inPesos(fromUVT)) };
  if (!row) return { value: ZERO, steps: [step('noTax', values)] };

  const value = exact(base).sub(inPesos(fromUVT)).mul(exact(row.rate)).add(inPesos(row.baseUVT));
  const amount = twoDecimals(value);
  return { value, steps: [step('taxTable', { ...values, rate: row.rate, addedUVT: row.baseUVT, amount })] };
}
