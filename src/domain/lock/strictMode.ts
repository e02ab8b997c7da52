import type { Instant, ProtectedApp, SteadyTime } from '../model';
import { type Calendar, dayInForce } from './ledger';
import { deadlineAfter } from './steadyTime';

const COOLING_OFF_MS = 24 * 60 * 60 * 1000;

/** When something loosened now in strict mode takes effect. */
export const afterCoolingOff = (calendar: Calendar, now: Instant): SteadyTime =>
  deadlineAfter(calendar.checkpoint, now, COOLING_OFF_MS);

const isDue = ({ checkpoint }: Calendar, deadline: SteadyTime | null) =>
  deadline !== null && deadline <= checkpoint.steady;

export const hasLeft = (calendar: Calendar, app: ProtectedApp): boolean =>
  isDue(calendar, app.leavesAt);

/** Where the switch stands; strict mode itself stays on for a day after it is switched off. */
export const isStrictChosen = ({ profile }: Calendar): boolean =>
  profile.strict && profile.strictEndsAt === null;

export function chooseStrict<T extends Calendar>(calendar: T, on: boolean, now: Instant): T {
  if (on === isStrictChosen(calendar)) return calendar;
  const strictEndsAt = on ? null : afterCoolingOff(calendar, now);
  return { ...calendar, profile: { ...calendar.profile, strict: true, strictEndsAt } };
}

export const endStrictIfDue = <T extends Calendar>(calendar: T): T =>
  isDue(calendar, calendar.profile.strictEndsAt)
    ? { ...calendar, profile: { ...calendar.profile, strict: false, strictEndsAt: null } }
    : calendar;

/** A deadline set while the clocks could not be read is late by any jump, which can be years. */
export function capDeadlines(calendar: Calendar): Calendar {
  const { profile, apps, checkpoint } = calendar;
  const { startsAt, endsAt } = dayInForce(calendar);
  const cap = (deadline: SteadyTime | null, longest: number) =>
    deadline === null ? null : Math.min(deadline, checkpoint.steady + longest);
  return {
    ...calendar,
    profile: { ...profile, strictEndsAt: cap(profile.strictEndsAt, COOLING_OFF_MS) },
    apps: apps.map((app) => ({ ...app, leavesAt: cap(app.leavesAt, COOLING_OFF_MS) })),
    checkpoint: { ...checkpoint, lockEndsAt: cap(checkpoint.lockEndsAt, endsAt - startsAt) },
  };
}
