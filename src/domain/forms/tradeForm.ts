import Big from 'big.js';
import { z } from 'zod';

import { AMOUNT_NEEDED, lacksAmount, type TradeEntry } from '../lock/trades';
import {
  type Amount,
  type Direction,
  DIRECTIONS,
  type Instant,
  RESULTS,
  type TradeResult,
} from '../model';
import { type NumberMarks, signOf, toAmount, typedAmount } from '../money/amount';
import { parseAmount, type ParsedAmount } from '../money/parseAmount';
import { tagsSchema } from './tagForm';

export const MAX_INSTRUMENT_LENGTH = 30;
export const MAX_NOTE_LENGTH = 1000;
export const MAX_SCREENSHOTS = 5;

export interface TradeFormValues {
  id: string;
  instrument: string;
  direction: Direction;
  result: TradeResult | null;
  pnl: string;
  note: string;
  tags: string[];
  /** Null is now for a new trade, and unchanged for an edit. */
  at: Instant | null;
}

/** The parts that a new trade never takes from the last one. */
export const BLANK_TRADE = { result: null, pnl: '', note: '', tags: [], at: null };

/** A loss is negative however it is typed, because some number pads have no minus key. */
export function readPnl(
  typed: string,
  result: TradeResult | null,
  marks: NumberMarks,
): ParsedAmount {
  const parsed = parseAmount(typed, marks);
  if ('error' in parsed || parsed.amount === null) return parsed;
  if (result === 'loss') return { amount: toAmount(Big(parsed.amount).abs().neg()) };
  if (result === 'win' && signOf(parsed.amount) < 0) {
    return { error: 'A win cannot be negative. Choose Loss, or remove the sign.' };
  }
  return parsed;
}

/** Only a breakeven's sign is typed; a win's and a loss's come from the result. */
const typedPnl = (amount: Amount | null, result: TradeResult, marks: NumberMarks) =>
  typedAmount(result === 'breakeven' ? amount : amount && toAmount(Big(amount).abs()), marks);

/** Changing the result gives the amount its new sign. */
export function withResult<T extends TradeFormValues>(
  values: T,
  result: TradeResult,
  marks: NumberMarks,
): T {
  const before = readPnl(values.pnl, values.result, marks);
  const amount = values.result !== null && 'amount' in before ? before.amount : null;
  const wasNegative = amount !== null && signOf(amount) < 0;
  return { ...values, result, pnl: wasNegative ? typedPnl(amount, result, marks) : values.pnl };
}

export const tradeFormValues = (
  trade: Omit<TradeEntry, 'at'>,
  marks: NumberMarks,
): TradeFormValues => ({
  id: trade.id,
  instrument: trade.instrument,
  direction: trade.direction,
  result: trade.result,
  pnl: typedPnl(trade.pnl, trade.result, marks),
  note: trade.note ?? '',
  tags: trade.tags,
  at: null,
});

const fields = z.object({
  id: z.string(),
  instrument: z
    .string()
    .trim()
    .min(1, 'Enter the instrument.')
    .max(MAX_INSTRUMENT_LENGTH, `Use at most ${MAX_INSTRUMENT_LENGTH} characters.`),
  direction: z.enum(DIRECTIONS, 'Choose long or short.'),
  result: z.enum(RESULTS, 'Choose win, loss or breakeven.'),
  pnl: z.string(),
  note: z.string().trim().max(MAX_NOTE_LENGTH, 'Use at most 1,000 characters.'),
  tags: tagsSchema,
  at: z.number().nullable(),
});

/** What depends on when the trade happened. */
type TermsAt = (at: Instant | null) => { amountNeeded: boolean; refusal: string | null };

export function tradeSchema(marks: NumberMarks, termsAt?: TermsAt): z.ZodType<TradeEntry> {
  const read = ({ pnl, result, at }: z.output<typeof fields>): ParsedAmount => {
    const parsed = readPnl(pnl, result, marks);
    const isMissing = 'amount' in parsed && lacksAmount({ result, pnl: parsed.amount });
    return isMissing && termsAt?.(at).amountNeeded ? { error: AMOUNT_NEEDED } : parsed;
  };
  return fields
    .superRefine(
      (values, context) => {
        const pnl = read(values);
        if ('error' in pnl) context.addIssue({ code: 'custom', path: ['pnl'], message: pnl.error });
        const refusal = termsAt?.(values.at).refusal;
        if (refusal) context.addIssue({ code: 'custom', path: ['at'], message: refusal });
      },
      // These errors show beside the others, not after those are mended.
      { when: () => true },
    )
    .transform((values) => {
      const pnl = read(values);
      return {
        ...values,
        pnl: 'amount' in pnl ? pnl.amount : z.NEVER,
        note: values.note || null,
      };
    });
}
