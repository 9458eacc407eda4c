import { screen } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import {
  addJob,
  amountOf,
  launch,
  pickDate,
  press,
  pressIcon,
  relaunch,
  storedData,
  storedText,
  type,
} from '../support/app';
import { aProfile, dataWith, M } from '../support/builders';
import { phone } from '../support/phone';

const storedJob = async () => (await storedData()).profiles[0];

test('the app is in Spanish on a phone in any language but English', async () => {
  phone.language = 'fr';
  await launch();
  expect(screen.getByText('Agrega tu empleo')).toBeOnTheScreen();
});

test('every error shows at once, and nothing is saved', async () => {
  await launch();
  await press('Add your job');
  await type({ 'Monthly base salary': '1.000.000.001', 'Withholding percentage (optional)': '52' });
  await pickDate('Start date', '2026-05-01');
  await pickDate('End date', '2026-04-30');
  await press('Save');
  for (const message of [
    'This is required.',
    'The most allowed is $1.000.000.000.',
    'It cannot be before the start date.',
    /from 0 to 39/,
  ]) {
    expect(screen.getByText(message)).toBeOnTheScreen();
  }
  expect(await storedText()).toBeNull();
});

test('an integral salary under the floor is refused, and the floor is that of a past end date', async () => {
  await launch();
  await addJob('20.000.000', '2020-01-01', () => press('Integral salary'));
  expect(screen.getByText('An integral salary must be at least $22.761.765.')).toBeOnTheScreen();
  await pickDate('End date', '2025-06-30');
  await press('Save');
  expect(await storedJob()).toMatchObject({ integral: true, baseSalary: 20_000_000 });
});

test('a stored job that has fallen under the integral floor warns and can still be edited', async () => {
  await launch(dataWith(aProfile({ baseSalary: 20_000_000, integral: true })));
  await press('Update the salary');
  await type({ Employer: 'Otra' });
  await press('Save');
  expect((await storedJob()).label).toBe('Otra');
});

test('a changed salary must be called a raise or a correction, and a raise keeps the past', async () => {
  await launch(dataWith(aProfile({ baseSalary: 2_000_000 })));
  await pressIcon('Edit job');
  await type({ 'Monthly base salary': '2.200.000' });
  await press('Save');
  expect(screen.getByText('Choose one.')).toBeOnTheScreen();
  await press('A raise');
  await pickDate('New salary from', '2027-01-01');
  await press('Save');
  expect(amountOf('salary')).toBe('$2.200.000');
  await pressIcon('Previous month');
  expect(amountOf('salary')).toBe('$2.000.000');

  await pressIcon('Edit job');
  await type({ 'Monthly base salary': '2.250.000', 'Earlier salary 1': '2.050.000' });
  await press('A correction');
  await press('Save');
  expect(await storedJob()).toMatchObject({
    baseSalary: 2_250_000,
    previousSalaries: [{ until: '2026-12-31', amount: 2_050_000 }],
  });

  await pressIcon('Edit job');
  await pressIcon('Remove earlier salary 1');
  await press('Save');
  expect((await storedJob()).previousSalaries).toEqual([]);
});

test('a salary under the minimum is saved with a warning, and raised in one tap', async () => {
  await launch();
  await addJob('1.423.500');
  await press('It was raised from 1 January 2026');
  expect(await storedJob()).toMatchObject({
    baseSalary: M,
    previousSalaries: [{ until: '2025-12-31', amount: 1_423_500 }],
  });
  expect(screen.queryByText(/Part time/)).toBeNull();
});

test('a percentage is dated today only when it is typed, and an old one suggests recalculating', async () => {
  await launch(dataWith(aProfile({ withholdingPct: 5.25, withholdingPctDate: '2026-08-01' })));
  await pressIcon('Edit job');
  await press('Save');
  expect(screen.getByText('Recalculate it')).toBeOnTheScreen();
  await pressIcon('Edit job');
  await type({ 'Withholding percentage (optional)': '1,5 %' });
  await press('Save');
  expect(await storedJob()).toMatchObject({ withholdingPct: 1.5, withholdingPctDate: '2027-01-05' });
});

test('leaving a form with typed text asks first', async () => {
  await launch();
  await press('Add your job');
  await type({ Employer: 'La Espiga' });
  await pressIcon('Back');
  await press('Stay here');
  expect(screen.getByLabelText('Employer')).toHaveDisplayValue('La Espiga');
  await pressIcon('Back');
  await press('Leave without saving');
  expect(screen.getByText('Add your job')).toBeOnTheScreen();
});

describe('with several jobs', () => {
  beforeEach(() => launch(readFileSync('test/fixtures/format-1-stored.json', 'utf8')));

  test('the chosen one is still chosen after a restart', async () => {
    await press('Seguridad Andina');
    await press('Ingeniería Cóndor');
    await relaunch();
    expect(amountOf('salary')).toBe('$25.000.000');
  });

  test('deleting one counts what goes with it, and takes only that', async () => {
    await pressIcon('Edit job');
    await press('Delete job');
    expect(screen.getByText(/entries: 6\s.*scenarios: 2\s.*calculations: 0/)).toBeOnTheScreen();
    await press('Delete');
    const { profiles, entries, scenarios, withholdings } = await storedData();
    expect([profiles.length, entries, scenarios.length, withholdings.length]).toEqual([2, {}, 2, 1]);

    await pressIcon('Edit job');
    await press('Delete job');
    await press('Delete');
    expect((await storedData()).withholdings).toEqual([]);
  });
});
