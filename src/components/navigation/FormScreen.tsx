import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { FormProvider, useFormState, type FieldValues } from 'react-hook-form';
import { t } from '../../services/i18n';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { SubmitButton } from '../ui/form/SubmitButton';
import type { SchemaForm } from '../ui/form/useSchemaForm';
import { StackScreen } from './frames';
import { useAppNavigation } from './routes';

/** Asks before typed text is lost. */
function LeaveGuard({ isDone }: { isDone: { readonly current: boolean } }): ReactElement | null {
  const navigation = useAppNavigation();
  const { isDirty } = useFormState();
  const [pending, setPending] = useState<NavigationAction | null>(null);
  usePreventRemove(isDirty, ({ data }) =>
    isDone.current ? navigation.dispatch(data.action) : setPending(data.action),
  );
  return (
    pending && (
      <ConfirmSheet
        title={t('common.discardTitle')}
        body={t('common.discardBody')}
        confirmLabel={t('common.discard')}
        cancelLabel={t('common.keepEditing')}
        isDestructive
        onConfirm={() => navigation.dispatch(pending)}
        onClose={() => setPending(null)}
      />
    )
  );
}

export type FormExit = { isDone: { readonly current: boolean }; leave: () => void };

/** `leave` closes the form's screen with no question, once its work is saved or deleted. */
export function useFormExit(close?: () => void): FormExit {
  const navigation = useAppNavigation();
  const isDone = useRef(false);
  function leave(): void {
    isDone.current = true;
    (close ?? navigation.goBack)();
  }
  return { isDone, leave };
}

type Props<Text extends FieldValues, Value> = {
  title: string;
  form: SchemaForm<Text, Value>;
  exit: FormExit;
  saveLabel?: string;
  /** The screen closes when this resolves. */
  onSave: (value: Value) => Promise<void>;
  /** Stays in view above the Save button. */
  summary?: ReactNode;
  children: ReactNode;
};

export function FormScreen<Text extends FieldValues, Value>(props: Props<Text, Value>): ReactElement {
  const { title, form, exit, saveLabel = t('common.save'), onSave, summary, children } = props;
  const footer = (
    <SubmitButton form={form} label={saveLabel} onSubmit={(value) => onSave(value).then(exit.leave)} />
  );
  return (
    <FormProvider {...form.methods}>
      <StackScreen title={title} summary={summary} footer={footer}>
        {children}
      </StackScreen>
      <LeaveGuard isDone={exit.isDone} />
    </FormProvider>
  );
}
