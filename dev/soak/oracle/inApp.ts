import { accessOf, isHeld } from './access';
import { DAY, MINUTE } from './calendar';
import { checkLimits, close, pauseFor, takeTimeOff } from './closing';
import { fixToday } from './days';
import { isStrict, limitsToday, newUser, REFUSED } from './model';
import { tighter } from './tighter';
import { settle } from './time';
import { tradeSteps } from './trades';

export const checklistLength = (model) =>
  Object.values(limitsToday(model)).filter(Boolean).length + model.user.ownRules;

const termsOf = (model) => JSON.stringify([model.user.today?.limits, isStrict(model)]);

function saveSettings(model, step) {
  const { user, real } = model;
  const termsBefore = termsOf(model);
  const takesTighter = user.today?.limits && !['closed', 'dayOff'].includes(accessOf(model));
  for (const key of Object.keys(user.limits)) {
    if (key in step) user.limits = { ...user.limits, [key]: step[key] };
  }
  for (const key of ['resetTime', 'resetZone']) if (key in step) user[key] = step[key];
  if (takesTighter) {
    user.today.limits = tighter(user.today.limits, user.limits, user.today.zone ?? model.seen.zone);
    fixToday(model);
  }
  // The save that switches strict mode on is not held back.
  settle(model);
  if (step.strict) user.strictUntil = Infinity;
  if (step.strict === false) user.strictUntil = Math.min(user.strictUntil, real + DAY);
  if (termsOf(model) !== termsBefore) checkLimits(model);
}

/** Each follows a step in the app, and returns a refusal if there must be one. */
export const inApp = {
  ...tradeSteps,
  settings: saveSettings,
  timeOff: takeTimeOff,

  onboard(model, step) {
    const apps = new Map(step.apps.map((app) => [app, Infinity]));
    model.user = { ...newUser(), apps, setUpAt: model.seen.clock };
    saveSettings(model, step);
  },

  checklist(model) {
    const { user } = model;
    if (accessOf(model) !== 'checklist') return REFUSED;
    fixToday(model);
    Object.assign(user.today, { state: 'open', checklist: checklistLength(model) });
    user.promptTimerFrom = null;
    return checkLimits(model);
  },

  endDay: (model) => (model.user.today.state === 'open' ? close(model, 'manual') : REFUSED),

  break: (model, { minutes }) =>
    model.user.today.state === 'open' ? pauseFor(model, minutes * MINUTE) : REFUSED,

  addRule(model) {
    model.user.ownRules++;
    // The Rules form saves its limits along with its rules.
    saveSettings(model, {});
  },

  protect(model, step) {
    const { apps } = model.user;
    const unticked = [...apps.keys()].filter(
      (app) => apps.get(app) === Infinity && !step.apps.includes(app),
    );
    if (isHeld(model) && unticked.length > 0) return REFUSED;
    for (const app of unticked) {
      if (isStrict(model)) apps.set(app, model.real + DAY);
      else apps.delete(app);
    }
    for (const app of step.apps) apps.set(app, Infinity);
    return undefined;
  },

  deleteAll(model) {
    if (isHeld(model) || isStrict(model)) return REFUSED;
    model.user = null;
    model.trades = model.trades.map(() => ({ current: null, earlier: [] }));
    return undefined;
  },
};
