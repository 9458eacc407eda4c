import type { ReactElement } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import {
  DATED_ANSWERS,
  settlementSchema,
  settlementText,
  type SettlementText,
} from '../../../services/forms/settlementForm';
import { t } from '../../../services/i18n';
import { asksAgreedEnd, reasonsFor } from '../../../services/payroll/termination';
import type { Profile } from '../../../services/persistence/records';
import { selectActiveProfile, selectToday } from '../../../services/store/selectors';
import { TabScreen } from '../../navigation/frames';
import { useAppNavigation } from '../../navigation/routes';
import { useAppSelector } from '../../store';
import { ChoiceField, DateField, TextField } from '../../ui/form/fields';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { useSchemaForm } from '../../ui/form/useSchemaForm';
import { RadioList } from '../../ui/RadioList';
import { Section } from '../../ui/Section';
import { JobPicker } from '../shared/JobPicker';
import { NoJob } from '../shared/NoJob';
import { FurtherQuestions } from './FurtherQuestions';
import { ScenarioList } from './ScenarioList';

function AgreedEnd({ profile }: { profile: Profile }): ReactElement | null {
  const reason = useWatch<SettlementText, 'reason'>({ name: 'reason' });
  if (!asksAgreedEnd(profile, reason)) return null;
  const isOptional = profile.contractType === 'work_or_labour';
  return (
    <DateField
      name="agreedEndDate"
      label={t('settlement.agreedEndDate')}
      hint={isOptional && t('settlement.agreedEndOptional')}
      assumed={profile.endDate ?? ''}
      clearable={isOptional}
    />
  );
}

function SettlementForm({ profile }: { profile: Profile }): ReactElement {
  const navigation = useAppNavigation();
  const form = useSchemaForm(settlementSchema(profile), {
    defaultValues: settlementText(profile, useAppSelector(selectToday)),
  });
  const reasons = reasonsFor(profile).map((value) => ({ value, label: t(`settlement.${value}`) }));
  const footer = (
    <SubmitButton
      form={form}
      label={t('settlement.calculate')}
      onSubmit={(answers) => navigation.navigate('SettlementResult', answers)}
    />
  );
  return (
    <FormProvider {...form.methods}>
      <TabScreen title={<JobPicker profile={profile} />} footer={footer}>
        <ScenarioList profile={profile} />
        <Section title={t('settlement.heading')} padded>
          <DateField
            name="endDate"
            label={t('settlement.endDate')}
            onChanged={() => DATED_ANSWERS.forEach((name) => form.methods.setValue(name, null))}
          />
          <ChoiceField name="reason" label={t('settlement.reason')} options={reasons} as={RadioList} />
          <AgreedEnd profile={profile} />
          <TextField
            name="vacationDaysTaken"
            label={t('settlement.vacationDaysTaken')}
            hint={t('settlement.vacationHint')}
            inputMode="decimal"
          />
        </Section>
        <FurtherQuestions profile={profile} />
      </TabScreen>
    </FormProvider>
  );
}

export function SettlementScreen(): ReactElement {
  const profile = useAppSelector(selectActiveProfile);
  if (!profile) return <NoJob title={t('settlement.title')} icon="file-text" />;
  // Answers given for one job or contract must not carry over to another.
  const { id, contractType, integral, startDate, endDate } = profile;
  return <SettlementForm key={[id, contractType, integral, startDate, endDate].join()} profile={profile} />;
}
