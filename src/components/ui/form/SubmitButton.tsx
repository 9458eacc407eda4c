import type { ReactElement } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { readForm } from '../../../services/forms/fields';
import { t } from '../../../services/i18n';
import { Button } from '../Button';
import { ErrorText } from '../ErrorText';
import { useTask } from '../useTask';
import type { SchemaForm } from './useSchemaForm';

type Props<Text extends FieldValues, Value> = {
  form: SchemaForm<Text, Value>;
  label: string;
  onSubmit: (value: Value) => unknown;
};

/** Validates and submits. A failure shows above the button, and the form keeps its input. */
export function SubmitButton<Text extends FieldValues, Value>({
  form,
  label,
  onSubmit,
}: Props<Text, Value>): ReactElement {
  const { methods, schema } = form;
  const task = useTask();
  const { errors, isSubmitted } = useFormState({ control: methods.control });
  const showsErrors = Object.keys(errors).length > 0;

  function accept(value: Value): unknown {
    Keyboard.dismiss();
    return onSubmit(value);
  }

  function submit(): unknown {
    const value = readForm(schema, methods.getValues());
    // handleSubmit redraws every field, which is needed only to show errors or to clear them.
    return value === null || showsErrors ? methods.handleSubmit(accept)() : accept(value);
  }

  return (
    <>
      <ErrorText>{isSubmitted && showsErrors ? t('errors.form') : task.error}</ErrorText>
      <Button label={label} onPress={() => task.run(submit)} />
    </>
  );
}
