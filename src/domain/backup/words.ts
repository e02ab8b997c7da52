import moment from 'moment-timezone';

import { counted } from '../counted';
import type { DayDate, Instant, LocalTime, Region } from '../model';
import { formatCount } from '../money/amount';
import { datesLabel } from '../review/journalDates';
import type { JournalFilter } from '../review/journalFilter';
import { RESULT_PLURALS } from '../review/journalWords';

const stamp = ({ now, region }: LocalTime) =>
  moment.tz(now, region.zone).format('YYYY-MM-DD-HHmmss');

export const backupFileName = (localTime: LocalTime) => `dawnlatch-backup-${stamp(localTime)}.zip`;

export const asideFileName = (localTime: LocalTime) => `dawnlatch-damaged-${stamp(localTime)}.zip`;

export const asideFolderName = (localTime: LocalTime, id: string) => `${stamp(localTime)}-${id}`;

export const csvFileName = (localTime: LocalTime) => `dawnlatch-trades-${stamp(localTime)}.csv`;

export const diagnosticsFileName = (localTime: LocalTime) =>
  `dawnlatch-diagnostics-${stamp(localTime)}.txt`;

/** "7 January 2027" */
export const formatBackupDate = (at: Instant, region: Region): string =>
  moment.tz(at, region.zone).format('D MMMM YYYY');

/** "12,500 trades" */
export const countedInFull = (count: number, one: string, region: Region): string =>
  counted(count, one).replace(String(count), formatCount(count, region));

const OLD_AFTER_DAYS = 30;

export function backupAge(at: Instant, { now, region }: LocalTime) {
  const dayOf = (instant: Instant) => moment.tz(instant, region.zone).startOf('day');
  const days = dayOf(now).diff(dayOf(at), 'days');
  const words = days > 1 ? `${formatCount(days, region)} days ago` : ['Today', 'Yesterday'][days];
  return { words, isOld: days > OLD_AFTER_DAYS };
}

/** "Losses · 4 – 10 Jan · “gold”". Empty when the filter leaves nothing out. */
export function describeFilter(filter: JournalFilter, today: DayDate): string {
  const { instrument, result, range, tag } = filter;
  const words = filter.search.trim();
  return [
    instrument,
    result && RESULT_PLURALS[result],
    range && datesLabel(range, today),
    tag && `Tagged ${tag}`,
    words && `“${words}”`,
  ]
    .filter(Boolean)
    .join(' · ');
}
