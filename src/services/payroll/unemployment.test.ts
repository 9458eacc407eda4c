import { calendar } from '../../../test/support/builders';
import { CONDITIONS, unemploymentVerdict } from './unemployment';

const all = Object.fromEntries(CONDITIONS.map((condition) => [condition, true]));
const verdictOn = (checklist) => unemploymentVerdict(checklist, calendar('2026-10-01'));

test('an untouched checklist gives no verdict', () => {
  expect(verdictOn({})).toBeNull();
});

test('every unmet condition is a reason', () => {
  expect(verdictOn({ ...all, noPension: false, training: false })).toEqual({
    eligible: false,
    reasons: ['noPension', 'training'],
  });
});

test('cash goes only to salaries of up to four minimum wages', () => {
  expect(verdictOn(all)).toEqual({ eligible: true, cash: null });
  const { payments, total } = verdictOn({ ...all, lowSalary: true }).cash;
  expect([...payments, total].map(({ amount }) => amount)).toEqual([
    1_050_543, 787_907, 525_272, 262_636, 2_626_358,
  ]);
});
