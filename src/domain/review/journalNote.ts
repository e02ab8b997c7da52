import { foldForSearch, matchingParts, searchWords } from '../searchText';

export interface NotePart {
  text: string;
  isMatch: boolean;
}

/** A narrow row still has room for the match after this many characters. */
const MOST_BEFORE_MATCH = 12;

/** The start of a word shortly before the match, or else the match itself. */
function startBefore(line: string, match: number): number {
  if (match <= MOST_BEFORE_MATCH) return 0;
  const word = line.indexOf(' ', match - MOST_BEFORE_MATCH) + 1;
  return word > 0 && word < match ? word : match;
}

/** What a row shows of a note: its first line, or from where the search first matches it. */
export function noteExcerpt(note: string, search: string): NotePart[] {
  const words = searchWords(search);
  const lines = note.trim().split(/[\r\n]+/);
  const line = lines.find((text) => words.some((word) => foldForSearch(text).includes(word)));
  if (!line) return [{ text: lines[0] ?? '', isMatch: false }];

  const matches = matchingParts(line, search);
  let at = startBefore(line, matches[0]?.start ?? 0);
  const parts = [{ text: at > 0 ? '…' : '', isMatch: false }];
  for (const { start, end } of matches) {
    parts.push({ text: line.slice(at, start), isMatch: false });
    parts.push({ text: line.slice(start, end), isMatch: true });
    at = end;
  }
  return [...parts, { text: line.slice(at), isMatch: false }].filter(({ text }) => text);
}
