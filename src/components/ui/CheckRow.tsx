import type { ReactElement } from 'react';
import { Row } from './Row';

export type CheckProps = { label: string; hint?: string; value: boolean; onChange: (value: boolean) => void };

export function CheckRow({ label, hint, value, onChange }: CheckProps): ReactElement {
  return (
    <Row
      role="checkbox"
      aria-checked={value}
      icon={value ? 'check-square' : 'square'}
      iconTone={value ? 'primary' : 'outline'}
      label={label}
      hint={hint}
      onPress={() => onChange(!value)}
    />
  );
}
