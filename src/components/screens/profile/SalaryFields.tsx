import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { LAW } from '../../../config/law';
import {
  minimumWageHint,
  SALARY_CHANGES,
  salaryWasChanged,
  type ProfileContext,
  type ProfileText,
} from '../../../services/forms/profileForm';
import { t } from '../../../services/i18n';
import { ChoiceField, CheckField, DateField, MoneyField } from '../../ui/form/fields';
import { RadioList } from '../../ui/RadioList';

/** The salary, and the question that a change to it raises. */
export function SalaryFields({ context }: { context: ProfileContext }): ReactElement {
  const [baseSalary, salaryChange, endDate] = useWatch<
    ProfileText,
    ['baseSalary', 'salaryChange', 'endDate']
  >({
    name: ['baseSalary', 'salaryChange', 'endDate'],
  });
  const { isBelow, ...minimum } = minimumWageHint(baseSalary, endDate, context);
  const isChanged = salaryWasChanged(baseSalary, context.existing);
  const changes = SALARY_CHANGES.map((value) => ({
    value,
    label: t(`profile.${value}`),
    hint: t(`profile.${value}Hint`),
  }));
  return (
    <>
      <MoneyField
        name="baseSalary"
        label={t('profile.baseSalary')}
        hint={t(isBelow ? 'profile.belowMinimum' : 'profile.salaryHint', minimum)}
      />
      {isChanged && (
        <ChoiceField name="salaryChange" label={t('profile.salaryChange')} options={changes} as={RadioList} />
      )}
      {isChanged && salaryChange === 'raise' && <DateField name="raiseFrom" label={t('profile.raiseFrom')} />}
      <CheckField
        name="integral"
        label={t('profile.integral')}
        hint={t('profile.integralHint', { wages: LAW.integral.minWages })}
      />
    </>
  );
}
