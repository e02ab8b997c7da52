import type { Amount, Trade } from '../../model';
import { MAX_PLACES } from '../../money/amount';
import { foldForSearch } from '../../searchText';
import type { FileTrade } from '../fileTrade';
import { between, eachOf, sortedBy, type Work } from '../work';

const SPACES_AND_PUNCTUATION = /[\s!-/:-@[-`{-~]/g;
const NO_AMOUNT_TO_COMPARE = Number.MAX_SAFE_INTEGER;

/** An amount becomes a whole number of its smallest unit, which compares exactly. */
const comparable = <T extends { instrument: string; pnl: Amount | null }>(trade: T) => ({
  trade,
  name: foldForSearch(trade.instrument).replace(SPACES_AND_PUNCTUATION, ''),
  units: trade.pnl === null ? null : Math.round(Number(trade.pnl) * 10 ** MAX_PLACES),
});

type Comparable<T extends Trade | FileTrade> = ReturnType<typeof comparable<T>>;

function candidate(own: Comparable<Trade>, theirs: Comparable<FileTrade>, isBrokers: boolean) {
  const [logged, imported] = [own.trade, theirs.trade];
  if (logged.direction !== imported.direction) return null;

  const [a, b] = [own.units, theirs.units];
  const amountGap = a === null || b === null ? NO_AMOUNT_TO_COMPARE : Math.abs(a - b);
  const isNearInAmount = amountGap * 10 <= Math.max(Math.abs(a ?? 0), Math.abs(b ?? 0));
  const isSameInstrument =
    own.name !== '' &&
    theirs.name !== '' &&
    (own.name.startsWith(theirs.name) || theirs.name.startsWith(own.name));
  const isCalledBreakeven =
    logged.result === 'breakeven' || (isBrokers && imported.result === 'breakeven');
  const fits =
    logged.result === imported.result
      ? isSameInstrument || isNearInAmount
      : isSameInstrument && isCalledBreakeven;
  const timeGap = Math.abs(logged.loggedAt - imported.closedAt);
  return fits ? { logged, imported, amountGap, timeGap } : null;
}

/** Pairs one day's trades: the closest amounts first, then the closest times. */
export function* pairUp(
  logged: Trade[],
  imported: FileTrade[],
  isBrokers: (trade: Trade) => boolean,
): Work<Map<FileTrade, Trade>> {
  const pairs = new Map<FileTrade, Trade>();
  if (logged.length === 0) return pairs;

  const theirs = imported.map(comparable);
  const candidates: NonNullable<ReturnType<typeof candidate>>[] = [];
  for (const own of logged.map(comparable)) {
    const hasBrokersFigures = isBrokers(own.trade);
    for (const other of theirs) {
      const found = candidate(own, other, hasBrokersFigures);
      if (found) candidates.push(found);
    }
    yield 0;
  }
  const byTime = yield* between(
    0,
    0,
    sortedBy(candidates, ({ timeGap }) => timeGap),
  );
  const closestFirst = yield* between(
    0,
    0,
    sortedBy(byTime, ({ amountGap }) => amountGap),
  );

  const taken = new Set<Trade>();
  yield* eachOf(closestFirst, (pair) => {
    if (taken.has(pair.logged) || pairs.has(pair.imported)) return;
    taken.add(pair.logged);
    pairs.set(pair.imported, pair.logged);
  });
  return pairs;
}
