import Big from 'big.js';

import type { Region } from '../../model';
import { parseFigure } from '../../money/parseAmount';

export type DecimalMark = Region['decimalMark'];

const PLAIN = /^-?\d+([.,]\d+)?(e[+-]?\d{1,2})?$/i;
/** "1,234" is a thousand and more, or one and a bit. */
const READS_BOTH_WAYS = /^[^\d.,]*[1-9]\d{0,2}[.,]\d{3}\D*$/;
const LAST_MARK = /([.,])\d+\D*$/;
const LONGEST_NUMBER = 60;

/** With all its places, since a trade is rounded only once its rows are summed. */
export function readNumber(text: string, decimalMark: DecimalMark): Big | null {
  if (text.length > LONGEST_NUMBER) return null;
  const isPlain = PLAIN.test(text) && !READS_BOTH_WAYS.test(text);
  return isPlain ? Big(text.replace(',', '.')) : parseFigure(text, decimalMark);
}

/** What one number shows of a file's decimal mark. Null if it has none. */
export function decimalMarkOf(text: string): DecimalMark | 'either' | null {
  if (text.length > LONGEST_NUMBER) return null;
  if (READS_BOTH_WAYS.test(text)) return 'either';
  const last = LAST_MARK.exec(text);
  if (!last) return null;
  const mark = last[1] === ',' ? ',' : '.';
  return text.indexOf(mark) === last.index ? mark : null;
}
