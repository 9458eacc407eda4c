import { Fraction } from 'fraction.js';

export type Exact = Fraction;

/** No rate has more than eight decimals. */
const SCALE = 1e8;
const decimals = new Map<number, Exact>();

/** The exact value of a number as it is written: 0.35 is 35/100, not the nearest binary float. */
export function exact(value: number): Exact {
  if (Number.isInteger(value)) return new Fraction(value);
  let fraction = decimals.get(value);
  if (!fraction) {
    fraction = new Fraction(Math.round(value * SCALE), SCALE);
    decimals.set(value, fraction);
  }
  return fraction;
}

export const ZERO = exact(0);

/** Half-up to the peso. */
export const round = (value: Exact): number => value.round().valueOf();

/** Half-up to two decimals, for percentages and for showing a step that the law leaves unrounded. */
export const twoDecimals = (value: Exact): number => value.round(2).valueOf();

/**
 * `round(amount × rate ÷ divisor)` for a whole amount and divisor, none negative. It runs for every entry
 * of a year, so it divides integers once instead of reducing a fraction at each step.
 */
export function share(amount: number, rate: number, divisor = 1): number {
  const numerator = BigInt(amount) * BigInt(Math.round(rate * SCALE));
  const denominator = BigInt(divisor * SCALE);
  return Number((2n * numerator + denominator) / (2n * denominator));
}

export const least = (...values: Exact[]): Exact => values.reduce((a, b) => (b.lt(a) ? b : a));

export const notNegative = (value: Exact): Exact => (value.lt(0) ? ZERO : value);

/** For whole pesos, days and half hours, which floats add exactly. */
export const sum = (values: readonly number[]): number => values.reduce((a, b) => a + b, 0);
