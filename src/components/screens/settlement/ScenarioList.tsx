import type { ReactElement } from 'react';
import { formatDate, formatMoney } from '../../../services/format';
import { strings, t } from '../../../services/i18n';
import type { Profile } from '../../../services/persistence/records';
import { selectScenarios } from '../../../services/store/selectors';
import { useAppNavigation } from '../../navigation/routes';
import { useAppSelector } from '../../store';
import { Collapsible } from '../../ui/Collapsible';
import { Row } from '../../ui/Row';

export function ScenarioList({ profile }: { profile: Profile }): ReactElement | null {
  const navigation = useAppNavigation();
  const scenarios = useAppSelector((state) => selectScenarios(state, profile));
  if (scenarios.length === 0) return null;
  return (
    <Collapsible title={t('settlement.scenarios')} startsOpen>
      {scenarios.map(({ id, name, settlement }) => (
        <Row
          key={id}
          testID="scenario"
          label={name}
          hint={formatDate(settlement.termination.endDate, strings().locale)}
          value={formatMoney(settlement.lines.total.amount)}
          end="chevron-right"
          onPress={() => navigation.navigate('Scenario', { id })}
        />
      ))}
    </Collapsible>
  );
}
