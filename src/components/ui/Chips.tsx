import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SIZE, SPACE } from '../../config/theme';
import { Text } from './Text';
import { makeStyles } from './theme';
import { Touchable } from './Touchable';

export type Option<T> = { value: T; label: string; hint?: string };
export type ChoiceProps<T> = {
  label: string;
  options: readonly Option<T>[];
  value: T | null;
  onChange: (value: T) => void;
};

/** A short list of choices side by side, wrapping as needed. */
export function Chips<T>({
  label,
  options,
  value,
  onChange,
  columns,
}: ChoiceProps<T> & { columns?: number }): ReactElement {
  const styles = useStyles();
  // Just too wide for one more column; the chips then grow to fill the row.
  const width = columns ? ({ flexBasis: `${100 / (columns + 1) + 1}%` } as const) : null;
  return (
    <View role="radiogroup" aria-label={label} style={styles.chips}>
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
            style={[styles.chip, width, isChosen && styles.chosen]}
          >
            <Text variant="label" tone={isChosen ? 'onPrimary' : 'text'} style={styles.label}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  chip: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: SIZE.radius,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  chosen: { backgroundColor: colors.primary, borderColor: colors.primary },
  label: { textAlign: 'center' },
}));
