import type { DaySession, Occasion, ResetSetting } from '../model';
import { resetOf } from '../time/reset';
import type { Calendar, Ledger, Watch } from './ledger';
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
  { now, region }: Occasion,
): Pick<Calendar, 'days' | 'watch'> {
  const { days, date } = placeDay(stored, now, resetOf(reset, region.zone));
  const watch: Watch = {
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
    watch,
  };
}

export function startLedger(profileId: string, setUp: SetUp, occasion: Occasion): Ledger {
  const { traderType, limits, strict, reset, rules, apps } = setUp;
  const { days, watch } = firstLook([], reset, occasion);
  const empty: Ledger = {
    days,
    watch,
    profile: {
      id: profileId,
      traderType,
      limits,
      ...reset,
      strict,
      strictEndsAt: null,
      createdAt: occasion.now,
    },
    pending: null,
    rules: [],
    apps: [],
    trades: [],
    submitted: { sessionDate: watch.date, items: [] },
  };
  return chooseApps(applySettings(empty, { rules }, occasion), apps, occasion.now);
}
