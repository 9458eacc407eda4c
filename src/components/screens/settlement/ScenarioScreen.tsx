import { useState, type ReactElement } from 'react';
import { localDay } from '../../../services/clock';
import { t } from '../../../services/i18n';
import { deleteScenario, renameScenario } from '../../../services/store/operations';
import { selectScenario } from '../../../services/store/selectors';
import { StackScreen } from '../../navigation/frames';
import type { RouteProps } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../store';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { Row } from '../../ui/Row';
import { Footnote, Section } from '../../ui/Section';
import { useToast } from '../../ui/Toast';
import { NameScenario } from './NameScenario';
import { SettlementView } from './SettlementView';

export function ScenarioScreen({ navigation, route }: RouteProps<'Scenario'>): ReactElement | null {
  const dispatch = useAppDispatch();
  const toast = useToast();
  const scenario = useAppSelector((state) => selectScenario(state, route.params.id));
  const [asking, setAsking] = useState<'rename' | 'delete' | null>(null);
  if (!scenario) return null;
  const { id, name, createdAt, settlement } = scenario;
  const close = (): void => setAsking(null);

  async function remove(): Promise<void> {
    await dispatch(deleteScenario(id));
    toast(t('settlement.deleted'));
    navigation.goBack();
  }

  return (
    <StackScreen title={name}>
      <SettlementView settlement={settlement} isSaved />
      <Footnote>{t('settlement.savedOn', { date: localDay(new Date(createdAt)) })}</Footnote>
      <Section>
        <Row icon="edit-2" label={t('settlement.rename')} onPress={() => setAsking('rename')} />
        <Row
          icon="trash-2"
          tone="error"
          label={t('settlement.deleteScenario')}
          onPress={() => setAsking('delete')}
        />
      </Section>
      {asking === 'rename' && (
        <NameScenario
          title={t('settlement.rename')}
          initialText={name}
          onConfirm={(next) => dispatch(renameScenario(id, next)).then(close)}
          onClose={close}
        />
      )}
      {asking === 'delete' && (
        <ConfirmSheet
          title={t('settlement.deleteTitle', { name })}
          body={t('settlement.deleteBody')}
          confirmLabel={t('common.delete')}
          isDestructive
          onConfirm={remove}
          onClose={close}
        />
      )}
    </StackScreen>
  );
}
