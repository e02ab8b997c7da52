import { pauseLeft, timeOffEnd } from './access';
import { endOf, mondayOf, plusDays } from './calendar';
import { resetOf } from './days';
import { isWeekLost, limitsMet } from './limits';
import { isStrict, REFUSED } from './model';

export function close({ user, now }, reason: string) {
  Object.assign(user.today, { state: 'closed', reason, closedAt: now });
}

/** In real time: today's countdown, and the days between. */
function startOf(model, date: string) {
  const { today } = model.user;
  const eve = plusDays(date, -1);
  const at = eve === today.date ? today.until : endOf(eve, ...resetOf(model));
  return model.real + Math.max(at, today.until) - model.now;
}

export function checkLimits(model) {
  const { user } = model;
  if (user.today.state !== 'open') return;
  const met = limitsMet(model);
  if (met.length > 0) close(model, met[0]);
  if (met.includes('weekly_loss')) {
    const monday = mondayOf(user.today.date);
    const until = startOf(model, plusDays(monday, 7));
    user.weekOff = { monday, limit: user.today.limits.weeklyLoss, until, isForgiven: false };
  }
}

/** A typing slip must not cost a week. */
export function reviewWeekOff(model) {
  const { weekOff, today } = model.user;
  if (weekOff?.monday !== mondayOf(today.date)) return;
  if (isWeekLost(model, weekOff.limit)) weekOff.isForgiven = false;
  else if (!isStrict(model)) weekOff.isForgiven = true;
}

export function takeTimeOff(model, { until: date }) {
  const { user } = model;
  if (date <= user.today.date || date > plusDays(user.today.date, 14)) return REFUSED;
  const endSoFar = user.weekOff?.isForgiven ? user.timeOffUntil : timeOffEnd(model);
  if (startOf(model, date) <= endSoFar) return REFUSED;
  user.timeOffUntil = startOf(model, date);
  return user.today.state === 'open' ? close(model, 'manual') : undefined;
}

export function pauseFor(model, length: number) {
  const { user, real } = model;
  const left = pauseLeft(model);
  user.pause = {
    date: (left > 0 ? user.pause : user.today).date,
    until: real + Math.max(length, left),
  };
}
