import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { View } from 'react-native';
import { SIZE, SPACE } from '../../../config/theme';
import type { ProfileText } from '../../../services/forms/profileForm';
import { t } from '../../../services/i18n';
import { Button } from '../../ui/Button';
import { DateField, MoneyField } from '../../ui/form/fields';
import { IconButton } from '../../ui/IconButton';
import { Section } from '../../ui/Section';
import { makeStyles } from '../../ui/theme';

export function SalaryHistory(): ReactElement {
  const styles = useStyles();
  const { fields, append, remove } = useFieldArray<ProfileText>({ name: 'previousSalaries' });
  return (
    <Section title={t('profile.history')} hint={t('profile.historyHint')} padded>
      {fields.map(({ id }, index) => {
        const number = index + 1;
        return (
          <View key={id} style={styles.salary}>
            <View style={styles.fields}>
              <MoneyField
                name={`previousSalaries.${index}.amount`}
                label={t('profile.earlierAmount', { number })}
              />
              <DateField
                name={`previousSalaries.${index}.until`}
                label={t('profile.earlierUntil', { number })}
              />
            </View>
            <IconButton
              icon="trash-2"
              tone="error"
              label={t('profile.removeEarlier', { number })}
              onPress={() => remove(index)}
            />
          </View>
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

const useStyles = makeStyles((colors) => ({
  salary: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: SIZE.radius,
    backgroundColor: colors.background,
  },
  fields: { flex: 1, gap: SPACE.md, paddingVertical: SPACE.md, paddingLeft: SPACE.md },
}));
