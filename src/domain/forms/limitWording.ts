import { LISTED_LIMITS } from '../lock/limitTable';
import { parseFigure } from '../money/parseAmount';
import { caselessKey } from '../searchText';

const VALUE = '{value}';

const bare = (words: string) => caselessKey(words.replace(/[-:=]|[.!]\s*$/g, ' '));

/** Whether the words are this phrase, with any figure or none as its value. */
function fits(words: string, phrase: string): boolean {
  const [start = '', end = ''] = phrase.split(VALUE).map(bare);
  if (!words.startsWith(start) || !words.endsWith(end)) return false;
  const value = words.slice(start.length, words.length - end.length).trim();
  return value === '' || parseFigure(value, '.') !== null;
}

/** The title of the limit that a rule only repeats, if there is one. */
export function limitWordedAs(rule: string): string | undefined {
  const words = bare(rule);
  return LISTED_LIMITS.find((limit) => fits(words, limit.title) || fits(words, limit.pledge(VALUE)))
    ?.title;
}
