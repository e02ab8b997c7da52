// Only for words that are shown. Records and exports keep plain spaces.
const NO_BREAK_SPACE = '\u00a0';

/** Keeps these words on one line. */
export const unbroken = (words: string): string => words.replaceAll(' ', NO_BREAK_SPACE);

/** Goes between two facts, and never starts a line. */
export const DOT = `${NO_BREAK_SPACE}· `;

/** Keeps each number with the word after it. */
export const withWholeCounts = (words: string): string => words.replace(/\d /g, unbroken);
