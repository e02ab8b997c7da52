import { mondayOf } from './calendar';
import { isStrict } from './model';

/** For each trade, its versions that count: as it is (or null), and in strict mode as it was. */
const versionsWhere = (model, counts) =>
  model.trades
    .map(({ current, earlier }) => [
      ...(isStrict(model) ? earlier.filter(counts) : []),
      current && counts(current) ? current : null,
    ])
    .filter((versions) => versions.some(Boolean));

/** In the order saved. */
export const todaysTrades = (model) =>
  versionsWhere(model, ({ date, counts }) => counts && date === model.user.today.date).sort(
    (a, b) => a.findLast(Boolean).order - b.findLast(Boolean).order,
  );

const netOf = (trades, pick) =>
  trades.reduce((sum, versions) => sum + pick(...versions.map((one) => one?.pnl ?? 0)), 0);

const reaches = (value: number, limit: number | null) => limit !== null && value >= limit;

export function isWeekLost(model, limit: number | null) {
  const monday = mondayOf(model.user.today.date);
  const trades = limit ? versionsWhere(model, ({ date }) => mondayOf(date) === monday) : [];
  const netsToCome = new Map<string, number>();
  for (const trade of trades.map((versions) => versions.at(-1))) {
    if (trade?.date > model.user.today.date)
      netsToCome.set(trade.date, (netsToCome.get(trade.date) ?? 0) + (trade.pnl ?? 0));
  }
  const gainsToCome = [...netsToCome.values()].reduce((sum, net) => sum + Math.max(0, net), 0);
  return reaches(gainsToCome - netOf(trades, Math.min), limit);
}

/** The most that has been lost since any moment at which the day was up. */
const givenBack = (trades) =>
  Math.max(
    ...trades.map((_, index) =>
      netOf(trades.slice(0, index), Math.max) > 0 ? -netOf(trades.slice(index), Math.min) : 0,
    ),
  );

/** Each limit that is met, in the order of reasons. */
export function limitsMet(model) {
  const { limits } = model.user.today;
  const trades = todaysTrades(model);
  const losses = trades.filter((versions) => versions.some((one) => one?.result === 'loss')).length;
  const isMet = {
    loss: limits.firstLoss && losses > 0,
    loss_limit: reaches(-netOf(trades, Math.min), limits.lossLimit),
    weekly_loss: isWeekLost(model, limits.weeklyLoss),
    give_back: reaches(givenBack(trades), limits.giveBack),
    max_losses: reaches(losses, limits.maxLosses),
    profit_target: reaches(netOf(trades, Math.max), limits.profitTarget),
    max_trades: reaches(trades.length, limits.maxTrades),
  };
  return Object.keys(isMet).filter((reason) => isMet[reason]);
}
