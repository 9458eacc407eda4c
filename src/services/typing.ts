import { LIMITS } from '../config/limits';

export const groupDigits = (digits: string): string => digits.replace(/\B(?=(\d{3})+$)/g, '.');

/** Thousands marked by `mark`, with an optional apostrophe for the millions, and zero cents after `decimal`. */
const grouped = (mark: string, decimal: string): RegExp =>
  new RegExp(`^([1-9]\\d{0,2}(?:['’´${mark}]\\d{3})+)(?:[${decimal}]00?)?$`);

const PESO_SHAPES = [
  /^(\d+)$/,
  grouped('.', ','),
  grouped(',', '.'),
  grouped(' ', '.,'),
  // With fewer digits, "500.00" may be 500.000 with a zero missing.
  /^(0|[1-9]\d{3,})[.,]00?$/,
];

/** Whole pesos as people type or paste them; null for anything that could be another number. */
export function parsePesos(text: string): number | null {
  const bare = text.replace(/\s+/g, ' ').trim().replace(/^\$ ?/, '');
  for (const shape of PESO_SHAPES) {
    const whole = shape.exec(bare)?.[1];
    if (whole !== undefined) return Number(whole.replace(/\D/g, ''));
  }
  return null;
}

/** A number with up to two decimals after a comma or a point; null for anything else, such as "1.500". */
export function parseDecimal(text: string): number | null {
  const bare = text.trim();
  return /^(\d+|\d*[.,]\d{1,2})$/.test(bare) ? Number(bare.replace(',', '.')) : null;
}

const withoutOneCharacter = (longer: string, shorter: string): string | null => {
  if (longer.length !== shorter.length + 1) return null;
  let at = 0;
  while (at < shorter.length && longer[at] === shorter[at]) at++;
  return longer.slice(at + 1) === shorter.slice(at) ? longer.charAt(at) : null;
};

/**
 * Groups an amount as it is typed. Only dots that this function placed are ever moved: once the user types
 * a separator or pastes one, the text stays as it is, so that "1,5" cannot turn into 15.
 */
export function groupAsTyped(before: string, after: string): string {
  const wasOurs = before === groupDigits(before.replace(/\D/g, ''));
  const isKeystroke =
    /\d/.test(withoutOneCharacter(after, before) ?? '') || withoutOneCharacter(before, after) !== null;
  const digits = wasOurs && isKeystroke ? after.replace(/\./g, '') : after;
  if (!/^\d+$/.test(digits) || digits.length > String(LIMITS.maxPesos).length) return after;
  // Leading zeros stay ungrouped, as when the first digit of 2.000.000 is deleted to be replaced.
  return digits.startsWith('0') ? digits : groupDigits(digits);
}
