import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { SPACE } from '../../config/theme';
import { formatMoney } from '../../services/format';
import { strings } from '../../services/i18n';
import type { Line } from '../../services/payroll/line';
import { Icon } from './Icon';
import { Text } from './Text';
import { makeStyles } from './theme';
import { Touchable } from './Touchable';
import { Working } from './Working';

/** The navy band under the header. */
export function Band({ children, padded }: { children: ReactNode; padded?: boolean }): ReactElement {
  const styles = useStyles();
  return <View style={[styles.band, padded && styles.padded]}>{children}</View>;
}

type Props = {
  line: Line;
  label?: string;
  /** When the amount is not in pesos. */ figure?: string;
  caption?: string;
};

/** The one large figure that a calculator leads with. It goes in a Band. */
export function Hero({ line, label, figure, caption }: Props): ReactElement {
  const styles = useStyles();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Touchable aria-expanded={isOpen} onPress={() => setOpen(!isOpen)} style={styles.hero}>
        <View style={styles.label}>
          <Text variant="label" tone="onBrandMuted">
            {label ?? strings().lines[line.id]}
          </Text>
          <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} tone="onBrandMuted" size={16} />
        </View>
        <Text
          variant="figure"
          tone="onBrand"
          tabular
          numberOfLines={1}
          adjustsFontSizeToFit
          testID={`hero-${line.id}`}
        >
          {figure ?? formatMoney(line.amount)}
        </Text>
        {caption && (
          <Text variant="small" tone="onBrandMuted">
            {caption}
          </Text>
        )}
      </Touchable>
      {isOpen && <Working line={line} />}
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  band: { backgroundColor: colors.brand, paddingBottom: SPACE.xs },
  padded: { gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingTop: SPACE.sm, paddingBottom: SPACE.lg },
  hero: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.sm, paddingBottom: SPACE.md },
  label: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
}));
