import { useState, type ReactElement } from 'react';
import { t } from '../../../services/i18n';
import { saveScenario } from '../../../services/store/operations';
import { selectSettlement } from '../../../services/store/results';
import { selectActiveProfile } from '../../../services/store/selectors';
import { StackScreen } from '../../navigation/frames';
import type { RouteProps } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../store';
import { Button } from '../../ui/Button';
import { useToast } from '../../ui/Toast';
import { NameScenario } from './NameScenario';
import { SettlementView } from './SettlementView';

export function SettlementResultScreen({
  navigation,
  route,
}: RouteProps<'SettlementResult'>): ReactElement | null {
  const dispatch = useAppDispatch();
  const toast = useToast();
  const profile = useAppSelector(selectActiveProfile);
  const settlement = useAppSelector((state) => profile && selectSettlement(state, profile, route.params));
  const [isNaming, setNaming] = useState(false);
  if (!profile || !settlement) return null;

  const save = async (name: string): Promise<void> => {
    await dispatch(saveScenario(profile.id, name, settlement));
    setNaming(false);
    toast(t('settlement.scenarioSaved'));
    navigation.goBack();
  };

  const label = t('settlement.saveScenario');
  return (
    <StackScreen
      title={t('settlement.resultTitle')}
      footer={<Button label={label} icon="bookmark" onPress={() => setNaming(true)} />}
    >
      <SettlementView settlement={settlement} />
      {isNaming && (
        <NameScenario
          title={label}
          initialText={t(`settlement.${route.params.reason}`)}
          onConfirm={save}
          onClose={() => setNaming(false)}
        />
      )}
    </StackScreen>
  );
}
