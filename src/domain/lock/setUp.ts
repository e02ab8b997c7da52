import type { AppChoice, DaySession, LocalTime, ResetSetting } from '../model';
import { resetOf } from '../time/reset';
import { firstCheckpoint } from './checkpoint';
import type { Calendar, Ledger } from './ledger';
import { placeDay } from './placeDay';
import { chooseApps } from './protectedApps';
import { applySettings, type Settings } from './settings';

export interface SetUp extends Settings {
  apps: AppChoice[];
}

/** The first day on this phone, for a new profile or among restored days. */
export function firstDay(
  stored: readonly DaySession[],
  reset: ResetSetting,
  localTime: LocalTime,
): Pick<Calendar, 'days' | 'checkpoint'> {
  const { days, date } = placeDay(stored, localTime.now, resetOf(reset, localTime.region.zone));
  return { days, checkpoint: firstCheckpoint(date, localTime) };
}

export function startLedger(profileId: string, setUp: SetUp, localTime: LocalTime): Ledger {
  const { traderType, limits, strict, reset, rules, apps } = setUp;
  const { days, checkpoint } = firstDay([], reset, localTime);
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
      currency: null,
      createdAt: localTime.now,
    },
    pending: null,
    rules: [],
    apps: [],
    trades: [],
    submitted: { sessionDate: checkpoint.date, items: [] },
  };
  return chooseApps(applySettings(empty, { rules }, localTime), apps);
}
