import { useState, type ReactElement } from 'react';
import { t } from '../../../services/i18n';
import type { Profile } from '../../../services/persistence/records';
import { selectProfiles } from '../../../services/store/selectors';
import { exportCsv, importCsv, pickCsv, type CsvPreview } from '../../../services/store/transfers';
import { useAppDispatch, useAppSelector } from '../../store';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { RadioList } from '../../ui/RadioList';
import { Section } from '../../ui/Section';
import { TaskRow } from '../../ui/TaskRow';
import { Text } from '../../ui/Text';
import { afterPaint } from '../../ui/useTask';
import { useImportOutcome } from './useImportOutcome';

export function CsvSettings({ profile }: { profile: Profile }): ReactElement {
  const dispatch = useAppDispatch();
  const outcome = useImportOutcome();
  const [preview, setPreview] = useState<CsvPreview | null>(null);
  const [profileId, setProfileId] = useState(profile.id);
  const jobs = useAppSelector(selectProfiles).map(({ id, label }) => ({ value: id, label }));

  async function confirm(rows: CsvPreview): Promise<void> {
    await afterPaint();
    outcome.report(await dispatch(importCsv(profileId, rows)));
    setPreview(null);
  }

  return (
    <Section title={t('settings.csv')}>
      <TaskRow
        icon="upload"
        label={t('settings.exportCsv')}
        hint={profile.label}
        work={() => dispatch(exportCsv(profile))}
      />
      <TaskRow
        icon="download"
        label={t('settings.importCsv')}
        hint={t('settings.importCsvHint')}
        work={() => pickCsv().then(setPreview)}
        onError={outcome.refuse}
      />
      {/* One sheet turns into the other, as iOS cannot open a modal while another closes. */}
      {preview ? (
        <ConfirmSheet
          title={t('settings.importCsv')}
          body={t('settings.preview', { count: preview.rows.length, ...preview.span })}
          confirmLabel={t('settings.import')}
          onConfirm={() => confirm(preview)}
          onClose={() => setPreview(null)}
        >
          <Text variant="label">{t('settings.importInto')}</Text>
          <RadioList
            label={t('settings.importInto')}
            options={jobs}
            value={profileId}
            onChange={setProfileId}
          />
        </ConfirmSheet>
      ) : (
        outcome.sheet
      )}
    </Section>
  );
}
