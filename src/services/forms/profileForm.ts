import * as v from 'valibot';
import { LIMITS } from '../../config/limits';
import { formatDecimal, formatPesosField } from '../format';
import { strings, t } from '../i18n';
import { addDays, earlier, isDay, type Day } from '../payroll/dates';
import { CONTRACT_TYPES, RISK_CLASSES, type Job } from '../payroll/model';
import type { Calendar, Parameters } from '../payroll/parameters';
import { integralFloor, oldestFirst } from '../payroll/salary';
import type { Profile } from '../persistence/records';
import {
  checked,
  choice,
  day,
  decimal,
  field,
  formSchema,
  name,
  optional,
  pesos,
  required,
  valueOf,
} from './fields';

export const SALARY_CHANGES = ['raise', 'correction'] as const;

export type ProfileText = Pick<Job, 'contractType' | 'integral' | 'riskClass'> & {
  label: string;
  baseSalary: string;
  salaryChange: (typeof SALARY_CHANGES)[number] | null;
  raiseFrom: string;
  previousSalaries: { until: string; amount: string }[];
  startDate: string;
  endDate: string;
  withholdingPct: string;
};
export type ProfileFields = Job & { label: string };
export type ProfileContext = { existing: Profile | undefined; today: Day; calendar: Calendar };

export const profileText = (profile: Profile | undefined): ProfileText => ({
  label: profile?.label ?? '',
  contractType: profile?.contractType ?? 'indefinite',
  baseSalary: profile ? formatPesosField(profile.baseSalary) : '',
  salaryChange: null,
  raiseFrom: '',
  previousSalaries: oldestFirst(profile?.previousSalaries ?? []).map(({ until, amount }) => ({
    until,
    amount: formatPesosField(amount),
  })),
  integral: profile?.integral ?? false,
  startDate: profile?.startDate ?? '',
  endDate: profile?.endDate ?? '',
  riskClass: profile?.riskClass ?? 1,
  withholdingPct:
    profile?.withholdingPct == null ? '' : formatDecimal(profile.withholdingPct, strings().locale),
});

const salary = required(checked(pesos, (amount) => amount === 0 && t('errors.zeroSalary')));

/** Today's parameters, or those of the job's end if that is past. */
const parametersFor = (endDate: string, { today, calendar }: ProfileContext): Parameters =>
  calendar(isDay(endDate) ? earlier(endDate, today) : today);

/** Whether the form must ask "a raise or a correction?". */
export function salaryWasChanged(baseSalary: string, existing: Profile | undefined): boolean {
  const amount = valueOf(salary(baseSalary));
  return existing !== undefined && amount !== null && amount !== existing.baseSalary;
}

/** The minimum wage to show beside the salary, and whether the typed salary is under it. */
export function minimumWageHint(
  baseSalary: string,
  endDate: string,
  context: ProfileContext,
): { year: number; minWage: number; isBelow: boolean } {
  const { minWage, provenance } = parametersFor(endDate, context);
  return { year: provenance.takenFrom, minWage, isBelow: (valueOf(salary(baseSalary)) ?? minWage) < minWage };
}

export function profileSchema(context: ProfileContext): v.GenericSchema<ProfileText, ProfileFields> {
  const { existing, today } = context;
  return formSchema((typed: ProfileText) => {
    const isChanged = salaryWasChanged(typed.baseSalary, existing);
    const isRaise = isChanged && typed.salaryChange === 'raise';
    const untils = typed.previousSalaries.map(({ until }) => until);
    const floor = integralFloor(parametersFor(typed.endDate, context));
    // A stored job that a later year's floor has overtaken can still be edited.
    const mustMeetFloor = typed.integral && (!existing?.integral || isChanged);

    const fromStart = checked(day, (date) => date < typed.startDate && t('errors.beforeStart'));
    const until = checked(
      fromStart,
      (date) => untils.indexOf(date) !== untils.lastIndexOf(date) && t('errors.repeatedDate'),
    );
    const raiseFrom = checked(day, (date) => {
      if (date <= typed.startDate) return t('errors.raiseAtStart');
      return untils.some((last) => last >= addDays(date, -1)) && t('errors.raiseBeforeLast');
    });

    return v.pipe(
      v.object({
        label: field(name),
        contractType: v.picklist(CONTRACT_TYPES),
        baseSalary: field(
          checked(
            salary,
            (amount) => mustMeetFloor && amount < floor && t('errors.integralFloor', { floor }),
          ),
        ),
        salaryChange: isChanged ? choice(SALARY_CHANGES) : v.unknown(),
        raiseFrom: field<Day | null>(isRaise ? required(raiseFrom) : () => ({ value: null })),
        previousSalaries: v.array(v.object({ until: field(required(until)), amount: field(salary) })),
        integral: v.boolean(),
        startDate: field(required(day)),
        endDate: field(optional(fromStart, null)),
        riskClass: v.picklist(RISK_CLASSES),
        withholdingPct: field(
          optional((text) => decimal(LIMITS.maxWithholdingPct)(text.replace(/%$/, '')), null),
        ),
      }),
      v.transform(
        ({ salaryChange: _answer, raiseFrom: from, previousSalaries, ...fields }): ProfileFields => {
          const replaced =
            from && existing ? [{ until: addDays(from, -1), amount: existing.baseSalary }] : [];
          const pctDate =
            fields.withholdingPct === existing?.withholdingPct ? existing.withholdingPctDate : today;
          return {
            ...fields,
            previousSalaries: oldestFirst([...previousSalaries, ...replaced]),
            withholdingPctDate: fields.withholdingPct === null ? null : pctDate,
          };
        },
      ),
    );
  });
}
