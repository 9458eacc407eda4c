import { useState, type ReactElement } from 'react';
import { t } from '../../../services/i18n';
import type { Profile } from '../../../services/persistence/records';
import { deleteProfile } from '../../../services/store/operations';
import { selectDependants } from '../../../services/store/selectors';
import { useAppDispatch, useAppSelector } from '../../store';
import { Button } from '../../ui/Button';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { useToast } from '../../ui/Toast';

export function DeleteJob({ profile, onDeleted }: { profile: Profile; onDeleted: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const toast = useToast();
  const dependants = useAppSelector((state) => selectDependants(state, profile));
  const [isAsking, setAsking] = useState(false);
  async function remove(): Promise<void> {
    await dispatch(deleteProfile(profile.id));
    setAsking(false);
    toast(t('profile.deleted'));
    onDeleted();
  }
  return (
    <>
      <Button label={t('profile.delete')} kind="plainDanger" icon="trash-2" onPress={() => setAsking(true)} />
      {isAsking && (
        <ConfirmSheet
          title={t('profile.deleteTitle', { label: profile.label })}
          body={t('profile.deleteBody', dependants)}
          confirmLabel={t('common.delete')}
          isDestructive
          onConfirm={remove}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
