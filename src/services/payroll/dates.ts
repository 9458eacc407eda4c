import { LIMITS } from '../../config/limits';

/** A calendar day as `YYYY-MM-DD`. Days compare as strings and never depend on a time zone. */
export type Day = string;
/** A calendar month as `YYYY-MM`. */
export type Month = string;
/** The days from `from` to `to`, both included. */
export type Span = { from: Day; to: Day };

/** Payroll counts every month as 30 days. */
export const MONTH_DAYS = 30;
export const YEAR_DAYS = 360;
export const YEAR_MONTHS = 12;
const DAY_MS = 86_400_000;

const pad = (value: number): string => String(value).padStart(2, '0');

export const yearOf = (date: Day | Month): number => Number(date.slice(0, 4));
export const monthNumberOf = (date: Day | Month): number => Number(date.slice(5, 7));
export const dayNumberOf = (day: Day): number => Number(day.slice(8, 10));
export const monthOf = (day: Day): Month => day.slice(0, 7);
const toMonth = (year: number, month: number): Month => `${year}-${pad(month)}`;
export const toDay = (year: number, month: number, day: number): Day => `${toMonth(year, month)}-${pad(day)}`;

export const earlier = (a: Day, b: Day): Day => (a < b ? a : b);
export const later = (a: Day, b: Day): Day => (a > b ? a : b);
export const compareDates = (a: string, b: string): number => (a < b ? -1 : a > b ? 1 : 0);

const lengthOfMonth = (date: Day | Month): number =>
  new Date(Date.UTC(yearOf(date), monthNumberOf(date), 0)).getUTCDate();

const DAY_SHAPE = /^\d{4}-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01])$/;

/** Whether the text is a day that exists, in the years that the app accepts. */
export function isDay(text: string): boolean {
  if (!DAY_SHAPE.test(text)) return false;
  const year = yearOf(text);
  const day = dayNumberOf(text);
  return year >= LIMITS.firstYear && year <= LIMITS.lastYear && (day <= 28 || day <= lengthOfMonth(text));
}

export const isMonth = (text: string): boolean => isDay(`${text}-01`);

export const monthSpan = (month: Month): Span => ({
  from: `${month}-01`,
  to: `${month}-${lengthOfMonth(month)}`,
});

export const yearSpan = (year: number): Span => ({ from: `${year}-01-01`, to: `${year}-12-31` });

export function overlap(a: Span, b: Span): Span | null {
  const shared = { from: later(a.from, b.from), to: earlier(a.to, b.to) };
  return shared.from <= shared.to ? shared : null;
}

export function addMonths(month: Month, count: number): Month {
  const index = yearOf(month) * YEAR_MONTHS + monthNumberOf(month) - 1 + count;
  return toMonth(Math.floor(index / YEAR_MONTHS), (index % YEAR_MONTHS) + 1);
}

export function monthsOf({ from, to }: Span): Month[] {
  const months: Month[] = [];
  for (let month = monthOf(from); month <= monthOf(to); month = addMonths(month, 1)) months.push(month);
  return months;
}

export function yearsOf({ from, to }: Span): number[] {
  return Array.from({ length: yearOf(to) - yearOf(from) + 1 }, (_, index) => yearOf(from) + index);
}

const utcTime = (day: Day): number => Date.UTC(yearOf(day), monthNumberOf(day) - 1, dayNumberOf(day));

export const addDays = (day: Day, count: number): Day =>
  new Date(utcTime(day) + count * DAY_MS).toISOString().slice(0, 10);

/** Days since Monday 29 December 1969. */
const daysSinceAMonday = (day: Day): number => utcTime(day) / DAY_MS + 3;

/** A number shared by the days of one Monday-to-Sunday week. */
export const weekOf = (day: Day): number => Math.floor(daysSinceAMonday(day) / 7);

/** 0 for Monday to 6 for Sunday. */
export const weekdayOf = (day: Day): number => daysSinceAMonday(day) - weekOf(day) * 7;

export const halfYearStart = (day: Day): Day => toDay(yearOf(day), monthNumberOf(day) <= 6 ? 1 : 7, 1);

/** The same month and day in another year. 29 February becomes the 28th. */
export const inYear = (day: Day, year: number): Day => `${year}${day.slice(4).replace('-02-29', '-02-28')}`;

/** Days on the 360-day basis, both ends included; 0 when `to` is before `from`. */
export function days360(from: Day, to: Day): number {
  if (to < from) return 0;
  const first = Math.min(dayNumberOf(from), MONTH_DAYS);
  const last = dayNumberOf(to) === lengthOfMonth(to) ? MONTH_DAYS : dayNumberOf(to);
  const months = (yearOf(to) - yearOf(from)) * YEAR_MONTHS + monthNumberOf(to) - monthNumberOf(from);
  return months * MONTH_DAYS + last - first + 1;
}

export const daysOf = ({ from, to }: Span): number => days360(from, to);
