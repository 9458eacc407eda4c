import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SIZE, SPACE } from '../../config/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { makeStyles } from './theme';
import { Touchable } from './Touchable';

type Props = {
  text: string;
  action?: { label: string; onPress: () => void };
  /** Informs, and asks for nothing. */ calm?: boolean;
};

export function NoticeChip({ text, action, calm }: Props): ReactElement {
  const styles = useStyles();
  const tone = calm ? 'text' : 'onWarning';
  const Frame = action ? Touchable : View;
  return (
    <Frame {...(action && { onPress: action.onPress })} style={[styles.chip, calm && styles.calm]}>
      <Icon name={calm ? 'info' : 'alert-triangle'} tone={tone} size={18} />
      <Text variant="small" tone={tone} style={styles.text}>
        {text}
        {action && ' '}
        {action && (
          <Text variant="label" tone={tone} style={styles.action}>
            {action.label}
          </Text>
        )}
      </Text>
    </Frame>
  );
}

const useStyles = makeStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: SIZE.touch,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    marginBottom: 1,
    backgroundColor: colors.warning,
  },
  calm: { backgroundColor: colors.selected },
  text: { flex: 1 },
  action: { textDecorationLine: 'underline' },
}));
