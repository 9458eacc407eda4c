import { useState, type ReactElement } from 'react';
import type { Reader } from '../../services/forms/fields';
import { ConfirmSheet, type ConfirmProps } from './ConfirmSheet';
import { Field } from './form/Field';
import { Input } from './form/Input';

type Props = Omit<ConfirmProps, 'onConfirm' | 'children'> & {
  label: string;
  initialText?: string;
  read: Reader<string>;
  onConfirm: (text: string) => unknown;
};

/** A confirmation that asks for one piece of text. */
export function PromptSheet({ label, initialText = '', read, onConfirm, ...sheet }: Props): ReactElement {
  const [text, setText] = useState(initialText);
  const [wasTried, setTried] = useState(false);
  const reading = read(text);
  const error = wasTried && 'error' in reading ? reading.error : undefined;
  return (
    <ConfirmSheet
      {...sheet}
      onConfirm={() => ('value' in reading ? onConfirm(reading.value) : setTried(true))}
    >
      <Field label={label} error={error}>
        <Input
          aria-label={label}
          value={text}
          onChangeText={setText}
          isInvalid={!!error}
          autoCorrect={false}
          selectTextOnFocus
        />
      </Field>
    </ConfirmSheet>
  );
}
