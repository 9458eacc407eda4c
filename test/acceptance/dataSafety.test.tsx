import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import { LIMITS } from '../../src/config/limits';
import { writeDocument } from '../../src/services/persistence/document';
import { saveEntry } from '../../src/services/store/operations';
import { createStore, loadApp } from '../../src/services/store/store';
import {
  calculateSettlement,
  clearAll,
  failNextWrite,
  heroOf,
  launch,
  logHours,
  offerFile,
  press,
  pressIcon,
  settle,
  sharedText,
  storedData,
  storedText,
  swipe,
  tab,
  type,
} from '../support/app';
import { aProfile, anEntry, dataWith, uuid } from '../support/builders';

const BACKUP = readFileSync('test/fixtures/format-1-backup.json', 'utf8');
const DATA = dataWith(aProfile(), [anEntry('2027-01-04')]);
const TEXT = writeDocument(DATA).text;

/** Each goes up to the last tap, and returns that tap. */
const CHANGES = {
  async 'editing a job'() {
    await pressIcon('Edit job');
    await type({ Employer: 'Otra' });
    return () => press('Save');
  },
  async 'deleting a job and all that is its'() {
    await pressIcon('Edit job');
    await press('Delete job');
    return () => press('Delete');
  },
  async 'saving an entry'() {
    await tab('Overtime');
    await press('Log hours');
    return () => press('Save');
  },
  async 'deleting an entry'() {
    await tab('Overtime');
    return () => swipe(200);
  },
  async 'saving a percentage'() {
    await press('Work out my withholding');
    return () => press('Save percentage to profile');
  },
  async 'saving a scenario'() {
    await calculateSettlement('Resignation', '0');
    await press('Save scenario');
    return () => press('Save');
  },
  async 'importing a backup'() {
    await pressIcon('Settings');
    return () => offerFile(BACKUP) && press('Import backup');
  },
  async 'importing a CSV'() {
    await pressIcon('Settings');
    offerFile('date,type,hours\n2026-11-05,night,8\n2026-12-05,night,8');
    await press('Import hours (CSV)');
    return () => press('Import');
  },
  async 'clearing everything'() {
    await pressIcon('Settings');
    await press('Clear all data');
    await type({ 'Type DELETE': 'borrar' });
    return () => press('Clear everything');
  },
};

test.each(Object.keys(CHANGES))(
  'a failed write while %s is shown, loses nothing, and can be tried again in one write',
  async (name) => {
    await launch(DATA);
    const finish = await CHANGES[name]();
    failNextWrite();
    await finish();
    expect(screen.getByText(/Could not save/)).toBeOnTheScreen();
    expect(screen.queryByText(/^Saved$/)).toBeNull();
    expect(await storedText()).toBe(TEXT);

    await finish();
    expect(AsyncStorage.setItem).toHaveBeenCalledTimes(2);
    expect(await storedText()).not.toBe(TEXT);
  },
);

test('a form keeps its input after a failed write', async () => {
  await launch(DATA);
  await tab('Overtime');
  failNextWrite();
  await logHours('7,5');
  expect(screen.getByLabelText('Hours')).toHaveDisplayValue('7,5');
});

test('a double tap on Save saves once', async () => {
  await launch(DATA);
  await tab('Overtime');
  await press('Log hours');
  for (let i = 0; i < 2; i++) fireEvent.press(screen.getByText('Save'));
  await settle();
  expect((await storedData()).entries[uuid(1)]['2027-01']).toHaveLength(2);
});

test('writes wait for a good load, go in order, and survive a failed one among them', async () => {
  const store = createStore();
  const save = (hours) =>
    store.dispatch(saveEntry(uuid(1), { date: '2026-05-01', type: 'night', hours, note: null }));
  await AsyncStorage.setItem('sueldo-al-peso/document', TEXT);
  await expect(save(9)).rejects.toMatchObject({ code: 'readFailed' });
  await store.dispatch(loadApp());
  failNextWrite();
  await Promise.allSettled([1, 2, 3].map(save));
  expect((await storedData()).entries[uuid(1)]['2026-05'].map(({ hours }) => hours)).toEqual([2, 3]);
});

test('a save that Android could not read back is refused, counting bytes and not characters', async () => {
  const full = (count) =>
    dataWith(
      aProfile(),
      Array.from({ length: count }, () => anEntry('2026-05-01', 'night', 8, 'ñ'.repeat(200))),
    );
  const rowBytes = writeDocument(full(2)).bytes - writeDocument(full(1)).bytes;
  await launch(full(1 + Math.floor((LIMITS.storedBytes - writeDocument(full(1)).bytes) / rowBytes)));
  await tab('Overtime');
  await press('Log hours');
  await type({ 'Note (optional)': '€'.repeat(200) });
  await press('Save');
  expect(screen.getByText(/reached its data limit/)).toBeOnTheScreen();
  expect(AsyncStorage.setItem).not.toHaveBeenCalled();
});

test('clearing needs its word', async () => {
  await launch(DATA);
  await pressIcon('Settings');
  await clearAll('yes');
  expect(screen.getByText('Type DELETE to confirm.')).toBeOnTheScreen();
  expect(await storedText()).toBe(TEXT);
});

describe('stored data that cannot be read', () => {
  test.each([
    ['truncated', TEXT.slice(0, -20), /incomplete/],
    ['blank', '\0\0\0', /incomplete/],
    ['corrupt', TEXT.replace('1750905', '"mucho"'), /profiles\.0\.baseSalary/],
    ['newer', TEXT.replace('"version":1', '"version":2'), /newer version/],
  ])('%s data is reported, left untouched and exported as it is', async (_name, text, message) => {
    await launch(text);
    expect(screen.getByText(message)).toBeOnTheScreen();
    await press('Try again');
    await press('Export the data as it is');
    await settle(5000);
    expect(sharedText()).toBe(text);
    expect(AsyncStorage.setItem).not.toHaveBeenCalled();
  });

  test('a read that fails once works on a retry', async () => {
    AsyncStorage.getItem.mockResolvedValueOnce(null).mockRejectedValueOnce(new Error('busy'));
    await launch(DATA);
    expect(screen.queryByText('Add your job')).toBeNull();
    await press('Try again');
    expect(heroOf('net')).toBe('$1.879.104');
  });

  test('only a good backup replaces it, and only after a confirmation', async () => {
    await launch('{');
    offerFile(BACKUP.slice(0, 500));
    await press('Replace it from a backup');
    offerFile(BACKUP);
    await press('Replace it from a backup');
    expect(await storedText()).toBe('{');
    await press('Replace');
    expect(screen.getByText('Seguridad Andina')).toBeOnTheScreen();
  });
});
