import { screen } from '@testing-library/react-native';
import {
  amountOf,
  calculateSettlement,
  heroOf,
  launch,
  logHours,
  pickDate,
  press,
  pressIcon,
  relaunch,
  settle,
  storedData,
  swipe,
  tab,
  tap,
  type,
} from '../support/app';
import { aProfile, anEntry, dataWith, uuid } from '../support/builders';

const job = (fields) => aProfile({ baseSalary: 2_100_000, ...fields });

describe('Pay', () => {
  test('an amount gives its formula and law on a tap, and a zero says why', async () => {
    await launch(dataWith());
    await press('Solidarity fund');
    expect(screen.getByTestId('working-solidarity')).toHaveTextContent(
      /\$1\.750\.905 is under 4 minimum wages.*Ley 797\/2003/,
    );
    await press('What your employer pays');
    await press('Pension (employer)');
    expect(screen.getByText('$1.750.905 × 12 % = $210.109')).toBeOnTheScreen();
  });

  test('a part month offers the full one, and a month outside the job has no figures', async () => {
    await launch(dataWith(job({ startDate: '2027-01-16' })));
    expect(amountOf('salary')).toBe('$1.050.000');
    await press('Full month');
    expect(amountOf('salary')).toBe('$2.100.000');
    await pressIcon('Previous month');
    expect(screen.getByText('You did not work here this month')).toBeOnTheScreen();
    expect(screen.queryByText(/\$\d/)).toBeNull();
  });

  test('the month turns at local midnight, not at that of UTC', async () => {
    jest.setSystemTime(new Date('2026-12-31T23:58:30-05:00'));
    await launch(dataWith());
    expect(screen.getByText('December 2026')).toBeOnTheScreen();
    await settle(120_000);
    expect(screen.getByText('January 2027')).toBeOnTheScreen();
  });
});

describe('Overtime', () => {
  test("today's hours take four taps, and Pay has them at once", async () => {
    await launch(dataWith(job()));
    await tab('Overtime');
    for (const control of ['Log hours', 'Night surcharge', '8 h', 'Save']) await press(control);
    expect((await storedData()).entries[uuid(1)]['2027-01']).toMatchObject([
      { date: '2027-01-05', type: 'night', hours: 8 },
    ]);
    await tab('Pay');
    expect(amountOf('overtime')).toBe('$28.000');
  });

  test('hours are half hours from 0.5 to 12, with a comma or a point', async () => {
    await launch(dataWith(job()));
    await tab('Overtime');
    await logHours('1,25');
    expect(screen.getByText(/in half hours/)).toBeOnTheScreen();
    await type({ Hours: '1,5' });
    await pressIcon('Half an hour more');
    expect(amountOf('entry')).toBe('$25.000');
  });

  test('an entry moves to the month of its new date', async () => {
    await launch(dataWith(job(), [anEntry('2027-01-04')]));
    await tab('Overtime');
    await tap(screen.getByTestId('entry'));
    await pickDate('Date', '2026-12-30');
    await press('Save');
    expect(screen.getByText('Wednesday 30 December')).toBeOnTheScreen();
    expect(Object.keys((await storedData()).entries[uuid(1)])).toEqual(['2026-12']);
  });

  test('a short swipe keeps the row, and deleting from its form can be undone', async () => {
    const data = dataWith(job(), [anEntry('2027-01-04', 'nightOT', 1, 'caja')]);
    await launch(data);
    await tab('Overtime');
    await swipe(40);
    await tap(screen.getByTestId('entry'));
    await press('Delete entry');
    expect(heroOf('overtime')).toBe('$0');
    await press('Undo');
    expect(await storedData()).toEqual(data);
  });
});

describe('Withholding', () => {
  test('saved deductions lower Pay, and only the typed months come back', async () => {
    await launch(dataWith(job({ baseSalary: 10_000_000 })));
    await press('Work out my withholding');
    await press('I have dependents');
    await type({ 'March 2026': '14.000.000' });
    await press('Save percentage to profile');
    await press('Bases');
    expect(amountOf('taxableBase')).toBe('$6.075.000');

    await pressIcon('Edit job');
    await type({ 'Monthly base salary': '11.000.000' });
    await press('A correction');
    await press('Save');
    await press('Work out my withholding');
    expect(screen.getByLabelText('March 2026')).toHaveDisplayValue('14.000.000');
    expect(screen.getByLabelText('April 2026')).toHaveDisplayValue('11.000.000');
  });

  test('a bad amount shows no percentage and cannot be saved', async () => {
    await launch(dataWith(job({ baseSalary: 10_000_000 })));
    await press('Work out my withholding');
    await type({ 'March 2026': '1,5' });
    expect(heroOf('pct')).toBe('—');
    await press('Save percentage to profile');
    expect((await storedData()).withholdings).toEqual([]);
  });
});

describe('Settlement', () => {
  test('the reason and the vacation days are required', async () => {
    await launch(dataWith(job()));
    await tab('Settlement');
    await press('Calculate settlement');
    expect(screen.getByText('Choose one.')).toBeOnTheScreen();
    expect(screen.getByText('This is required.')).toBeOnTheScreen();
  });

  test('an unjust end of a fixed term needs a later agreed end', async () => {
    await launch(dataWith(job({ contractType: 'fixed', startDate: '2026-01-01', endDate: '2026-12-31' })));
    await calculateSettlement('Without just cause', '0');
    expect(screen.getByText('It must be after your last day of work.')).toBeOnTheScreen();
    await pickDate('Last day of work', '2026-09-30');
    await press('Calculate settlement');
    expect(amountOf('compensation')).toBe('$6.300.000');
  });

  test('unpaid years and typed averages change the result, and a hidden answer does not', async () => {
    await launch(dataWith(job({ baseSalary: 3_600_000, startDate: '2025-01-01' })));
    await tab('Settlement');
    await pickDate('Last day of work', '2026-06-30');
    await press("This half-year's prima has been paid");
    await pickDate('Last day of work', '2026-09-30');
    expect(screen.queryByText(/prima has been paid/)).toBeNull();
    await pressIcon(/^Cesantías deposited in your fund:/);
    await press('None');
    await type({ 'Average overtime and Sunday pay': '400.000' });
    await calculateSettlement('Resignation', '26,25');
    expect(['cesantiasDue', 'interest', 'prima', 'vacation'].map(amountOf)).toEqual([
      '$7.000.000',
      '$270.000',
      '$1.000.000',
      '$0',
    ]);
    expect(heroOf('total')).toBe('$8.270.000');
  });

  test('a scenario keeps its figures when the job changes, and can be renamed and deleted', async () => {
    await launch(dataWith(job({ baseSalary: 3_000_000, startDate: '2022-01-06' })));
    await calculateSettlement('Without just cause', '60');
    await press('Save scenario');
    await press('Save');
    await pressIcon('Edit job');
    await type({ 'Monthly base salary': '5.000.000' });
    await press('A correction');
    await press('Save');

    await relaunch();
    await tab('Settlement');
    await tap(screen.getByTestId('scenario'));
    expect(heroOf('total')).toBe('$16.229.313');
    expect(screen.getByText(/figures for 2027 are missing/)).toBeOnTheScreen();
    await press('Rename');
    await type({ 'Scenario name': 'Enero' });
    await press('Save');
    expect((await storedData()).scenarios).toMatchObject([{ name: 'Enero' }]);
    await press('Delete scenario');
    await press('Delete');
    expect(screen.queryByTestId('scenario')).toBeNull();
  });
});
