import { withPlainDigits } from './digits';

/** From `start` until just before `end`, as `slice` counts. */
export interface TextPart {
  start: number;
  end: number;
}

const BEYOND_ASCII = /\P{ASCII}/u;
const UNSEEN = /\p{Default_Ignorable_Code_Point}/gu;
// With control characters, since SQLite can take a NUL for the end of the text.
const SPACES = /[\s\p{Cc}\u2800]+/gu;
// Accents, and the optional vowels of Hebrew and Arabic. In Hindi or Thai a mark spells the word.
const OPTIONAL_MARKS = /(?=\p{Mn})[\u0300-\u06ff]|\u0640/gu;
// The slash of EUR/USD, but not the point of 1.5, nor the slash of B/E, which is not the word "be".
const JOINERS = /'|[-/_.*·](?:(?<=\p{L}{2}.)|(?=\p{L}{2}))/gu;

/** What people type as something plainer, though Unicode does not take it apart. */
const PLAINER: Record<string, string> = {
  ...{ æ: 'ae', œ: 'oe', þ: 'th', ð: 'd', đ: 'd', ħ: 'h', ł: 'l', ø: 'o', ŧ: 't', ŋ: 'n' },
  ...{ ə: 'e', ɛ: 'e', ɔ: 'o', ɓ: 'b', ɗ: 'd', ƙ: 'k', ƴ: 'y', ґ: 'г' },
  ...{ ٱ: 'ا', ى: 'ي', ی: 'ي', ک: 'ك', ة: 'ه' },
  ...{ '‘': "'", '’': "'", ʻ: "'", ʼ: "'", '‐': '-', '–': '-', '−': '-' },
};
const HAS_PLAINER = new RegExp(`[${Object.keys(PLAINER).join('')}]`, 'g');

/** Hermes calls out to Java for Unicode's tables, which most text does not need. */
const isAscii = (text: string) => !BEYOND_ASCII.test(text);

/** Going by way of capitals makes one of ß and ss, and of ı and i. */
const withoutCase = (text: string) =>
  text.toLowerCase().toUpperCase().toLowerCase().replaceAll('ς', 'σ').replaceAll('i\u0307', 'i');

const withSingleSpaces = (text: string) => text.replace(SPACES, ' ').trim();

const caselessLetters = (text: string) => withoutCase(text.replace(UNSEEN, '').normalize('NFKD'));

function plainLetters(text: string): string {
  if (isAscii(text)) return text.toLowerCase();
  return withPlainDigits(caselessLetters(text))
    .replace(OPTIONAL_MARKS, '')
    .replace(HAS_PLAINER, (letter) => PLAINER[letter] ?? letter);
}

/** Equal for the same words in any case. Accents count, and text that shows nothing gives ''. */
export function caselessKey(text: string): string {
  if (isAscii(text)) return withSingleSpaces(text.toLowerCase());
  return withSingleSpaces(caselessLetters(text).replace(/[‘’]/g, "'")).normalize('NFC');
}

/**
 * Text as search compares it: without case, accents, doubled spaces or the punctuation that joins
 * a word. Trades are stored with it, so a change here needs a migration.
 */
export const foldForSearch = (text: string): string =>
  withSingleSpaces(plainLetters(text).replace(JOINERS, ''));

/** A text matches the query when its fold contains every one of these. */
export const searchWords = (query: string): string[] => [
  ...new Set(foldForSearch(query).split(' ').filter(Boolean)),
];

/** The folded text, and for each of its characters the part that it came from. */
function foldWithSources(text: string): { folded: string; sources: TextPart[] } {
  let letters = '';
  const sources: (TextPart | null)[] = [];
  for (const { 0: character, index: start } of text.matchAll(/[^]\p{M}*/gu)) {
    letters += plainLetters(character);
    while (sources.length < letters.length) sources.push({ start, end: start + character.length });
  }
  for (const { 0: joiner, index } of letters.matchAll(JOINERS)) {
    sources.fill(null, index, index + joiner.length);
  }
  return {
    folded: letters.replace(JOINERS, ''),
    sources: sources.filter((source) => source !== null),
  };
}

/** Where the query's words stand in the text as it was written: in order, and never touching. */
export function matchingParts(text: string, query: string): TextPart[] {
  const words = searchWords(query);
  if (words.length === 0) return [];

  const { folded, sources } = foldWithSources(text);
  const found = new Set<TextPart>();
  for (const word of words) {
    for (let at = folded.indexOf(word); at >= 0; at = folded.indexOf(word, at + 1)) {
      sources.slice(at, at + word.length).forEach((source) => found.add(source));
    }
  }

  const parts: TextPart[] = [];
  let open: TextPart | null = null;
  for (const source of sources) {
    if (!found.has(source)) {
      open = null;
    } else if (open) {
      open.end = source.end;
    } else {
      open = { ...source };
      parts.push(open);
    }
  }
  return parts;
}
