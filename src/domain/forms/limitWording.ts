import { LISTED_LIMITS } from '../lock/limitTable';
import { TIME_RULES } from '../lock/timeRuleTable';
import { parseFigure } from '../money/parseAmount';
import { caselessKey } from '../searchText';
import { HOURS_IDEA } from '../traderTypes';

const VALUE = '{value}';
const ZONE = /,[^,]+ time$/;
const TIME_WORD = /^(to|and|[ap]m|minutes?|after|each|loss(es)?|in|a|row)$/;
const DAY_WORD =
  /^(every|day|week(day|end)s|(mon|tues?|wed(nes)?|thu(rs)?|fri|sat(ur)?|sun)(days?)?)$/;

const bare = (words: string) => caselessKey(words.replace(/[-:=]|[.!]\s*$/g, ' '));

const isFigure = (value: string) => value === '' || parseFigure(value, '.') !== null;

/** Whether it has only the words in which hours, days and minutes are given. */
const isTiming = (value: string) =>
  (value.replace(ZONE, '').match(/\p{L}+/gu) ?? []).every(
    (word) => TIME_WORD.test(word) || DAY_WORD.test(word),
  );

const WORDINGS = [
  ...LISTED_LIMITS.map((rule) => ({ rule, isValue: isFigure })),
  ...Object.values(TIME_RULES).map((rule) => ({ rule, isValue: isTiming })),
];

/** Whether the words are this phrase, with any value or none. */
function fits(words: string, phrase: string, isValue: (value: string) => boolean): boolean {
  const [start = '', end = ''] = phrase.split(VALUE).map(bare);
  if (!words.startsWith(start) || !words.endsWith(end)) return false;
  return isValue(words.slice(start.length, words.length - end.length).trim());
}

/** The title of the limit or time rule that a checklist rule only repeats, if there is one. */
export function limitWordedAs(text: string): string | undefined {
  const words = bare(text);
  if (words === bare(HOURS_IDEA)) return TIME_RULES.hours.title;
  return WORDINGS.find(({ rule, isValue }) =>
    [rule.title, rule.pledge(VALUE)].some((phrase) => fits(words, phrase, isValue)),
  )?.rule.title;
}
