import { Refusal } from '../../refusal';
import { bybit } from './bybit';
import { type Format, plainHeading } from './format';
import { metaTrader5 } from './metaTrader5';
import { ninjaTrader } from './ninjaTrader';
import { topstepX } from './topstepX';
import { tradovate } from './tradovate';

const ANY_REPORT = 'Use a report with a row for each closed trade, its time and its profit.';

const listsOf = ({ name, help }: Pick<Format, 'name' | 'help'>, ...lists: string[][]) =>
  lists.map((headings) => ({ name, help, headings: headings.map(plainHeading) }));

/** Each is known by a few headings that it always has. */
const LISTS = [
  ...listsOf(
    tradovate,
    ['B/S', 'Contract', 'Product'],
    ['Pair ID', 'Net Pos'],
    ['Cash Change Type'],
  ),
  ...listsOf(ninjaTrader, ['Instrument', 'Action', 'E/X'], ['Instrument', 'Action', 'OCO']),
  ...listsOf(topstepX, ['ContractName', 'ExecutePrice']),
  ...listsOf(metaTrader5, ['Deal', 'Direction', 'Order', 'Balance']),
  ...listsOf(bybit, ['Filled Type', 'Filled Price']),
  ...listsOf({ name: 'Zerodha', help: ANY_REPORT }, ['trade_type', 'order_execution_time']),
  ...listsOf(
    { name: 'Interactive Brokers', help: ANY_REPORT },
    ['IBCommission'],
    ['ClientAccountID', 'TradePrice'],
    ['DataDiscriminator'],
    ['Statement', 'Header', 'Field Name'],
  ),
  ...listsOf(
    { name: 'Binance', help: ANY_REPORT },
    ['Date(UTC)', 'Price', 'Fee'],
    ['Time(UTC)', 'Price', 'Fee'],
    ['Date(UTC)', 'Order Price'],
  ),
];

export const fillsRefusal = (file = 'This file', help = ANY_REPORT): Refusal =>
  new Refusal(`${file} lists fills or orders, not closed trades. ${help}`);

export function refuseIfFills(plainHeadings: string[]): void {
  const list = LISTS.find(({ headings }) => headings.every((one) => plainHeadings.includes(one)));
  if (list) throw fillsRefusal(`This ${list.name} file`, list.help);
}
