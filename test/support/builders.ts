import * as fc from 'fast-check';
import { BUNDLED } from '../../src/services/content/content';
import { addDays } from '../../src/services/payroll/dates';
import { CONTRACT_TYPES, HOUR_TYPES } from '../../src/services/payroll/model';
import { createCalendar } from '../../src/services/payroll/parameters';
import { toTimesheet } from '../../src/services/payroll/timesheet';
import { NO_DATA } from '../../src/services/persistence/records';

/** The minimum wage of 2026. */
export const M = 1_750_905;
export const NOW = '2027-01-05T15:00:00.000Z';
export const calendar = createCalendar(BUNDLED.parameterYears);

/** The same inputs on every run. */
export const SEEDED = { seed: 20270105, numRuns: 300 };

export const uuid = (number) => `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;

export const aProfile = (fields = {}) => ({
  id: uuid(1),
  label: 'La Espiga',
  contractType: 'indefinite',
  baseSalary: M,
  previousSalaries: [],
  integral: false,
  startDate: '2020-01-01',
  endDate: null,
  riskClass: 1,
  withholdingPct: null,
  withholdingPctDate: null,
  createdAt: NOW,
  updatedAt: NOW,
  ...fields,
});

let entryCount = 100;
export const anEntry = (date, type = 'daytimeOT', hours = 2, note = null) => ({
  id: uuid(entryCount++),
  date,
  type,
  hours,
  note,
  createdAt: NOW,
});

export const employment = (fields = {}, entries = []) => ({
  job: aProfile(fields),
  timesheet: toTimesheet(entries),
  calendar,
});

export const dataWith = (profile = aProfile(), entries = []) => ({
  ...NO_DATA,
  profiles: [profile],
  entries: entries.length ? { [profile.id]: toTimesheet(entries) } : {},
});

export const amounts = (lines) =>
  Object.fromEntries(Object.entries(lines).map(([id, line]) => [id, line.amount]));

export const anyDay = fc.integer({ min: 0, max: 3900 }).map((days) => addDays('2018-01-01', days));

export const anyJob = fc
  .record({
    contractType: fc.constantFrom(...CONTRACT_TYPES),
    baseSalary: fc.oneof(
      fc.integer({ min: 400_000, max: 8_000_000 }),
      fc.integer({ min: 400_000, max: 1e9 }),
    ),
    integral: fc.boolean(),
    riskClass: fc.integer({ min: 1, max: 5 }),
    days: fc.uniqueArray(anyDay, { minLength: 2, maxLength: 5 }).map((days) => days.sort()),
    earlier: fc.integer({ min: 400_000, max: 30_000_000 }),
    hasEnd: fc.boolean(),
    withholdingPct: fc.option(fc.integer({ min: 0, max: 3900 }).map((hundredths) => hundredths / 100)),
  })
  .map(({ days: [startDate, ...rest], earlier, hasEnd, ...fields }) =>
    aProfile({
      ...fields,
      startDate,
      endDate: hasEnd ? rest.at(-1) : null,
      previousSalaries: rest.slice(0, -1).map((until, index) => ({ until, amount: earlier + index * 1001 })),
      withholdingPctDate: fields.withholdingPct === null ? null : startDate,
    }),
  );

const awkwardText = fc.string({ unit: fc.constantFrom(...'=+-@\'",;\t\n|\\ 05añ😀'), maxLength: 12 });
const anyNote = fc
  .oneof(awkwardText, fc.string({ unit: 'grapheme', maxLength: 20 }))
  .map((note) => note.trim() || null);

export const anyEntries = fc
  .array(fc.tuple(anyDay, fc.constantFrom(...HOUR_TYPES), fc.integer({ min: 1, max: 24 }), anyNote), {
    maxLength: 60,
    size: 'max',
  })
  .map((rows) => rows.map(([date, type, halves, note]) => anEntry(date, type, halves / 2, note)));

/** The text with a stretch cut out, overwritten, or cut short. */
export const mangled = (text) =>
  fc
    .tuple(
      fc.nat(text.length),
      fc.oneof(fc.nat(6), fc.constant(text.length)),
      fc.oneof(awkwardText, fc.string({ unit: 'binary', maxLength: 3 })),
    )
    .map(([at, cut, junk]) => text.slice(0, at) + junk + text.slice(at + cut));

/** The Problem that the work throws. */
export function problemOf(work) {
  try {
    work();
  } catch (error) {
    return { code: error.code, ...error.details };
  }
  return null;
}
