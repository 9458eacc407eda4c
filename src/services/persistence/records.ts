import * as v from 'valibot';
import { LAW } from '../../config/law';
import { LIMITS } from '../../config/limits';
import { lines, working } from '../../config/strings/es/working';
import {
  DaySchema,
  DeductionsSchema,
  JobSchema,
  MonthSchema,
  PercentageSchema,
  PesosSchema,
  TerminationSchema,
  WorkSchema,
  YearSchema,
  type Timesheet,
} from '../payroll/model';
import { YearFiguresSchema } from '../payroll/parameterYear';

const matching = (shape: RegExp): v.GenericSchema<string> =>
  v.custom<string>((text) => typeof text === 'string' && shape.test(text));
const keyOf = <T extends object>(names: T): v.GenericSchema<keyof T> =>
  v.picklist(Object.keys(names)) as never;

export const IdSchema = matching(/^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$/i);
const TimestampSchema = matching(/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(?:\.\d+)?Z$/);
const NameSchema = v.pipe(v.string(), v.nonEmpty(), v.maxLength(LIMITS.labelLength));
const owned = { id: IdSchema, profileId: IdSchema, createdAt: TimestampSchema };

export const ProfileSchema = v.pipe(
  v.strictObject({
    id: IdSchema,
    label: NameSchema,
    ...JobSchema.entries,
    createdAt: TimestampSchema,
    updatedAt: TimestampSchema,
  }),
  v.check(({ startDate, endDate, previousSalaries }) => {
    const untils = previousSalaries.map(({ until }) => until);
    const inOrder = [...untils, endDate ?? startDate].every((day) => day >= startDate);
    return inOrder && new Set(untils).size === untils.length;
  }),
);
export type Profile = v.InferOutput<typeof ProfileSchema>;

/** An entry's job is the one whose timesheet holds it. */
export const EntrySchema = v.strictObject({
  id: IdSchema,
  ...WorkSchema.entries,
  note: v.custom<string | null>(
    (note) => note === null || (typeof note === 'string' && note.length <= LIMITS.noteLength),
  ),
  createdAt: TimestampSchema,
});
export type Entry = v.InferOutput<typeof EntrySchema>;
export type EntryFields = Omit<Entry, 'id' | 'createdAt'>;

export const WithholdingCalcSchema = v.strictObject({
  ...owned,
  months: v.pipe(
    v.array(
      v.strictObject({
        month: MonthSchema,
        taxable: PesosSchema,
        /** The user replaced the pre-filled amount. */
        typed: v.boolean(),
      }),
    ),
    v.length(LAW.procedure2.months),
  ),
  otherPayments: PesosSchema,
  otherPaymentsTyped: v.boolean(),
  ...DeductionsSchema.entries,
  resultPct: PercentageSchema,
});
export type WithholdingCalc = v.InferOutput<typeof WithholdingCalcSchema>;

const LineSchema = v.strictObject({
  id: keyOf(lines),
  amount: PesosSchema,
  citation: v.string(),
  steps: v.array(
    v.strictObject({
      formula: keyOf(working),
      values: v.record(v.string(), v.union([v.number(), v.string()])),
    }),
  ),
});

/** A scenario keeps the result as it was worked out, and is never recomputed. */
export const ScenarioSchema = v.strictObject({
  ...owned,
  name: NameSchema,
  settlement: v.strictObject({
    termination: TerminationSchema,
    startDate: DaySchema,
    days: PesosSchema,
    yearsInFund: v.nullable(v.strictObject({ first: YearSchema, last: YearSchema })),
    lines: v.strictObject({
      cesantias: LineSchema,
      cesantiasDue: LineSchema,
      interest: LineSchema,
      prima: LineSchema,
      vacation: LineSchema,
      compensation: LineSchema,
      total: LineSchema,
    }),
    figures: v.array(
      v.strictObject({ year: YearSchema, takenFrom: YearSchema, typed: v.boolean(), chosen: v.boolean() }),
    ),
  }),
});
export type Scenario = v.InferOutput<typeof ScenarioSchema>;

export const SettingsSchema = v.strictObject({
  activeProfileId: v.nullable(IdSchema),
  /** Null is Automatic. */
  parameterYear: v.nullable(YearFiguresSchema.entries.year),
  typedYears: v.array(YearFiguresSchema),
});
export type Settings = v.InferOutput<typeof SettingsSchema>;

/** Everything the user has entered. */
export type UserData = {
  profiles: Profile[];
  /** By profile id. */
  entries: Record<string, Timesheet<Entry>>;
  withholdings: WithholdingCalc[];
  scenarios: Scenario[];
  settings: Settings;
};

export const NO_DATA: UserData = {
  profiles: [],
  entries: {},
  withholdings: [],
  scenarios: [],
  settings: { activeProfileId: null, parameterYear: null, typedYears: [] },
};
