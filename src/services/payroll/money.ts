import Fraction from 'fraction.js';

export type Exact = Fraction;

const decimals = new Map<number, Exact>();

/** The exact value of a number as it is written: 0.35 is 35/100, not the nearest binary float. */
export function exact(value: number): Exact {
  if (Number.isInteger(value)) return new Fraction(value);
  let fraction = decimals.get(value);
  if (!fraction) {
    fraction = new Fraction(value.toFixed(8));
    decimals.set(value, fraction);
  }
  return fraction;
}

export const ZERO = exact(0);

/** Half-up to the peso. */
export const round = (value: Exact): number => value.round().valueOf();

/** Half-up to two decimals, for percentages and for showing a step that the law leaves unrounded. */
export const twoDecimals = (value: Exact): number => value.round(2).valueOf();

/** `round(amount × numerator ÷ denominator)` */
export const share = (amount: number, numerator: number, denominator = 1): number =>
  round(exact(amount).mul(exact(numerator)).div(denominator));

export const least = (...values: Exact[]): Exact => values.reduce((a, b) => (b.lt(a) ? b : a));

export const notNegative = (value: Exact): Exact => (value.lt(0) ? ZERO : value);

/** For whole pesos, days and half hours, which floats add exactly. */
export const sum = (values: readonly number[]): number => values.reduce((a, b) => a + b, 0);
