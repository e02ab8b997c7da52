import { z } from 'zod';

import { distinctTags, MAX_TAG_LENGTH, MAX_TAGS, splitTags } from '../tags';

const typedTags = z
  .string()
  .transform(splitTags)
  .refine((tags) => tags.length > 0, 'Enter a tag.')
  .refine(
    (tags) => tags.every((tag) => [...tag].length <= MAX_TAG_LENGTH),
    `Use at most ${MAX_TAG_LENGTH} characters for a tag.`,
  );

const TOO_MANY = `A trade holds at most ${MAX_TAGS} tags.`;

/** All of one trade's tags. */
export const tagsSchema = z
  .array(z.string())
  .transform((tags) => distinctTags(tags.flatMap(splitTags)))
  .refine((tags) => tags.length <= MAX_TAGS, TOO_MANY);

/** One tag, or several with commas between, to join those that a trade `has`. */
export const newTagsSchema = (has: readonly string[]) =>
  z.object({
    typed: typedTags.refine((tags) => distinctTags([...has, ...tags]).length <= MAX_TAGS, TOO_MANY),
  });

export const tagNameSchema = z.object({
  name: typedTags
    .refine((tags) => tags.length <= 1, 'A tag cannot hold a comma.')
    .transform((tags) => tags.join()),
});
