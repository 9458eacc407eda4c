import { monthOf, monthsOf, overlap, type Month, type Span } from './dates';
import type { Job, Timesheet, Work } from './model';
import { jobSpan } from './salary';

export function toTimesheet<T extends Work>(entries: readonly T[]): Timesheet<T> {
  const timesheet: Record<Month, T[]> = {};
  for (const entry of entries) (timesheet[monthOf(entry.date)] ??= []).push(entry);
  // Redux Toolkit walks into whatever is not frozen, which on a first save would be every entry.
  Object.values(timesheet).forEach(Object.freeze);
  return timesheet;
}

export const allEntries = <T extends Work>(timesheet: Timesheet<T> = {}): T[] =>
  Object.values(timesheet).flat();

export const entriesIn = <T extends Work>(timesheet: Timesheet<T>, span: Span): T[] =>
  monthsOf(span).flatMap((month) =>
    (timesheet[month] ?? []).filter(({ date }) => date >= span.from && date <= span.to),
  );

/** The entries of a span that count for pay: those dated inside the job. */
export function payableEntries(job: Job, timesheet: Timesheet, span: Span): Work[] {
  const inside = overlap(span, jobSpan(job));
  return inside ? entriesIn(timesheet, inside) : [];
}
