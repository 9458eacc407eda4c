import { useMemo, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { formatMoney } from '../../../services/format';
import { readWork, type EntryText } from '../../../services/forms/entryForm';
import { t } from '../../../services/i18n';
import type { Work } from '../../../services/payroll/model';
import type { Profile } from '../../../services/persistence/records';
import { selectEntryValue, type EntryValue } from '../../../services/store/results';
import { useAppSelector } from '../../store';
import { LineRow } from '../../ui/LineRow';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { Working } from '../../ui/Working';
import { Notices } from '../shared/Notices';

/** A saved entry's value with its working in view. It holds still while the fields under it are edited. */
export function SavedValue({ profile, entry }: { profile: Profile; entry: Work }): ReactElement | null {
  const value = useAppSelector((state) => selectEntryValue(state, profile, entry));
  return (
    value && (
      <Section>
        <Row label={t('overtime.savedValue')} value={formatMoney(value.line.amount)} strong />
        <Working line={value.line} />
      </Section>
    )
  );
}

function useTypedValue(profile: Profile): EntryValue {
  const [date, type, hours] = useWatch<EntryText, ['date', 'type', 'hours']>({
    name: ['date', 'type', 'hours'],
  });
  const work = useMemo(() => readWork({ date, type, hours }), [date, type, hours]);
  return useAppSelector((state) => selectEntryValue(state, profile, work));
}

/** What the hours in the form are worth. */
export function TypedValue({ profile }: { profile: Profile }): ReactElement | null {
  const value = useTypedValue(profile);
  return value && <LineRow line={value.line} />;
}

export function TypedNotices({ profile }: { profile: Profile }): ReactElement {
  return <Notices notices={useTypedValue(profile)?.notices ?? []} />;
}
