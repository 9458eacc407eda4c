import * as v from 'valibot';
import { LIMITS } from '../../config/limits';
import { isDay, isMonth, type Month } from './dates';

export const CONTRACT_TYPES = ['indefinite', 'fixed', 'work_or_labour'] as const;
export const RISK_CLASSES = [1, 2, 3, 4, 5] as const;
export const REASONS = ['resignation', 'unjust', 'just_cause', 'expiry'] as const;
export const HOUR_TYPES = [
  'daytimeOT',
  'nightOT',
  'night',
  'sunday',
  'sundayDayOT',
  'sundayNightOT',
] as const;

export type Reason = (typeof REASONS)[number];
export type HourType = (typeof HOUR_TYPES)[number];

export const isHours = (hours: number): boolean =>
  hours >= LIMITS.hours.min && hours <= LIMITS.hours.max && hours % LIMITS.hours.step === 0;

export const DaySchema = v.custom<string>((text) => typeof text === 'string' && isDay(text));
export const MonthSchema = v.pipe(v.string(), v.check(isMonth));
const HoursSchema = v.custom<number>((hours) => typeof hours === 'number' && isHours(hours));
export const YearSchema = v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(LIMITS.lastYear));
export const PesosSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
export const PercentageSchema = v.pipe(v.number(), v.minValue(0), v.maxValue(100));
const SalarySchema = v.pipe(PesosSchema, v.minValue(1), v.maxValue(LIMITS.maxPesos));

export const JobSchema = v.strictObject({
  contractType: v.picklist(CONTRACT_TYPES),
  /** The latest salary. */
  baseSalary: SalarySchema,
  /** Earlier salaries; `until` is the last day at that amount. */
  previousSalaries: v.array(v.strictObject({ until: DaySchema, amount: SalarySchema })),
  integral: v.boolean(),
  startDate: DaySchema,
  /** The last day of the job, or the agreed end of the contract. */
  endDate: v.nullable(DaySchema),
  riskClass: v.picklist(RISK_CLASSES),
  withholdingPct: v.nullable(PercentageSchema),
  withholdingPctDate: v.nullable(DaySchema),
});
export type Job = v.InferOutput<typeof JobSchema>;

export const WorkSchema = v.strictObject({
  date: DaySchema,
  type: v.picklist(HOUR_TYPES),
  hours: HoursSchema,
});
/** Hours of one kind worked on one day. */
export type Work = v.InferOutput<typeof WorkSchema>;

/** A job's hours by month, so that no calculation reads months it does not need. */
export type Timesheet<T extends Work = Work> = Readonly<Record<Month, readonly T[]>>;

/** Monthly amounts that lower the taxable base. */
export const DeductionsSchema = v.strictObject({
  dependents: v.boolean(),
  housingInterest: PesosSchema,
  voluntaryPension: PesosSchema,
});
export type Deductions = v.InferOutput<typeof DeductionsSchema>;
export const NO_DEDUCTIONS: Deductions = { dependents: false, housingInterest: 0, voluntaryPension: 0 };

export const TerminationSchema = v.strictObject({
  /** The last day worked. */
  endDate: DaySchema,
  reason: v.picklist(REASONS),
  vacationDaysTaken: v.pipe(v.number(), v.minValue(0), v.maxValue(LIMITS.maxVacationDays)),
  agreedEndDate: v.nullable(DaySchema),
  averageOvertime: PesosSchema,
  averageNight: PesosSchema,
  /** The last year already paid; 0 is none. */
  cesantiasPaidThrough: YearSchema,
  interestPaidThrough: YearSchema,
  primaPaid: v.boolean(),
});
/** Everything the settlement asks about how a job ends. */
export type Termination = v.InferOutput<typeof TerminationSchema>;

/** The three amounts that the government sets each December. */
export const FIGURE_NAMES = ['minWage', 'transportAllowance', 'uvt'] as const;
export type FigureName = (typeof FIGURE_NAMES)[number];
export type YearFigures = { year: number } & Record<FigureName, number>;
