import { LAW } from '../../config/law';
import { MONTH_DAYS } from './dates';
import { line, step, type Line, type LineId, type Step } from './line';
import type { Job } from './model';
import { exact, share } from './money';
import type { Parameters } from './parameters';

/** What a month's contributions depend on. `earned` is salary plus overtime. */
export type Earnings = { job: Job; earned: number; days: number; parameters: Parameters };

function payrollBase({ job, earned }: Earnings): { amount: number; working: Step } {
  if (!job.integral) return { amount: earned, working: step('payrollBase', { amount: earned }) };
  const rate = LAW.integral.contributionShare;
  const amount = share(earned, rate);
  return { amount, working: step('payrollBaseIntegral', { earned, rate, amount }) };
}

function ibcLine(earnings: Earnings): Line {
  const { minWage } = earnings.parameters;
  const { maxWages, citation } = LAW.contributionBase;
  const base = payrollBase(earnings);
  const floor = share(minWage, earnings.days, MONTH_DAYS);
  const ceiling = maxWages * minWage;
  return line(
    'ibc',
    Math.min(Math.max(base.amount, floor), ceiling),
    citation,
    base.working,
    base.amount < floor && step('ibcFloor', { minWage, days: earnings.days, amount: floor }),
    base.amount > ceiling && step('ibcCeiling', { minWage, wages: maxWages, amount: ceiling }),
  );
}

function rateLine(
  id: LineId,
  base: number,
  rate: number,
  citation: string,
  ...notes: (Step | false)[]
): Line {
  const amount = share(base, rate);
  return line(id, amount, citation, step('rate', { base, rate, amount }), ...notes);
}

function solidarityLine(ibc: number, { solidarityBrackets, minWage, pensionReform }: Parameters): Line {
  const citation = pensionReform ? LAW.solidarity.reformCitation : LAW.solidarity.citation;
  const reformNote = pensionReform === true && step('pensionReform');
  const charged = solidarityBrackets.filter(({ rate }) => rate > 0);
  const reached = charged.filter(({ fromSMMLV, exclusive }) => {
    const edge = exact(fromSMMLV).mul(minWage);
    return exclusive ? edge.lt(ibc) : edge.lte(ibc);
  });
  const bracket = reached.at(-1);
  const wages = (bracket ?? charged[0])?.fromSMMLV ?? 0;
  const values = { base: ibc, wages, threshold: share(minWage, wages) };
  return bracket
    ? rateLine('solidarity', ibc, bracket.rate, citation, step('solidarityBracket', values), reformNote)
    : line('solidarity', 0, citation, step('noSolidarity', values), reformNote);
}

export type EmployeeLines = Record<'ibc' | 'health' | 'pension' | 'solidarity', Line>;

export function employeeContributions(earnings: Earnings): EmployeeLines {
  const { health, pension } = earnings.parameters.employeeRates;
  const ibc = ibcLine(earnings);
  return {
    ibc,
    health: rateLine('health', ibc.amount, health, LAW.health.citation, step('onIbc')),
    pension: rateLine('pension', ibc.amount, pension, LAW.pension.citation, step('onIbc')),
    solidarity: solidarityLine(ibc.amount, earnings.parameters),
  };
}

export const contributionTotal = ({ health, pension, solidarity }: EmployeeLines): number =>
  health.amount + pension.amount + solidarity.amount;

export type EmployerLines = Record<
  'employerHealth' | 'employerPension' | 'arl' | 'caja' | 'icbf' | 'sena',
  Line
>;

export function employerContributions(earnings: Earnings, ibc: number): EmployerLines {
  const { job, earned, parameters } = earnings;
  const rates = parameters.employerRates;
  const payroll = payrollBase(earnings);
  const wages = LAW.employerExemption.underWages;
  const threshold = wages * parameters.minWage;

  const unlessExempt = (full: Line): Line =>
    !job.integral && earned < threshold
      ? line(full.id, 0, LAW.employerExemption.citation, step('exempt', { wages, threshold }), ...full.steps)
      : full;
  const levy = (id: 'caja' | 'icbf' | 'sena'): Line =>
    rateLine(id, payroll.amount, rates[id], LAW.levies.citation, payroll.working);
  const riskRate = rates.arl[job.riskClass - 1] as number;

  return {
    employerHealth: unlessExempt(rateLine('employerHealth', ibc, rates.health, LAW.health.citation)),
    employerPension: rateLine('employerPension', ibc, rates.pension, LAW.pension.citation),
    arl: rateLine('arl', ibc, riskRate, LAW.arl.citation, step('riskClass', { riskClass: job.riskClass })),
    caja: levy('caja'),
    icbf: unlessExempt(levy('icbf')),
    sena: unlessExempt(levy('sena')),
  };
}
