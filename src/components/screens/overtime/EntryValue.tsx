import { useMemo, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { formatMoney } from '../../../services/format';
import { readWork, type EntryText } from '../../../services/forms/entryForm';
import { t } from '../../../services/i18n';
import type { Profile } from '../../../services/persistence/records';
import { selectEntryValue } from '../../../services/store/results';
import { useAppSelector } from '../../store';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { Working } from '../../ui/Working';
import { Notices } from '../shared/Notices';

/** What the hours in the form are worth, with the working in view. */
export function EntryValue({ profile }: { profile: Profile }): ReactElement | null {
  const [date, type, hours] = useWatch<EntryText, ['date', 'type', 'hours']>({
    name: ['date', 'type', 'hours'],
  });
  const work = useMemo(() => readWork({ date, type, hours }), [date, type, hours]);
  const value = useAppSelector((state) => selectEntryValue(state, profile, work));
  return (
    value && (
      <Section>
        <Row testID="line-entry" label={t('lines.entry')} value={formatMoney(value.line.amount)} strong />
        <Working line={value.line} />
        <Notices notices={value.notices} />
      </Section>
    )
  );
}
