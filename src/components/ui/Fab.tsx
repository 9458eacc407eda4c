import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SIZE, SPACE } from '../../config/theme';
import { Button } from './Button';
import { makeStyles } from './theme';

/** The button that floats over a list and adds to it. */
export function Fab({ label, onPress }: { label: string; onPress: () => void }): ReactElement {
  return (
    <View style={useStyles().fab}>
      <Button label={label} icon="plus" onPress={onPress} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  fab: {
    position: 'absolute',
    right: SPACE.lg,
    bottom: SPACE.lg,
    borderRadius: SIZE.radius,
    backgroundColor: colors.accent,
    boxShadow: `0 3px 8px ${colors.shadow}`,
  },
}));
