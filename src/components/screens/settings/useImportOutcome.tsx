import { useState, type ReactElement } from 'react';
import type { ImportReport } from '../../../services/backup/merge';
import { t } from '../../../services/i18n';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';

type ImportOutcome = {
  report: (counts: ImportReport) => void;
  refuse: (message: string) => void;
  sheet: ReactElement | null;
};

/** How an import ended, in a sheet that waits to be read. */
export function useImportOutcome(): ImportOutcome {
  const [outcome, setOutcome] = useState<{ title: string; body: string } | null>(null);
  const close = (): void => setOutcome(null);
  return {
    report: (counts) => setOutcome({ title: t('settings.imported'), body: t('settings.report', counts) }),
    refuse: (body) => setOutcome({ title: t('settings.importFailed'), body }),
    sheet: outcome && (
      <Sheet title={outcome.title} onClose={close}>
        <Text>{outcome.body}</Text>
        <Button label={t('common.done')} onPress={close} />
      </Sheet>
    ),
  };
}
