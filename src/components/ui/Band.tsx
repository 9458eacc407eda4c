import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { SPACE } from '../../config/theme';
import { makeStyles } from './theme';

type Props = {
  children: ReactNode;
  padded?: boolean;
  /** Takes the screen's spare height. */
  fills?: boolean;
};

/** The navy band under the header. */
export function Band({ children, padded, fills }: Props): ReactElement {
  const styles = useStyles();
  return <View style={[styles.band, padded && styles.padded, fills && styles.filling]}>{children}</View>;
}

const useStyles = makeStyles((colors) => ({
  band: { backgroundColor: colors.brand, paddingBottom: SPACE.xs },
  padded: { gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingTop: SPACE.sm, paddingBottom: SPACE.lg },
  filling: { flexGrow: 1, justifyContent: 'center' },
}));
