import { useState, type ReactElement } from 'react';
import type { ChoiceProps } from '../Chips';
import { RadioList } from '../RadioList';
import { Sheet } from '../Sheet';
import { PickerBox } from './PickerBox';

/** Shows the chosen option, and the others in a sheet. */
export function Select<T>({ label, options, value, onChange }: ChoiceProps<T>): ReactElement {
  const [isOpen, setOpen] = useState(false);
  function choose(chosen: T): void {
    setOpen(false);
    onChange(chosen);
  }
  const text = options.find((option) => option.value === value)?.label ?? String(value);
  return (
    <>
      <PickerBox label={label} text={text} icon="chevron-down" onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          <RadioList label={label} options={options} value={value} onChange={choose} />
        </Sheet>
      )}
    </>
  );
}
