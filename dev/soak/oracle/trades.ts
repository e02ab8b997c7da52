import { accessOf } from './access';
import { MINUTE, mondayOf } from './calendar';
import { checkLimits, pauseFor, reviewWeekOff } from './closing';
import { dayDated, dayHolding } from './days';
import { isStrict, limitsToday, REFUSED } from './model';

let saves = 0;

function lacksAmount(model, { result, pnl }) {
  const { lossLimit, profitTarget, weeklyLoss, giveBack } = limitsToday(model);
  return (lossLimit || profitTarget || weeklyLoss || giveBack) && result !== 'breakeven' && !pnl;
}

/** Pauses go by the trades as they stand, even in strict mode. */
function pauseAfterLoss(model, loss) {
  const { today } = model.user;
  const rule = today.state === 'open' && today.limits.pauseAfter;
  if (!rule) return;
  const run = model.trades
    .map(({ current }) => current)
    .filter((one) => one?.date === today.date && one.result !== 'breakeven')
    .sort((a, b) => a.order - b.order)
    .slice(-rule.losses);
  const losses = run.filter(({ result }) => result === 'loss');
  if (run.at(-1) === loss && losses.length === rule.losses) pauseFor(model, rule.minutes * MINUTE);
}

function replace(model, trade, next) {
  const { current: old, earlier } = trade;
  const isThisWeeks = old && mondayOf(old.date) === mondayOf(model.user.today.date);
  if (isThisWeeks && isStrict(model) && !earlier.some(({ date }) => date === old.date)) {
    earlier.push(old);
  }
  trade.current = next;
  if ([old?.date, next?.date].includes(model.user.today.date)) checkLimits(model);
  reviewWeekOff(model);
}

function dateFor(model, old, at: number) {
  if (at === old?.at) return old.date;
  return at > model.now ? null : dayHolding(model, at).date;
}

function isBeforeClose(model, date: string, at: number) {
  const day = dayDated(model, date);
  if (day === model.user.today) return day.state === 'open';
  return day.reason ? at <= day.closedAt : day.checklist > 0 || !day.wasOff;
}

function save(model, trade, step) {
  const { user, now } = model;
  const old = trade.current;
  const at = step.at ? Date.parse(step.at) : (old?.at ?? now);
  const date = dateFor(model, old, at);
  const isTodays = date === user.today.date;
  const isLogged = isTodays && old?.date !== date;
  if (!date || (isTodays && lacksAmount(model, step))) return REFUSED;
  if (isLogged && accessOf(model) === 'checklist') return REFUSED;

  const { result, pnl } = step;
  const stays = old?.date === date;
  const counts = stays && (isTodays || at === old.at) ? old.counts : isBeforeClose(model, date, at);
  const place = { date, order: stays ? old.order : ++saves, counts };
  replace(model, trade, { ...place, at, result, pnl: pnl && result === 'loss' ? -pnl : pnl });
  if (isLogged) user.promptTimerFrom = null;
  if (isLogged || old?.result !== 'loss') pauseAfterLoss(model, trade.current);
  return undefined;
}

export const tradeSteps = {
  trade(model, step) {
    model.trades.push({ current: null, earlier: [] });
    const refusal = save(model, model.trades.at(-1), step);
    if (refusal) model.trades.pop();
    return refusal;
  },

  editTrade(model, step) {
    const trade = model.trades[step.n - 1];
    return trade?.current ? save(model, trade, step) : REFUSED;
  },

  deleteTrade(model, { n }) {
    const trade = model.trades[n - 1];
    return trade?.current ? replace(model, trade, null) : REFUSED;
  },
};
