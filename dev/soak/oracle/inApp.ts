import { DAY } from './calendar';
import { checklistOf, reasonToClose, tighter } from './limits';
import { isStrict, newUser } from './model';

const REFUSED = { refused: true };

const todaysRecord = ({ user }) => user.days.get(user.today.date);

function close(model, reason) {
  const { today } = model.user;
  todaysRecord(model).reason = reason;
  Object.assign(today, { state: 'closed', realEnd: model.known + today.until - model.now });
}

function checkLimits(model) {
  const reason = model.user.today.state === 'open' && reasonToClose(model, todaysRecord(model));
  if (reason) close(model, reason);
}

const outcomeOf = ({ result, pnl }) => ({ result, pnl: pnl && result === 'loss' ? -pnl : pnl });

function lacksAmount(model, { result, pnl }) {
  const { lossLimit, profitTarget } = todaysRecord(model).limits;
  return (lossLimit || profitTarget) && result !== 'breakeven' && pnl === null;
}

function changeTrade(model, n: number, current) {
  const trade = model.trades[n - 1];
  if (!trade?.current) return REFUSED;
  const isTodays = trade.date === model.user.today.date;
  if (isTodays && current && lacksAmount(model, current)) return REFUSED;
  if (isTodays && isStrict(model)) trade.first ??= trade.current;
  trade.current = current;
  return checkLimits(model);
}

function remember({ user, known }, step) {
  for (const key of Object.keys(user.limits)) {
    if (key in step) user.limits = { ...user.limits, [key]: step[key] };
  }
  for (const key of ['resetTime', 'resetZone']) if (key in step) user[key] = step[key];
  if (step.strict) user.strictUntil = Infinity;
  if (step.strict === false) user.strictUntil = Math.min(user.strictUntil, known + DAY);
}

/** Each follows a step in the app, and returns a refusal if there must be one. */
export const inApp = {
  onboard(model, step) {
    model.user = { ...newUser(), apps: new Map(step.apps.map((app) => [app, Infinity])) };
    remember(model, step);
  },

  checklist(model) {
    const { today, days, limits, rules } = model.user;
    if (today.state !== 'pre_checklist') return REFUSED;
    const { date, from, until } = today;
    const day = days.get(date) ?? { date, from, until, limits, reason: null };
    days.set(date, { ...day, checklist: checklistOf(day.limits, rules) });
    today.state = 'open';
    return checkLimits(model);
  },

  trade(model, step) {
    const { date, state } = model.user.today;
    if (state === 'pre_checklist' || lacksAmount(model, step)) return REFUSED;
    model.trades.push({ date, afterClose: state === 'closed', current: outcomeOf(step) });
    return checkLimits(model);
  },

  editTrade: (model, step) => changeTrade(model, step.n, outcomeOf(step)),
  deleteTrade: (model, { n }) => changeTrade(model, n, null),
  endDay: (model) => (model.user.today.state === 'open' ? close(model, 'manual') : REFUSED),

  addRule(model, { text }) {
    model.user.rules.push(text);
    // The Rules form saves its limits along with its rules.
    return inApp.settings(model, {});
  },

  settings(model, step) {
    remember(model, step);
    const day = todaysRecord(model);
    if (day && !day.reason) day.limits = tighter(day.limits, model.user.limits);
    return checkLimits(model);
  },

  protect(model, step) {
    const { apps, today } = model.user;
    const unticked = [...apps.keys()].filter(
      (app) => apps.get(app) === Infinity && !step.apps.includes(app),
    );
    if (today.state === 'closed' && unticked.length > 0) return REFUSED;
    for (const app of unticked) {
      if (isStrict(model)) apps.set(app, model.known + DAY);
      else apps.delete(app);
    }
    for (const app of step.apps) apps.set(app, Infinity);
    return undefined;
  },

  deleteAll(model) {
    if (model.user.today.state === 'closed' || isStrict(model)) return REFUSED;
    model.user = null;
    model.trades = model.trades.map(() => ({ current: null }));
    return undefined;
  },
};
