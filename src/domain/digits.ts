const DIGIT = /\p{Nd}/u;
const OTHER_DIGITS = /(?![0-9])\p{Nd}/gu;

/** Unicode lays out every script's digits in runs from zero to nine. */
function valueOf(digit: string): string {
  const point = digit.codePointAt(0) ?? 0;
  let before = 0;
  while (DIGIT.test(String.fromCodePoint(point - before - 1))) before++;
  return String(before % 10);
}

/** "80" for "٨٠", "८०" or "８０". */
export const withPlainDigits = (text: string): string => text.replace(OTHER_DIGITS, valueOf);
