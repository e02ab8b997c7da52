import { accessOf } from './access';
import { DAY, MINUTE } from './calendar';
import { isStrict } from './model';
import { isOnlyCorrected, passTime } from './time';

const USABLE = { covered: false };
const COVERED = { covered: true, asked: false };
const ASKED = { covered: true, asked: true };
const EITHER = {};

/** The blocker need not be after a move, on a day that comes a second time, or after a month. */
const isSureOfDay = ({ user, real }) =>
  !user.movedSinceOpened && !user.knownDays.includes(user.today) && real - user.openedAt < 30 * DAY;

function visit({ user, real }, { answer }) {
  const minutes = user.today.limits.promptAfter ?? Infinity;
  user.promptTimerFrom ??= real;
  if (real - user.promptTimerFrom < minutes * MINUTE) return USABLE;
  if (answer) user.promptTimerFrom = real;
  return ASKED;
}

/** What opening an app must show. `shown` settles only what the rules leave open. */
export function launch(model, step, shown) {
  const { user, phone } = model;
  const { app } = step;
  if (!user || phone.service !== 'running') return USABLE;
  passTime(model);
  if (user.apps.has(app)) user.today.isStored = true;

  const access = accessOf(model);
  const isNew = user.newApps.includes(app) && isStrict(model);
  const isKept = user.today.apps.has(app);
  if (!user.apps.has(app) && !isNew && !isKept) {
    if (user.newApps.includes(app) && user.wasStrict) return EITHER;
    return user.movedSinceOpened && user.days.some((day) => day.apps.has(app)) ? EITHER : USABLE;
  }

  if (access === 'usable') {
    const mayStayCovered =
      user.movedSinceOpened &&
      user.wasStrict &&
      !(isOnlyCorrected(model) && user.strictUntil === Infinity);
    if (mayStayCovered && shown.covered && !shown.asked) return EITHER;
    return user.apps.has(app) ? visit(model, step) : USABLE;
  }
  if (access === 'closed' || access === 'checklist') {
    const counts = model.real < user.apps.get(app);
    if (counts || isKept) user.today.attempts.most++;

    if (counts && isSureOfDay(model)) user.today.attempts.least++;
  }
  return COVERED;
}
