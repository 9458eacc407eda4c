import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { SIZE } from '../../config/theme';
import { makeStyles } from './theme';

type Props = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

/** Anything that can be tapped: large enough for a thumb, and darker while pressed. */
export function Touchable({ style, ...props }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const useStyles = makeStyles((colors) => ({
  target: { minHeight: SIZE.touch, minWidth: SIZE.touch },
  pressed: { backgroundColor: colors.pressed },
}));
