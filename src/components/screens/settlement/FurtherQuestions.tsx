import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { assumedText, readLastDay, type SettlementText } from '../../../services/forms/settlementForm';
import { t } from '../../../services/i18n';
import { NONE_PAID } from '../../../services/payroll/termination';
import type { Profile } from '../../../services/persistence/records';
import { selectQuestions } from '../../../services/store/results';
import { useAppSelector } from '../../store';
import type { Option } from '../../ui/Chips';
import { CheckField, ChoiceField, MoneyField } from '../../ui/form/fields';
import { Select } from '../../ui/form/Select';
import { NoticeChip } from '../../ui/NoticeChip';
import { Section } from '../../ui/Section';

/** The questions that depend on the job and its last day, each with its assumed answer. */
export function FurtherQuestions({ profile }: { profile: Profile }): ReactElement | null {
  const lastDay = readLastDay(profile, useWatch<SettlementText, 'endDate'>({ name: 'endDate' }));
  const questions = useAppSelector((state) => selectQuestions(state, profile, lastDay));
  if (!questions) return null;
  const { paidYears, asksPrimaPaid, asksAverages, partialMonths } = questions;
  const assumed = assumedText(questions);
  const years: Option<number>[] = [
    ...paidYears.map((year) => ({ value: year, label: t('settlement.through', { year }) })),
    { value: NONE_PAID, label: t('settlement.none') },
  ];
  return (
    <>
      {(paidYears.length > 0 || asksPrimaPaid) && (
        <Section title={t('settlement.paid')} hint={t('settlement.paidHint')} padded>
          {paidYears.length > 0 &&
            (['cesantiasPaidThrough', 'interestPaidThrough'] as const).map((name) => (
              <ChoiceField
                key={name}
                name={name}
                label={t(`settlement.${name}`)}
                assumed={assumed[name]}
                options={years}
                as={Select}
              />
            ))}
          {asksPrimaPaid && (
            <CheckField name="primaPaid" label={t('settlement.primaPaid')} assumed={assumed.primaPaid} />
          )}
        </Section>
      )}
      {asksAverages && (
        <Section title={t('settlement.averages')} hint={t('settlement.averagesHint')} padded>
          {partialMonths !== null && (
            <NoticeChip text={t('settlement.partialAverages', { months: partialMonths })} />
          )}
          {(['averageOvertime', 'averageNight'] as const).map((name) => (
            <MoneyField key={name} name={name} label={t(`lines.${name}`)} assumed={assumed[name]} />
          ))}
        </Section>
      )}
    </>
  );
}
