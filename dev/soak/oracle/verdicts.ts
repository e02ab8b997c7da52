import { accessOf } from './access';
import { DAY, MINUTE } from './calendar';
import { isStrict } from './model';

/** Of a longer time with no word from the app or the blocker, the later days may go unjudged. */
const JUDGED_FOR = 33 * DAY;

/** What it does to the day that the blocker stays as it is for this long. */
export function judgeBlocker(model, length: number, silentFor = 0) {
  const { user, phone } = model;
  if (phone.service === 'running') return;
  const access = accessOf(model);
  if (silentFor < JUDGED_FOR || isStrict(model)) user.today.isStored = true;
  const marks = silentFor < JUDGED_FOR ? user.today.marks : user.today.possibleMarks;
  if (phone.service === 'off' && isStrict(model) && access !== 'usable') {
    marks.add('switchedOff');
  }
  if (access !== 'closed') return;
  user.unguardedFor += length;
  user.today.unguardedFor += length;
  // The rules do not say whether short outages add up.
  if (user.today.unguardedFor > 5 * MINUTE) user.today.possibleMarks.add('unguarded');
  if (user.unguardedFor > 5 * MINUTE) marks.add('unguarded');
}

/** The app checks the blocker with each command. */
export function checkBlocker(model) {
  const { today } = model.user;
  judgeBlocker(model, 0);
  if (today.state === 'closed' && model.phone.service !== 'running') today.marks.add('unguarded');
}

function verdictWith({ checklist }, attempts: number, marks: string[]) {
  if (attempts > 0 || marks.includes('switchedOff')) return 'broken';
  if (!checklist) return 'neutral';
  return marks.includes('unguarded') ? 'unguarded' : 'clean';
}

export const verdictsAllowed = (day) => [
  verdictWith(day, day.attempts.least, [...day.marks]),
  verdictWith(day, day.attempts.least, [...day.marks, ...day.possibleMarks]),
];

export function streakOf(days, today: string) {
  const runs = days
    .filter((day) => day.date <= today)
    .map((day) => ({ clean: '+', broken: ' ' })[day.verdict] ?? '')
    .join('')
    .split(' ')
    .map((run) => run.length);
  return { streak: runs.at(-1), best: Math.max(...runs) };
}
