import { useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { Swipeable } from 'react-native-gesture-handler';
import { SPACE } from '../../config/theme';
import { t } from '../../services/i18n';
import { Text } from './Text';
import { makeStyles } from './theme';

type Props = {
  /** The row slides back when this settles and the row is still there. */
  onDelete: () => Promise<unknown>;
  onPress: () => void;
  /** Draws the row, given the handler for a tap on it. */
  children: (onPress: () => void) => ReactElement;
};

/** The only use of `Swipeable`, which gesture-handler 3 replaces with one that needs Reanimated. */
export function SwipeToDelete({ onDelete, onPress, children }: Props): ReactElement {
  const styles = useStyles();
  // In a browser, the end of a mouse drag also counts as a press.
  const isSwiping = useRef(false);
  function press(): void {
    if (!isSwiping.current) onPress();
  }
  return (
    <Swipeable
      rightThreshold={96}
      childrenContainerStyle={styles.row}
      renderRightActions={() => (
        <View style={styles.behind} aria-hidden>
          <Text variant="strong" tone="onError">
            {t('common.delete')}
          </Text>
        </View>
      )}
      onSwipeableOpenStartDrag={() => (isSwiping.current = true)}
      onSwipeableClose={() => (isSwiping.current = false)}
      onSwipeableOpen={(_side, row) => onDelete().then(row.close)}
    >
      {children(press)}
    </Swipeable>
  );
}

const useStyles = makeStyles((colors) => ({
  row: { backgroundColor: colors.surface },
  behind: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingHorizontal: SPACE.xl,
    backgroundColor: colors.error,
  },
}));
