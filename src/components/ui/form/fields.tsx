import type { ComponentType, ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View, type TextInputProps } from 'react-native';
import { SPACE } from '../../../config/theme';
import { t } from '../../../services/i18n';
import { groupAsTyped } from '../../../services/typing';
import { CheckRow } from '../CheckRow';
import type { ChoiceProps, Option } from '../Chips';
import { IconButton } from '../IconButton';
import { DateInput } from './DateInput';
import { Field, type FieldProps } from './Field';
import { Input } from './Input';

// Controls bound by name to the react-hook-form FormProvider around them.

type Bound<T> = FieldProps & {
  name: string;
  /** Shown while the form's value is null. */
  assumed?: T;
};

type TextProps = Bound<string> &
  Pick<TextInputProps, 'inputMode' | 'placeholder' | 'style'> & {
    tidy?: (before: string, after: string) => string;
  };

export function TextField({ name, assumed, label, hint, inline, tidy, ...input }: TextProps): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ name });
  const text: string = value ?? assumed;
  return (
    <Field label={label} hint={hint} inline={inline} error={fieldState.error?.message}>
      <Input
        {...input}
        ref={ref}
        aria-label={label}
        value={text}
        isInvalid={fieldState.invalid}
        onChangeText={(typed) => onChange(tidy ? tidy(text, typed) : typed)}
      />
    </Field>
  );
}

export function MoneyField(props: Bound<string>): ReactElement {
  return (
    <TextField
      {...props}
      inputMode="numeric"
      placeholder="$0"
      tidy={groupAsTyped}
      style={props.inline && styles.right}
    />
  );
}

export function DateField({
  name,
  assumed,
  clearable,
  onChanged,
  ...frame
}: Bound<string> & { clearable?: boolean; onChanged?: () => void }): ReactElement {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ name });
  const day: string = value ?? assumed;
  function change(next: string): void {
    onChange(next);
    onChanged?.();
  }
  return (
    <Field {...frame} error={fieldState.error?.message}>
      <View style={styles.row}>
        <View style={styles.grow}>
          <DateInput label={frame.label} value={day} isInvalid={fieldState.invalid} onChange={change} />
        </View>
        {clearable && day ? (
          <IconButton icon="x" tone="muted" label={t('common.clearDate')} onPress={() => change('')} />
        ) : null}
      </View>
    </Field>
  );
}

type ChoiceFieldProps<T> = Bound<T> & { options: readonly Option<T>[]; as: ComponentType<ChoiceProps<T>> };

export function ChoiceField<T>({
  name,
  assumed,
  options,
  as: Control,
  ...frame
}: ChoiceFieldProps<T>): ReactElement {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ name });
  return (
    <Field {...frame} error={fieldState.error?.message}>
      <Control label={frame.label} options={options} value={value ?? assumed ?? null} onChange={onChange} />
    </Field>
  );
}

export function CheckField({ name, assumed, label, hint }: Bound<boolean>): ReactElement {
  const { value, onChange } = useController({ name }).field;
  return (
    <View style={styles.toEdges}>
      <CheckRow label={label} hint={hint || undefined} value={value ?? assumed} onChange={onChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  right: { textAlign: 'right' },
  row: { flexDirection: 'row', alignItems: 'center' },
  grow: { flex: 1 },
  toEdges: { marginHorizontal: -SPACE.lg, marginVertical: -SPACE.sm },
});
