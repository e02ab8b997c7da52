import { contains, plusDays } from './calendar';
import { lockNow, readClocks, startNextDayEarly } from './model';

function markClosedDay(model, mark: 'switchedOff' | 'unguarded') {
  if (!model.user) return;
  // A date that starts early may itself have been closed, under a clock that was ahead.
  if (model.user.days.get(plusDays(model.user.today.date, 1))?.reason) startNextDayEarly(model);
  const lock = lockNow(model);
  if (lock) model.user.days.get(lock.date)[mark] = true;
}

function noteMove({ user }) {
  if (user) user.today.clockMoved = true;
}

/** Each follows a step on the phone, and returns what its result must hold. */
export const onPhone = {
  launch(model, { app }) {
    const { user, now } = model;
    if (!model.serviceOn || !user?.apps.has(app)) return { covered: false };
    const { today } = user;
    if (today.state === 'open' && contains(today, now)) {
      // Only the app can notice a move of the clock that the service was not there to see.
      return today.isOver && today.movedUnseen ? {} : { covered: Boolean(today.isOver) };
    }
    if (now < today.from) return { covered: true };

    readClocks(model);
    if (model.known < user.apps.get(app)) {
      startNextDayEarly(model);
      user.attempts.push({ at: now, date: lockNow(model)?.date, isNew: true });
    }
    return { covered: true };
  },

  wait(model, { until }) {
    model.uptime += Date.parse(until) - model.now;
    model.now = Date.parse(until);
  },

  setClock(model, { to }) {
    model.now = Date.parse(to);
    noteMove(model);
    if (model.serviceOn) readClocks(model);
    else if (model.user) model.user.today.movedUnseen = true;
  },

  setZone(model, { zone }) {
    model.zone = zone;
    noteMove(model);
  },

  service(model, { on }) {
    model.serviceOn = on;
    const wasOffThisBoot = !model.lastRead.restartedSince;
    readClocks(model);
    if (!on) markClosedDay(model, 'switchedOff');
    else if (wasOffThisBoot) markClosedDay(model, 'unguarded');
  },

  kill: () => undefined,

  reboot(model, { offUntil }) {
    model.now = offUntil ? Date.parse(offUntil) : model.now;
    model.uptime = 0;
    model.lastRead.restartedSince = true;
    if (model.serviceOn) readClocks(model);
  },
};
