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

type PreviewProps = {
  preview: CsvPreview;
  profile: Profile;
  onImport: (profileId: string) => Promise<void>;
  onClose: () => void;
};

function PreviewSheet({ preview, profile, onImport, onClose }: PreviewProps): ReactElement {
  const jobs = useAppSelector(selectProfiles).map(({ id, label }) => ({ value: id, label }));
  const [profileId, setProfileId] = useState(profile.id);
  return (
    <ConfirmSheet
      title={t('settings.importCsv')}
      body={t('settings.preview', { count: preview.rows.length, ...preview.span })}
      confirmLabel={t('settings.import')}
      onConfirm={() => afterPaint().then(() => onImport(profileId))}
      onClose={onClose}
    >
      <Text variant="label">{t('settings.importInto')}</Text>
      <RadioList label={t('settings.importInto')} options={jobs} value={profileId} onChange={setProfileId} />
    </ConfirmSheet>
  );
}

export function CsvSettings({ profile }: { profile: Profile }): ReactElement {
  const dispatch = useAppDispatch();
  const outcome = useImportOutcome();
  const [preview, setPreview] = useState<CsvPreview | null>(null);

  async function confirm(profileId: string, rows: CsvPreview): Promise<void> {
    const report = await dispatch(importCsv(profileId, rows));
    setPreview(null);
    outcome.report(report);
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
      {preview && (
        <PreviewSheet
          preview={preview}
          profile={profile}
          onImport={(id) => confirm(id, preview)}
          onClose={() => setPreview(null)}
        />
      )}
      {outcome.sheet}
    </Section>
  );
}
