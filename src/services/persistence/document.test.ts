import * as fc from 'fast-check';
import { readFileSync } from 'node:fs';
import {
  aProfile,
  anEntry,
  anyEntries,
  anyJob,
  dataWith,
  employment,
  mangled,
  NOW,
  problemOf,
  SEEDED,
  uuid,
} from '../../../test/support/builders';
import { LIMITS } from '../../config/limits';
import { describeStep, startI18n } from '../i18n';
import { addDays } from '../payroll/dates';
import { settle } from '../payroll/settlement';
import { allEntries } from '../payroll/timesheet';
import { Problem } from '../problem';
import { readDocument, writeDocument } from './document';
import { NO_DATA } from './records';

jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'es' }] }));

const fixture = (name) => readFileSync(`test/fixtures/format-1-${name}.json`, 'utf8');

// Every later version must open these two files as they are. Never regenerate them.
describe('format 1', () => {
  test('a stored document opens whole', () => {
    const { profiles, entries, withholdings, scenarios, settings } = readDocument(fixture('stored'));
    expect(
      profiles.map(({ label, baseSalary, previousSalaries }) => [label, baseSalary, previousSalaries.length]),
    ).toEqual([
      ['Seguridad Andina', 1_750_905, 2],
      ['Ingeniería Cóndor', 25_000_000, 0],
      ['Obra El Roble', 2_400_000, 1],
    ]);
    expect(allEntries(entries[profiles[0].id])).toHaveLength(6);
    expect(withholdings).toMatchObject([{ resultPct: 17.67, dependents: true, housingInterest: 2_000_000 }]);
    expect(scenarios.map(({ settlement }) => settlement.lines.total.amount)).toEqual([
      7_884_707, 2_594_715, 47_916_667, 5_988_058,
    ]);
    expect(settings.typedYears).toMatchObject([{ year: 2019, minWage: 800_000 }]);
  });

  test('the working of its scenarios, which uses every settlement formula, still reads', () => {
    startI18n();
    const steps = readDocument(fixture('stored')).scenarios.flatMap(({ settlement }) =>
      Object.values(settlement.lines).flatMap((line) => line.steps),
    );
    expect(new Set(steps.map(({ formula }) => formula)).size).toBe(26);
    expect(steps.map(describeStep).filter((text) => /{{|NaN|undefined|lines\./.test(text))).toEqual([]);
  });

  test('a backup opens whole', () => {
    const { profiles, entries, scenarios } = readDocument(fixture('backup'));
    expect(
      allEntries(entries[profiles[0].id]).map(({ date, type, hours, note }) => [date, type, hours, note]),
    ).toEqual([
      ['2026-11-05', 'daytimeOT', 1.5, 'cierre de caja'],
      ['2026-11-17', 'night', 8, null],
      ['2026-11-18', 'nightOT', 2, 'compañía, "norte"'],
      ['2026-12-06', 'sunday', 8, null],
      ['2026-12-06', 'sundayDayOT', 1, '=1+1'],
      ['2026-12-20', 'sundayNightOT', 0.5, null],
    ]);
    expect(scenarios).toMatchObject([{ name: 'Despido' }]);
  });
});

test('any data survives a round trip, and its size is counted in bytes', () => {
  expect(readDocument(writeDocument(NO_DATA).text)).toEqual(NO_DATA);
  fc.assert(
    fc.property(anyJob, anyEntries, fc.nat(2000), (job, entries, length) => {
      const settlement = settle(employment(job, entries), {
        endDate: addDays(job.startDate, length),
        reason: 'unjust',
        vacationDaysTaken: 7.5,
      });
      const data = {
        ...dataWith(job, entries),
        scenarios: [{ id: uuid(2), profileId: job.id, name: 'Año', createdAt: NOW, settlement }],
      };
      const { text, bytes } = writeDocument(data);
      expect(readDocument(text)).toEqual(data);
      expect(bytes).toBe(Buffer.byteLength(text));
    }),
    SEEDED,
  );
});

test('10,000 entries with notes of 60 characters fit what Android can read back', () => {
  const entries = Array.from({ length: 10_000 }, (_, i) =>
    anEntry(addDays('2017-01-01', i % 3650), 'sundayNightOT', 11.5, 'compañía, '.repeat(6)),
  );
  expect(writeDocument(dataWith(aProfile(), entries)).bytes).toBeLessThan(LIMITS.storedBytes);
});

test.each([
  ['a newer version', (document) => (document.version = 2), { code: 'newerData' }],
  ["another app's file", (document) => delete document.app, { code: 'notOurData' }],
  [
    'a day that does not exist',
    (document) => (document.profiles[0].startDate = '2026-02-30'),
    { code: 'damagedData', path: 'profiles.0.startDate' },
  ],
  [
    'an end before the start',
    (document) => (document.profiles[0].endDate = '2001-01-01'),
    { code: 'damagedData' },
  ],
  [
    'a field that a rewrite would drop',
    (document) => (document.profiles[0].bonus = 1),
    { code: 'damagedData' },
  ],
  [
    'impossible hours',
    (document) => (Object.values(document.entries)[0][0][3] = 80),
    { code: 'damagedData' },
  ],
  ['a missing job', (document) => (document.profiles = []), { code: 'orphanRecords' }],
  ['a repeated id', (document) => document.scenarios.push(document.scenarios[0]), { code: 'repeatedIds' }],
])('%s is refused', (_name, change, problem) => {
  const document = JSON.parse(fixture('backup'));
  change(document);
  expect(problemOf(() => readDocument(JSON.stringify(document)))).toMatchObject(problem);
});

test('a backup that an editor has indented reads the same', () => {
  const indented = JSON.stringify(JSON.parse(fixture('backup')), null, 2).replaceAll('\n', '\r\n');
  expect(readDocument(indented)).toEqual(readDocument(fixture('backup')));
});

test('mangled text is refused, or is data that writes and reads back', () => {
  fc.assert(
    fc.property(mangled(fixture('backup')), (text) => {
      let data;
      try {
        data = readDocument(text);
      } catch (error) {
        expect(error).toBeInstanceOf(Problem);
        return;
      }
      expect(readDocument(writeDocument(data).text)).toEqual(data);
    }),
    { ...SEEDED, numRuns: 2000 },
  );
});
