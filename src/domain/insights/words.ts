import { countedInFull } from '../backup/words';
import type { Region } from '../model';
import { formatAmount, formatSize, signOf } from '../money/amount';
import { winRateOf } from '../review/journalTotals';
import type { Insights } from './insights';
import type { Slice } from './slices';
import type { Trial } from './trial';

/** "54% won" */
export const wonShare = (slice: Slice): string => `${winRateOf(slice) ?? 0}% won`;

/** "61 trades, 54% won, net +$1,410.00" */
export function spokenSlice(slice: Slice, region: Region): string {
  if (slice.trades === 0) return 'No trades';
  const net = slice.net === null ? [] : [`net ${formatAmount(slice.net, region)}`];
  return [countedInFull(slice.trades, 'trade', region), wonShare(slice), ...net].join(', ');
}

/** Null when every trade has an amount. */
export const unpricedNote = (unpriced: number, region: Region): string | null =>
  unpriced ? `Amounts leave out ${countedInFull(unpriced, 'trade', region)} with no P&L.` : null;

/** What the chart shows, for someone who cannot see it. */
export function curveSummary({ trades, net, drawdown }: Insights, region: Region): string {
  const fall =
    drawdown && signOf(drawdown)
      ? `Its deepest fall is ${formatSize(drawdown, region)}.`
      : 'It never falls.';
  const span = countedInFull(trades, 'trade', region);
  return `Chart of the running net over ${span}. It ends at ${formatAmount(net, region)}. ${fall}`;
}

export function trialSummary({ kept, realNet }: Trial, region: Region): string {
  const [tried, real] = [formatAmount(kept.net, region), formatAmount(realNet, region)];
  return `Chart of the running net. It ends at ${tried} with these rules, and at ${real} as you traded.`;
}

export function trialVerdict(trial: Trial, region: Region): string {
  const { trades, kept, realNet, difference, hasMoneyLimit } = trial;
  const keepsAll = kept.trades === trades;
  if (realNet === null && (hasMoneyLimit || !keepsAll))
    return 'Add the P&L to your trades to compare the two.';
  if (keepsAll) return 'These rules leave out no trade.';
  const sign = signOf(difference);
  if (sign === 0) return 'You would have ended with the same net.';
  return `You would have been ${formatSize(difference, region)} ${sign > 0 ? 'better' : 'worse'} off.`;
}

/** What a trial cannot show, and what it leaves aside. */
export function trialCaveats({ days, alreadyOpen, unpriced }: Trial, region: Region): string {
  return [
    `This is hindsight on ${countedInFull(days, 'day', region)}.`,
    'It can only leave out trades that you took, and does not say what a rule will earn.',
    alreadyOpen > 0 &&
      `It keeps ${countedInFull(alreadyOpen, 'trade', region)} that you had open when a limit was met.`,
    unpricedNote(unpriced, region),
  ]
    .filter(Boolean)
    .join(' ');
}
