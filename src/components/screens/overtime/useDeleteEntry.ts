import { useCallback } from 'react';
import { t } from '../../../services/i18n';
import type { Entry } from '../../../services/persistence/records';
import { deleteEntry, restoreEntry } from '../../../services/store/operations';
import { useAttempt } from '../../store';
import { useToast } from '../../ui/Toast';

/** Deletes an entry and offers to undo it. Resolves to whether it was deleted. */
export function useDeleteEntry(profileId: string): (entry: Entry) => Promise<boolean> {
  const attempt = useAttempt();
  const toast = useToast();
  return useCallback(
    async (entry) => {
      const isDeleted = await attempt(deleteEntry(profileId, entry));
      const undo = { label: t('common.undo'), onPress: () => attempt(restoreEntry(profileId, entry)) };
      if (isDeleted) toast(t('overtime.deleted'), { action: undo });
      return isDeleted;
    },
    [attempt, profileId, toast],
  );
}
