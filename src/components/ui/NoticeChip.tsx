import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SIZE, SPACE } from '../../config/theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { makeStyles } from './theme';
import { Touchable } from './Touchable';

type Action = { label: string; onPress: () => void };

type Props = {
  text: string;
  /** Where a tap on the chip leads. */
  link?: Action;
  /** An action that changes data gets a button of its own, so that a stray tap cannot set it off. */
  button?: Action;
  /** Informs, and asks for nothing. */
  calm?: boolean;
};

export function NoticeChip({ text, link, button, calm }: Props): ReactElement {
  const styles = useStyles();
  const tone = calm ? 'text' : 'onWarning';
  const Frame = link ? Touchable : View;
  return (
    <Frame {...(link && { onPress: link.onPress })} style={[styles.chip, calm && styles.calm]}>
      <Icon name={calm ? 'info' : 'alert-triangle'} tone={tone} size={18} />
      <View style={styles.content}>
        <Text variant="small" tone={tone}>
          {text}
          {link && ' '}
          {link && (
            <Text variant="label" tone={tone} style={styles.link}>
              {link.label}
            </Text>
          )}
        </Text>
        {button && <Button {...button} />}
      </View>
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
  content: { flex: 1, gap: SPACE.sm },
  link: { textDecorationLine: 'underline' },
}));
