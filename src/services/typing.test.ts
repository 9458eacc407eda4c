import { groupAsTyped, parseDecimal, parsePesos } from './typing';

const SPELLINGS = [
  '2300000',
  '2.300.000',
  '2,300,000',
  "$ 2'300.000",
  '2’300,000',
  '2.300.000,00',
  '2,300,000.00',
  '2 300 000',
  '$\u00a02.300.000 ',
  '2300000,00',
];
const typeOut = (keys) => [...keys].reduce((text, key) => groupAsTyped(text, text + key), '');

test.each(SPELLINGS)('%j is 2,300,000, pasted or typed key by key', (text) => {
  expect(parsePesos(groupAsTyped('', text))).toBe(2_300_000);
  expect(parsePesos(typeOut(text))).toBe(2_300_000);
});

test.each([
  '',
  '$',
  '1,5',
  '2.3',
  '2.30.000',
  '2.300,000',
  '2.300.000,50',
  '23.00',
  '500.00',
  '0.300',
  '-2300000',
  '2e6',
  '2 millones',
  '2.300.OOO',
])('%j is no amount, pasted or typed key by key', (text) => {
  expect(parsePesos(groupAsTyped('', text))).toBeNull();
  expect(parsePesos(typeOut(text))).toBeNull();
});

test.each([
  ['230', '2300', '2.300'],
  ['2.300.000', '2.300.00', '230.000'],
  ['2.300.000', '2.3500.000', '23.500.000'],
  ['2.000.000', '.000.000', '000000'],
  ['000000', '3000000', '3.000.000'],
  ['1.500', '1.5', '1.5'],
  ['5', '', ''],
])('editing %j to %j shows %j', (before, after, shown) => {
  expect(groupAsTyped(before, after)).toBe(shown);
});

test.each([
  ['1,5', 1.5],
  ['1.5', 1.5],
  [' 28,75 ', 28.75],
  [',5', 0.5],
  ['1.500', null],
  ['1,5,5', null],
  ['-1', null],
  ['1e1', null],
  ['', null],
])('the decimal %j is %j', (text, value) => {
  expect(parseDecimal(text)).toBe(value);
});
