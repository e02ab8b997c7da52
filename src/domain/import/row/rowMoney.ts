import Big from 'big.js';

import type { Amount, TradeResult } from '../../model';
import { toAmount } from '../../money/amount';
import { AMOUNT_CEILING } from '../../money/parseAmount';
import { readNumber } from '../cells/numberCell';
import { readResult } from '../cells/wordCell';
import type { FileField } from '../formats/format';
import { COSTS } from '../spelling';
import { type Dialect, type RowCells, Unreadable } from './rowCells';

interface RowMoney {
  net: Amount | null;
  costs: Amount | null;
  statedResult: TradeResult | null;
}

const CEILING_EXPONENT = Big(AMOUNT_CEILING).e;
const BLANK = /^[-–—]?$/;

function amountIn(row: RowCells, field: FileField, { decimalMark }: Dialect): Big | null {
  const text = row.text(field);
  if (BLANK.test(text)) return null;
  const amount = readNumber(text, decimalMark);
  if (!amount) throw row.isNot(field, 'an amount');
  if (amount.e >= CEILING_EXPONENT) throw row.isNot(field, 'below ten billion');
  return amount;
}

function listedCosts(row: RowCells, dialect: Dialect): Big | null {
  return COSTS.reduce<Big | null>((sum, field) => {
    const written = amountIn(row, field, dialect);
    if (!written) return sum;
    const cost = dialect.negativeCosts.includes(field) ? written.neg() : written;
    return sum ? sum.plus(cost) : cost;
  }, null);
}

export function rowMoney(row: RowCells, dialect: Dialect): RowMoney {
  const result = row.text('result');
  const statedResult = result === '' ? null : readResult(result);
  if (result !== '' && !statedResult) throw row.isNot('result', 'win, loss or breakeven');

  const gross = amountIn(row, 'gross', dialect);
  const listed = listedCosts(row, dialect);
  // As in the trade form, a loss is negative however it is written.
  const isUnsignedLoss = (amount: Big) => statedResult === 'loss' && amount.gt(0);
  let net = row.has('net') ? amountIn(row, 'net', dialect) : gross && gross.minus(listed ?? 0);
  if (!net && !statedResult) throw row.isNot(row.has('net') ? 'net' : 'gross', 'an amount');
  if (net && net.e >= CEILING_EXPONENT) throw new Unreadable('It comes to ten billion or more.');
  const costs = row.has('net') && gross && net ? gross.minus(net) : listed;
  if (net && isUnsignedLoss(net)) {
    if (costs) throw new Unreadable('It is marked as a loss, but its amount is positive.');
    net = net.neg();
  }
  if (statedResult === 'win' && net?.lt(0)) {
    throw new Unreadable('It is marked as a win, but its amount is negative.');
  }
  return { net: net && toAmount(net), costs: costs && toAmount(costs), statedResult };
}
