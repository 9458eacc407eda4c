import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../../config/theme';
import { strings, t } from '../../../services/i18n';
import type { Pay } from '../../../services/payroll/pay';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';

const PARTS = ['net', 'health', 'pension', 'solidarity', 'withholding'] as const;

/** Where the gross goes. The lines below it give the amounts. */
export function GrossBar({ lines }: Pick<Pay, 'lines'>): ReactElement {
  const colors = useColors();
  const parts = PARTS.filter((id) => lines[id].amount > 0).map((id) => ({
    id,
    label: id === 'net' ? t('pay.barNet') : strings().lines[id],
    backgroundColor: colors[id === 'net' ? 'accent' : id],
  }));
  return (
    <View role="img" aria-label={t('pay.bar')} style={styles.chart}>
      <View style={styles.bar}>
        {parts.map(({ id, backgroundColor }) => (
          <View key={id} style={{ flexGrow: lines[id].amount, backgroundColor }} />
        ))}
      </View>
      <View style={styles.legend}>
        {parts.map(({ id, label, backgroundColor }) => (
          <View key={id} style={styles.key}>
            <View style={[styles.swatch, { backgroundColor }]} />
            <Text variant="small" tone="onBrandMuted">
              {label}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
  bar: { flexDirection: 'row', gap: 2, height: 10, borderRadius: 3, overflow: 'hidden' },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.md },
  key: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs + 2 },
  swatch: { width: 8, height: 8, borderRadius: 2 },
});
