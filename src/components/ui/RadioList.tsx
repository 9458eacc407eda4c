import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../config/theme';
import type { ChoiceProps } from './Chips';
import { Row } from './Row';

/** Choices one under another. It reaches out of its parent's padding to the edges. */
export function RadioList<T>({ label, options, value, onChange }: ChoiceProps<T>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.list}>
      {options.map((option, index) => (
        <Row
          key={index}
          role="radio"
          aria-checked={option.value === value}
          icon={option.value === value ? 'check-circle' : 'circle'}
          iconTone={option.value === value ? 'primary' : 'outline'}
          strong={option.value === value}
          label={option.label}
          hint={option.hint}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ list: { marginHorizontal: -SPACE.lg } });
