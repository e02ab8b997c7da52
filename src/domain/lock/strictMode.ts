import type { ProtectedApp, SteadyTime } from '../model';
import { DAY } from '../time/units';
import type { Calendar } from './ledger';
import { deadlineAfter } from './steadyTime';

export const COOLING_OFF_MS = DAY;

/** When something loosened now in strict mode takes effect. */
export const afterCoolingOff = (calendar: Calendar): SteadyTime =>
  deadlineAfter(calendar.checkpoint, COOLING_OFF_MS);

const isDue = ({ checkpoint }: Calendar, deadline: SteadyTime | null) =>
  deadline !== null && deadline <= checkpoint.steady;

export const hasLeft = (calendar: Calendar, app: ProtectedApp): boolean =>
  isDue(calendar, app.leavesAt);

/** Where the switch stands; strict mode itself stays on for a day after it is switched off. */
export const isStrictChosen = ({ profile }: Calendar): boolean =>
  profile.strict && profile.strictEndsAt === null;

export function chooseStrict<T extends Calendar>(calendar: T, on: boolean): T {
  if (on === isStrictChosen(calendar)) return calendar;
  const strictEndsAt = on ? null : afterCoolingOff(calendar);
  return { ...calendar, profile: { ...calendar.profile, strict: true, strictEndsAt } };
}

export const endStrictIfDue = <T extends Calendar>(calendar: T): T =>
  isDue(calendar, calendar.profile.strictEndsAt)
    ? { ...calendar, profile: { ...calendar.profile, strict: false, strictEndsAt: null } }
    : calendar;
