import { screen } from '@testing-library/react-native';
import axios, { AxiosError } from 'axios';
import {
  addJob,
  amountOf,
  calculateSettlement,
  clearAll,
  goToMonth,
  heroOf,
  launch,
  logHours,
  offerFile,
  press,
  pressIcon,
  sharedText,
  storedData,
  swipe,
  tab,
  tap,
  type,
} from '../support/app';
import { aProfile, anEntry, dataWith } from '../support/builders';

jest.mock('../../src/config/app', () => ({
  ...jest.requireActual('../../src/config/app'),
  CONTENT_URL: 'https://content.invalid/content.json',
}));

test('1. an empty app asks for a job and shows no figures', async () => {
  await launch();
  expect(screen.getByText('Add your job')).toBeOnTheScreen();
  expect(screen.queryByText(/\$\d/)).toBeNull();
  expect(screen.getAllByRole('tab')).toHaveLength(5);
});

test('2. the minimum wage gets the allowance and pays 4 % twice', async () => {
  await launch();
  await addJob('1.750.905');
  await goToMonth('October', 1);
  expect(['transport', 'health', 'pension'].map(amountOf)).toEqual(['$249.095', '$70.036', '$70.036']);
  expect(heroOf('net')).toBe('$1.859.928');
});

test('3. five minimum wages pay 1 % solidarity and get no allowance', async () => {
  await launch();
  await addJob('8.754.525');
  expect(['solidarity', 'transport'].map(amountOf)).toEqual(['$87.545', '$0']);
});

test('4. two hours of daytime overtime at 230 hours a month are 25,000', async () => {
  await launch();
  await addJob('2,300,000');
  await tab('Overtime');
  await logHours('2', '2025-03-04');
  expect(screen.getByTestId('entry')).toHaveTextContent(/Daytime overtime.*\$25\.000/);
  expect(heroOf('overtime')).toBe('$25.000');
});

test('5. three hours in a day are saved and flagged', async () => {
  await launch(dataWith(aProfile({ baseSalary: 2_300_000 })));
  await tab('Overtime');
  await logHours('3', '2025-03-04');
  expect(screen.getByText('exceeds 2 h daily limit')).toBeOnTheScreen();
  expect(heroOf('overtime')).toBe('$37.500');
});

test('6. editing an entry updates the total, and swiping it away empties the month', async () => {
  await launch(dataWith(aProfile({ baseSalary: 2_100_000 }), [anEntry('2027-01-04')]));
  await tab('Overtime');
  await tap(screen.getByTestId('entry'));
  await type({ Hours: '1' });
  await press('Save');
  expect(heroOf('overtime')).toBe('$12.500');
  await swipe(200);
  expect(screen.getByText('No hours logged this month')).toBeOnTheScreen();
});

test('7. dismissal after two years is 50 days of salary', async () => {
  await launch();
  await addJob('3.000.000', '2025-01-01');
  await calculateSettlement('Without just cause', '0', '2026-12-31');
  expect(['compensation', 'cesantias'].map(amountOf)).toEqual(['$5.000.000', '$6.498.190']);
  expect(screen.getByText(/720 days/)).toBeOnTheScreen();
});

test('8. an integral salary is settled with vacation only', async () => {
  await launch();
  await addJob('25.000.000', '2025-01-01', () => press('Integral salary'));
  await calculateSettlement('Resignation', '15', '2026-12-31');
  expect(['cesantias', 'cesantiasDue', 'interest', 'prima', 'vacation'].map(amountOf)).toEqual([
    '$0',
    '$0',
    '$0',
    '$0',
    '$12.500.000',
  ]);
});

test('9. the minimum wage has a withholding of 0 %', async () => {
  await launch(dataWith());
  await press('Work out my withholding');
  expect(heroOf('pct')).toBe('0 %');
});

test('10. Pay uses the saved percentage', async () => {
  await launch(dataWith(aProfile({ baseSalary: 10_000_000 })));
  expect(amountOf('withholding')).toBe('$351.399');
  await press('Work out my withholding');
  expect(heroOf('pct')).toBe('5.25 %');
  await press('Save percentage to profile');
  expect(amountOf('withholding')).toBe('$358.313');
  expect((await storedData()).profiles[0]).toMatchObject({
    withholdingPct: 5.25,
    withholdingPctDate: '2027-01-05',
  });
});

test('11. a refresh with no signal shows a toast and keeps the articles and their date', async () => {
  const request = jest.spyOn(axios, 'get').mockRejectedValue(new AxiosError('Network Error', 'ERR_NETWORK'));
  jest.setSystemTime(new Date('2027-02-10T15:00:00Z'));
  await launch();
  await tab('Info');
  const date = screen.getByText(/^Last updated/).props.children;
  await pressIcon('Settings');
  expect(request).not.toHaveBeenCalled();
  await press('Refresh content');
  expect(screen.getByTestId('toast')).toHaveTextContent(/No connection/);
  await pressIcon('Back');
  expect(screen.getByText(date)).toBeOnTheScreen();
  await press('Service bonus (prima)');
  expect(screen.getByText(/Thirty days of pay a year/)).toBeOnTheScreen();
});

test('12. three entries come back after export, clear and import', async () => {
  const data = dataWith(aProfile({ baseSalary: 2_100_000 }), [
    anEntry('2027-01-02'),
    anEntry('2027-01-03', 'sunday', 8, 'Año nuevo'),
    anEntry('2027-01-04', 'night', 7.5),
  ]);
  await launch(data);
  await pressIcon('Settings');
  await press('Export backup');
  const backup = sharedText();
  await clearAll();
  expect(screen.getByText('Add your job')).toBeOnTheScreen();

  await pressIcon('Settings');
  offerFile(backup);
  await press('Import backup');
  expect(screen.getByText('Added: 4. Already there: 0.')).toBeOnTheScreen();
  await press('Done');
  await pressIcon('Back');
  await tab('Overtime');
  expect(screen.getAllByTestId('entry')).toHaveLength(3);
  expect(heroOf('overtime')).toBe('$203.250');
  expect(await storedData()).toEqual(data);
});
