import * as v from 'valibot';
import { APP } from '../../config/app';
import { sum } from '../payroll/money';
import { toTimesheet } from '../payroll/timesheet';
import { Problem } from '../problem';
import { sized, type Sized } from '../text';
import {
  EntrySchema,
  IdSchema,
  ProfileSchema,
  ScenarioSchema,
  SettingsSchema,
  WithholdingCalcSchema,
  type Entry,
  type UserData,
} from './records';

// The stored document and the backup file are this one format, described in docs/formats.md.

/** `MIGRATIONS[i]` turns a document of version i + 1 into one of version i + 2. */
const MIGRATIONS: ((document: object) => object)[] = [];
const VERSION = MIGRATIONS.length + 1;

const EnvelopeSchema = v.looseObject({
  app: v.literal(APP.slug),
  version: v.pipe(v.number(), v.integer(), v.minValue(1)),
});

/** Entries are rows, not objects: that halves their size, and Android reads back only about 2 MB. */
const { id, date, type, hours, note, createdAt } = EntrySchema.entries;
const RowSchema = v.strictTuple([id, date, type, hours, note, createdAt]);
type Row = v.InferOutput<typeof RowSchema>;

const toRow = (entry: Entry): Row => [
  entry.id,
  entry.date,
  entry.type,
  entry.hours,
  entry.note,
  entry.createdAt,
];
const toEntry = (row: Row): Entry => ({
  id: row[0],
  date: row[1],
  type: row[2],
  hours: row[3],
  note: row[4],
  createdAt: row[5],
});

const DocumentSchema = v.strictObject({
  ...EnvelopeSchema.entries,
  profiles: v.array(ProfileSchema),
  withholdings: v.array(WithholdingCalcSchema),
  scenarios: v.array(ScenarioSchema),
  settings: SettingsSchema,
  entries: v.record(IdSchema, v.array(RowSchema)),
});
type Document = v.InferOutput<typeof DocumentSchema>;

/** Each month's rows as JSON without the brackets. A save changes one month, and writes only that one afresh. */
const writtenMonths = new WeakMap<readonly Entry[], Sized>();

function writeMonth(entries: readonly Entry[]): Sized {
  const written = writtenMonths.get(entries) ?? sized(JSON.stringify(entries.map(toRow)).slice(1, -1));
  writtenMonths.set(entries, written);
  return written;
}

/** The parts with commas between them, inside ASCII brackets. */
function enclose(opening: string, parts: Sized[], closing: string): Sized {
  const text = `${opening}${parts.map((part) => part.text).join(',')}${closing}`;
  return { text, bytes: text.length + sum(parts.map((part) => part.bytes - part.text.length)) };
}

export function writeDocument({ entries, ...records }: UserData): Sized {
  const head = JSON.stringify({ app: APP.slug, version: VERSION, ...records } satisfies Omit<
    Document,
    'entries'
  >);
  const jobs = Object.entries(entries).map(([profileId, timesheet]) =>
    enclose(`"${profileId}":[`, Object.values(timesheet).map(writeMonth), ']'),
  );
  return enclose('{', [sized(head.slice(1, -1)), enclose('"entries":{', jobs, '}')], '}');
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new Problem('notJson');
  }
}

/** Every id is used once, and every record belongs to a job that is there. */
function checkReferences({ profiles, withholdings, scenarios, entries }: Document): void {
  const owners = [...withholdings, ...scenarios]
    .map(({ profileId }) => profileId)
    .concat(Object.keys(entries));
  if (!owners.every((owner) => profiles.some((profile) => profile.id === owner)))
    throw new Problem('orphanRecords');
  const ids = [...profiles, ...withholdings, ...scenarios]
    .map((record) => record.id)
    .concat(...Object.values(entries).map((rows) => rows.map((row) => row[0])));
  if (new Set(ids).size !== ids.length) throw new Problem('repeatedIds');
}

/** Parses, migrates and validates. Throws a Problem unless the whole text is good. */
export function readDocument(text: string): UserData {
  const envelope = v.safeParse(EnvelopeSchema, parseJson(text));
  if (!envelope.success) throw new Problem('notOurData');
  const { version } = envelope.output;
  if (version > VERSION) throw new Problem('newerData');

  const migrated = MIGRATIONS.slice(version - 1).reduce<object>(
    (older, migrate) => migrate(older),
    envelope.output,
  );
  const parsed = v.safeParse(DocumentSchema, migrated, { abortEarly: true });
  if (!parsed.success) throw new Problem('damagedData', { path: v.getDotPath(parsed.issues[0]) ?? '' });
  checkReferences(parsed.output);

  const { profiles, withholdings, scenarios, settings, entries } = parsed.output;
  const timesheets = Object.fromEntries(
    Object.entries(entries).map(([profileId, rows]) => [profileId, toTimesheet(rows.map(toEntry))]),
  );
  return { profiles, entries: timesheets, withholdings, scenarios, settings };
}
