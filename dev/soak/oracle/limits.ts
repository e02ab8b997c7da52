import { isStrict } from './model';

export const checklistOf = ({ maxTrades, firstLoss, lossLimit, maxLosses, profitTarget }, rules) =>
  [
    `I know my max trades: ${maxTrades}`,
    firstLoss && 'I accept the first loss ends the day',
    lossLimit && `I know my daily loss limit: ${lossLimit}.00`,
    maxLosses && `I know my max losses: ${maxLosses}`,
    profitTarget && `I stop at my profit target: ${profitTarget}.00`,
    ...rules,
  ].filter(Boolean);

const lower = (a, b) => (a === null || (b !== null && b < a) ? b : a);

export const tighter = (a, b) => ({
  maxTrades: lower(a.maxTrades, b.maxTrades),
  firstLoss: a.firstLoss || b.firstLoss,
  lossLimit: lower(a.lossLimit, b.lossLimit),
  maxLosses: lower(a.maxLosses, b.maxLosses),
  profitTarget: lower(a.profitTarget, b.profitTarget),
});

/** For each trade that counts, the versions of it that do. A deleted version is null. */
export const countedTrades = (model, date: string) =>
  model.trades
    .filter((trade) => trade.date === date && !trade.afterClose)
    .map(({ current, first }) => (first && isStrict(model) ? [current, first] : [current]))
    .filter((versions) => versions.some(Boolean));

export function reasonToClose(model, { date, limits }) {
  const trades = countedTrades(model, date);
  const losses = trades.filter((versions) => versions.some((v) => v?.result === 'loss')).length;
  const net = (pick) =>
    trades.reduce((sum, versions) => sum + pick(...versions.map((v) => v?.pnl ?? 0)), 0);
  const reaches = (value, limit) => limit !== null && value >= limit;

  if (limits.firstLoss && losses > 0) return 'loss';
  if (reaches(-net(Math.min), limits.lossLimit)) return 'loss_limit';
  if (reaches(losses, limits.maxLosses)) return 'max_losses';
  if (reaches(net(Math.max), limits.profitTarget)) return 'profit_target';
  return reaches(trades.length, limits.maxTrades) ? 'max_trades' : null;
}
