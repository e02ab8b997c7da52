import { z } from 'zod';

import { DIRECTIONS, RESULTS, type Trade } from '../model';

/** A trade's form as it was left. It is kept until the trade and its pictures are saved. */
export const tradeDraftSchema = z.object({
  values: z.object({
    id: z.string(),
    instrument: z.string(),
    direction: z.enum(DIRECTIONS),
    result: z.enum(RESULTS).nullable(),
    pnl: z.string(),
    note: z.string(),
    tags: z.array(z.string()),
    at: z.number().nullable(),
  }),
  /** Each with the id that its screenshot will have, so that a second copy makes no second one. */
  picked: z.array(z.object({ id: z.string(), uri: z.string(), extension: z.string() })),
  /** The ids of the stored screenshots that an edit removes. */
  dropped: z.array(z.string()),
  begunAt: z.number(),
  /** For an edit, the `updatedAt` of the trade that it started from. */
  editOf: z.number().nullable(),
});

export type TradeDraft = z.infer<typeof tradeDraftSchema>;

export const draftKey = ({ values, editOf }: TradeDraft): string => `${values.id} ${editOf}`;

/** `trade` is what the journal now holds under the draft's id. */
export function fateOf({ editOf, values }: TradeDraft, trade: Trade | null) {
  if (editOf === null) return trade ? 'saved' : 'unfinished';
  if (!trade) return 'deleted';
  // An import or a restore changes a trade too, and must not cost the trader what they wrote.
  const hasItsNote = (trade.note ?? '') === values.note.trim();
  return trade.updatedAt !== editOf && hasItsNote ? 'saved' : 'unfinished';
}
