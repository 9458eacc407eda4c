import { LAW } from '../../config/law';
import { YEAR_DAYS, YEAR_MONTHS } from './dates';
import { line, step, type Line, type LineId } from './line';
import type { Job } from './model';
import { share } from './money';

/** An integral salary already includes cesantías, their interest and the prima. */
export const unlessIntegral = (job: Job, benefit: Line): Line =>
  job.integral ? line(benefit.id, 0, LAW.integral.citation, step('integralBenefits')) : benefit;

export type ProvisionLines = Record<
  'cesantiasProvision' | 'interestProvision' | 'primaProvision' | 'vacationProvision',
  Line
>;

/** What the employer sets aside for one month's benefits. */
export function provisions(
  job: Job,
  month: { gross: number; salary: number; night: number },
): ProvisionLines {
  const { gross, salary, night } = month;
  const twelfth = (id: LineId, citation: string): Line => {
    const amount = share(gross, 1, YEAR_MONTHS);
    return unlessIntegral(job, line(id, amount, citation, step('twelfth', { gross, amount })));
  };
  const rate = LAW.interest.yearlyRate;
  const interest = share(gross, rate, YEAR_MONTHS);
  const { daysPerYear } = LAW.vacation;
  const vacation = share(salary + night, daysPerYear, YEAR_DAYS);
  return {
    cesantiasProvision: twelfth('cesantiasProvision', LAW.cesantias.citation),
    interestProvision: unlessIntegral(
      job,
      line(
        'interestProvision',
        interest,
        LAW.interest.citation,
        step('monthInterest', { gross, rate, amount: interest }),
      ),
    ),
    primaProvision: twelfth('primaProvision', LAW.prima.citation),
    vacationProvision: line(
      'vacationProvision',
      vacation,
      LAW.vacation.citation,
      step('monthVacation', { salary, night, daysPerYear, amount: vacation }),
    ),
  };
}
