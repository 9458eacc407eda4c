import type { ReactElement } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { t } from '../../../services/i18n';
import { Button } from '../Button';
import { ErrorText } from '../ErrorText';
import { useTask } from '../useTask';

type Props<Text extends FieldValues, Value> = {
  form: UseFormReturn<Text, unknown, Value>;
  label: string;
  onSubmit: (value: Value) => unknown;
};

/** Validates and submits. A failure shows above the button, and the form keeps its input. */
export function SubmitButton<Text extends FieldValues, Value>({
  form,
  label,
  onSubmit,
}: Props<Text, Value>): ReactElement {
  const task = useTask();
  const { errors, isSubmitted } = useFormState({ control: form.control });
  const submit = form.handleSubmit((value) => {
    Keyboard.dismiss();
    return onSubmit(value);
  });
  return (
    <>
      <ErrorText>{isSubmitted && Object.keys(errors).length > 0 ? t('errors.form') : task.error}</ErrorText>
      <Button label={label} onPress={() => task.run(submit)} />
    </>
  );
}
