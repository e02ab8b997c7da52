import type { SteadyTime } from '../model';
import { DAY, MINUTE } from '../time/units';
import { type Calendar, dayInForce } from './ledger';
import { COOLING_OFF_MS } from './strictMode';
import { MOST_DAYS_OFF } from './timeOff';
import { PAUSE_MINUTES } from './timeRuleTable';

/** A deadline set while the clocks could not be read is late by any jump, which can be years. */
export function capDeadlines(calendar: Calendar): Calendar {
  const { profile, apps, checkpoint } = calendar;
  const { pause, timeOff, steady } = checkpoint;
  const { startsAt, endsAt } = dayInForce(calendar);
  const cap = (deadline: SteadyTime, longest: number) => Math.min(deadline, steady + longest);
  const capCoolingOff = (deadline: SteadyTime | null) => deadline && cap(deadline, COOLING_OFF_MS);
  const longestTimeOff = endsAt - startsAt + (MOST_DAYS_OFF + 2) * DAY;
  return {
    ...calendar,
    profile: { ...profile, strictEndsAt: capCoolingOff(profile.strictEndsAt) },
    apps: apps.map((app) => ({ ...app, leavesAt: capCoolingOff(app.leavesAt) })),
    checkpoint: {
      ...checkpoint,
      pause: pause && { ...pause, endsAt: cap(pause.endsAt, PAUSE_MINUTES.max * MINUTE) },
      timeOff: timeOff.map((each) => ({ ...each, endsAt: cap(each.endsAt, longestTimeOff) })),
    },
  };
}
