import type { ReactElement } from 'react';
import { t } from '../../../services/i18n';
import { exportBackup, importBackup, pickBackup } from '../../../services/store/transfers';
import { useAppDispatch } from '../../store';
import { Section } from '../../ui/Section';
import { TaskRow } from '../../ui/TaskRow';
import { useImportOutcome } from './useImportOutcome';

export function BackupSettings(): ReactElement {
  const dispatch = useAppDispatch();
  const outcome = useImportOutcome();
  async function restore(): Promise<void> {
    const backup = await pickBackup();
    if (backup) outcome.report(await dispatch(importBackup(backup)));
  }
  return (
    <Section title={t('settings.backup')} hint={t('settings.backupHint')}>
      <TaskRow
        testID="backup"
        icon="upload"
        label={t('settings.exportBackup')}
        hint={t('settings.exportBackupHint')}
        work={() => dispatch(exportBackup())}
      />
      <TaskRow
        icon="download"
        label={t('settings.importBackup')}
        hint={t('settings.importBackupHint')}
        work={restore}
        onError={outcome.refuse}
      />
      {outcome.sheet}
    </Section>
  );
}
