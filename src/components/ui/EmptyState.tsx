import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { SPACE } from '../../config/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { makeStyles } from './theme';

type Props = { icon: IconName; title: string; body: string; children?: ReactNode };

export function EmptyState({ icon, title, body, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.empty}>
      <View style={styles.badge}>
        <Icon name={icon} tone="primary" size={26} />
      </View>
      <Text variant="title" role="heading" aria-level={2} style={styles.centred}>
        {title}
      </Text>
      <Text tone="muted" style={styles.centred}>
        {body}
      </Text>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  empty: { flexGrow: 1, justifyContent: 'center', gap: SPACE.sm, padding: SPACE.xl },
  badge: { alignSelf: 'center', padding: SPACE.lg, borderRadius: SPACE.lg, backgroundColor: colors.selected },
  centred: { textAlign: 'center' },
  actions: { gap: SPACE.sm, marginTop: SPACE.md },
}));
