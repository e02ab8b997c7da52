import { bybit } from './bybit';
import { dawnlatch } from './dawnlatch';
import type { Format } from './format';
import { ftmo } from './ftmo';
import { metaTrader4 } from './metaTrader4';
import { metaTrader5 } from './metaTrader5';
import { ninjaTrader } from './ninjaTrader';
import { topstepX } from './topstepX';
import { tradeZella } from './tradeZella';
import { tradovate } from './tradovate';

export const KNOWN_FORMATS: Format[] = [
  topstepX,
  tradovate,
  ninjaTrader,
  metaTrader5,
  metaTrader4,
  ftmo,
  bybit,
  tradeZella,
  dawnlatch,
];

export const OTHER_TABLE: Format = {
  id: 'other',
  name: 'Your own table',
  help: 'Any CSV or XLSX file with a row for each closed trade. You match its columns once.',
  headings: {},
  recognisedBy: [],
};
