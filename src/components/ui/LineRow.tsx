import { useReducer, type ReactElement } from 'react';
import { View } from 'react-native';
import { formatMoney } from '../../services/format';
import { strings } from '../../services/i18n';
import type { Line } from '../../services/payroll/line';
import { Row } from './Row';
import { makeStyles } from './theme';
import { Working } from './Working';

type Props = {
  line: Line;
  label?: string;
  /** In place of the amount. */
  figure?: string;
  hint?: string | false;
  /** Ruled off and in bold. */
  isTotal?: boolean;
};

/** An amount that shows its working on a tap. */
export function LineRow({ line, label, figure, hint, isTotal }: Props): ReactElement {
  const styles = useStyles();
  const [isOpen, toggle] = useReducer((was) => !was, false);
  return (
    <>
      {isTotal && <View style={styles.rule} />}
      <Row
        testID={`line-${line.id}`}
        label={label ?? strings().lines[line.id]}
        hint={hint}
        value={figure ?? formatMoney(line.amount)}
        strong={isTotal}
        end={isOpen ? 'chevron-up' : 'chevron-down'}
        aria-expanded={isOpen}
        onPress={toggle}
      />
      {isOpen && <Working line={line} />}
    </>
  );
}

const useStyles = makeStyles((colors) => ({ rule: { height: 1, backgroundColor: colors.divider } }));
