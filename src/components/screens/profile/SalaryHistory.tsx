import { Fragment, type ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import type { ProfileText } from '../../../services/forms/profileForm';
import { t } from '../../../services/i18n';
import { Button } from '../../ui/Button';
import { DateField, MoneyField } from '../../ui/form/fields';
import { Section } from '../../ui/Section';

export function SalaryHistory(): ReactElement {
  const { fields, append, remove } = useFieldArray<ProfileText>({ name: 'previousSalaries' });
  return (
    <Section title={t('profile.history')} hint={t('profile.historyHint')} padded>
      {fields.map(({ id }, index) => {
        const number = index + 1;
        return (
          <Fragment key={id}>
            <MoneyField
              name={`previousSalaries.${index}.amount`}
              label={t('profile.earlierAmount', { number })}
            />
            <DateField
              name={`previousSalaries.${index}.until`}
              label={t('profile.earlierUntil', { number })}
            />
            <Button
              label={t('profile.removeEarlier', { number })}
              kind="plainDanger"
              onPress={() => remove(index)}
            />
          </Fragment>
        );
      })}
      <Button
        label={t('profile.addEarlier')}
        kind="tonal"
        icon="plus"
        onPress={() => append({ amount: '', until: '' })}
      />
    </Section>
  );
}
