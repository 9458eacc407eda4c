import * as v from 'valibot';
import { LIMITS } from '../../config/limits';
import { formatDecimal } from '../format';
import { strings, t } from '../i18n';
import type { Day } from '../payroll/dates';
import { HOUR_TYPES, isHours, type HourType, type Work } from '../payroll/model';
import type { EntryFields } from '../persistence/records';
import { parseDecimal } from '../typing';
import { day, field, optional, readForm, required, words, type Reader } from './fields';

export type EntryText = { date: string; type: HourType; hours: string; note: string };

export const hoursText = (hours: number): string => formatDecimal(hours, strings().locale);

export const entryText = (entry: EntryFields | undefined, date: Day): EntryText => ({
  date: entry?.date ?? date,
  type: entry?.type ?? 'daytimeOT',
  hours: hoursText(entry?.hours ?? 1),
  note: entry?.note ?? '',
});

/** The hours one step up or down, within the limits. */
export function stepHours(text: string, direction: 1 | -1): string {
  const { min, max, step } = LIMITS.hours;
  const steps = Math.round((parseDecimal(text) ?? 0) / step) + direction;
  return hoursText(Math.min(Math.max(steps * step, min), max));
}

const hours: Reader<number> = (text) => {
  const value = parseDecimal(text);
  return value !== null && isHours(value) ? { value } : { error: t('errors.hours', LIMITS.hours) };
};

const workSchema = v.object({
  date: field(required(day)),
  type: v.picklist(HOUR_TYPES),
  hours: field(required(hours)),
});

export const entrySchema: v.GenericSchema<EntryText, EntryFields> = v.object({
  ...workSchema.entries,
  note: field(optional(words(LIMITS.noteLength), null)),
});

/** What is typed so far, if it is enough to put a value on. */
export const readWork = (typed: Omit<EntryText, 'note'>): Work | null => readForm(workSchema, typed);
