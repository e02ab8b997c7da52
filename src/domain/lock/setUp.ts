import type { DaySession, LocalTime, ResetSetting } from '../model';
import { resetOf } from '../time/reset';
import type { Calendar, Ledger, Checkpoint } from './ledger';
import { placeDay } from './placeDay';
import { type AppChoice, chooseApps } from './protectedApps';
import { applySettings, type Settings } from './settings';

export interface SetUp extends Settings {
  apps: AppChoice[];
}

/** The first look at this phone, for a new profile or for restored days. */
export function firstLook(
  stored: readonly DaySession[],
  reset: ResetSetting,
  { now, region }: LocalTime,
): Pick<Calendar, 'days' | 'checkpoint'> {
  const { days, date } = placeDay(stored, now, resetOf(reset, region.zone));
  const checkpoint: Checkpoint = {
    date,
    seenAt: now,
    hold: null,
    sighting: null,
    steady: 0,
    lockEndsAt: null,
    missedLog: false,
    ticks: [],
    unloggedVisit: null,
  };
  const isLeftOpen = (day: DaySession) => day.date === date && day.state === 'open';
  return {
    days: days.map((day) => (isLeftOpen(day) ? { ...day, state: 'pre_checklist' } : day)),
    checkpoint,
  };
}

export function startLedger(profileId: string, setUp: SetUp, localTime: LocalTime): Ledger {
  const { traderType, limits, strict, reset, rules, apps } = setUp;
  const { days, checkpoint } = firstLook([], reset, localTime);
  const empty: Ledger = {
    days,
    checkpoint,
    profile: {
      id: profileId,
      traderType,
      limits,
      ...reset,
      strict,
      strictEndsAt: null,
      createdAt: localTime.now,
    },
    pending: null,
    rules: [],
    apps: [],
    trades: [],
    submitted: { sessionDate: checkpoint.date, items: [] },
  };
  return chooseApps(applySettings(empty, { rules }, localTime), apps, localTime.now);
}
