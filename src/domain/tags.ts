import { caselessKey } from './searchText';

export const MAX_TAGS = 5;
export const MAX_TAG_LENGTH = 30;

/** A tag of the journal, and the number of trades that have it. */
export interface UsedTag {
  name: string;
  trades: number;
}

/** Equal for one tag in any case. It never holds a comma, so keys can be joined by one. */
export const tagKey = (tag: string): string => caselessKey(tag).replaceAll(',', '');

export const sameTag = (a: string, b: string): boolean => tagKey(a) === tagKey(b);

/** Each tag once, spelled as it first appears. One that shows nothing is left out. */
export function distinctTags(tags: readonly string[]): string[] {
  const spellings = new Map<string, string>();
  for (const tag of tags) {
    const key = tagKey(tag);
    if (key && !spellings.has(key)) spellings.set(key, tag);
  }
  return [...spellings.values()];
}

/** The tags in typed text, which any script's comma separates. */
export const splitTags = (text: string): string[] =>
  distinctTags(text.split(/[,，、،]/).map((tag) => tag.replace(/\s+/g, ' ').trim()));

/** Gives a tag a new name, or with none removes it. Two that now match become one. */
export const retagged = (tags: readonly string[], tag: string, name: string | null): string[] =>
  distinctTags(tags.map((other) => (sameTag(other, tag) ? (name ?? '') : other)));
