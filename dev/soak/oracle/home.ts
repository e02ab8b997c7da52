import { accessOf, usableFrom } from './access';
import { updateApps } from './apps';
import { countdownOf } from './calendar';
import { checklistLength } from './inApp';
import { todaysTrades } from './limits';
import { isStrict, limitsToday } from './model';
import { isOnlyCorrected, readClocks } from './time';
import { checkBlocker } from './verdicts';

/** Follows the app coming to the front, and returns what Home must show. */
export function home(model) {
  readClocks(model);
  const { user, now, phone } = model;
  if (!user) return { state: 'onboarding' };

  updateApps(model);
  checkBlocker(model);
  Object.assign(user, {
    knownDays: user.days.filter((day) => day !== user.today),
    openedAt: model.real,
    movedSinceOpened: false,
    wasStrict: isStrict(model),
  });

  const { date, state, reason, until, checklist } = user.today;
  const access = accessOf(model);
  const opensAt = access === 'paused' ? usableFrom(model) : null;
  return {
    date,
    state,
    reason,
    used: todaysTrades(model).length,
    max: limitsToday(model).maxTrades,
    countdown: countdownOf(until - now),
    paused: access === 'paused',
    pausedFor: opensAt && countdownOf(opensAt - now),
    dayOff: access === 'dayOff',
    clockMoved: now !== phone.clock && !isOnlyCorrected(model),
    checklist: { length: state === 'pre_checklist' ? checklistLength(model) : checklist },
    apps: [...user.apps.keys()].sort(),
    blockerWarning: phone.service !== 'running',
  };
}
