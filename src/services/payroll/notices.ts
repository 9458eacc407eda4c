import { halfYearStart, yearSpan, type Day } from './dates';
import type { Job } from './model';
import type { Parameters, Provenance } from './parameters';
import { integralFloor, salaryOn } from './salary';

/** Something to know about a result. Notices are derived whenever it is shown, and never stored. */
export type Notice =
  | { id: 'missingYear'; year: number; takenFrom: number; years: string }
  | { id: 'typedYear'; year: number; years: string }
  | { id: 'chosenYear'; year: number }
  | { id: 'belowMinimum'; year: number; minWage: number; from: Day }
  | { id: 'belowIntegralFloor'; floor: number }
  | { id: 'stalePercentage' };

/** Says when a result rests on figures that are not the published ones of its own dates. */
export function figureNotices(figures: readonly Provenance[]): Notice[] {
  const notices: Notice[] = [];
  const listed = (group: Provenance[]): string => group.map(({ year }) => year).join(', ');

  const missing = figures.filter(({ year, takenFrom }) => year !== takenFrom);
  for (const takenFrom of new Set(missing.map((each) => each.takenFrom))) {
    const group = missing.filter((each) => each.takenFrom === takenFrom);
    notices.push({
      id: 'missingYear',
      year: Math.max(...group.map(({ year }) => year)),
      takenFrom,
      years: listed(group),
    });
  }
  const typed = figures.filter((each) => each.typed);
  if (typed[0]) notices.push({ id: 'typedYear', year: typed[0].year, years: listed(typed) });
  if (figures[0]?.chosen) notices.push({ id: 'chosenYear', year: figures[0].year });
  return notices;
}

/** Says when the salary on a day is under the legal floor. `parameters` are that day's. */
export function salaryNotices(job: Job, day: Day, parameters: Parameters): Notice[] {
  const { minWage, provenance } = parameters;
  const from = yearSpan(provenance.takenFrom).from;
  // A later year's minimum says nothing about this salary.
  if (from > day) return [];
  const salary = salaryOn(job, day);
  const floor = integralFloor(parameters);
  if (job.integral) return salary < floor ? [{ id: 'belowIntegralFloor', floor }] : [];
  return salary < minWage ? [{ id: 'belowMinimum', year: provenance.takenFrom, minWage, from }] : [];
}

export const percentageNotices = ({ withholdingPctDate }: Job, today: Day): Notice[] =>
  withholdingPctDate !== null && withholdingPctDate < halfYearStart(today) ? [{ id: 'stalePercentage' }] : [];
