import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { localDay, localNoon, today } from '../../../services/clock';
import { formatDate } from '../../../services/format';
import { language, strings, t } from '../../../services/i18n';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { PickerBox } from './PickerBox';

/** `value` is a day, or '' for none. */
export type DateInputProps = {
  label: string;
  value: string;
  isInvalid: boolean;
  onChange: (day: string) => void;
};

/** Android's date dialog, or the iOS calendar in a sheet. */
export function DateInput({ label, value, isInvalid, onChange }: DateInputProps): ReactElement {
  const [draft, setDraft] = useState<Date | null>(null);

  function open(): void {
    const start = localNoon(value || today());
    if (Platform.OS !== 'android') return setDraft(start);
    DateTimePickerAndroid.open({
      value: start,
      mode: 'date',
      onValueChange: (_event, date) => onChange(localDay(date)),
    });
  }

  function accept(date: Date): void {
    setDraft(null);
    onChange(localDay(date));
  }

  const text = value ? formatDate(value, strings().locale) : t('common.chooseDate');
  return (
    <>
      <PickerBox
        label={label}
        text={text}
        icon="calendar"
        isEmpty={!value}
        isInvalid={isInvalid}
        onPress={open}
      />
      {draft && (
        <Sheet title={label} onClose={() => setDraft(null)}>
          <DateTimePicker
            testID="date-picker"
            value={draft}
            mode="date"
            display="inline"
            locale={language()}
            onValueChange={(_event, date) => setDraft(date)}
          />
          <Button label={t('common.done')} onPress={() => accept(draft)} />
        </Sheet>
      )}
    </>
  );
}
