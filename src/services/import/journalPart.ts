import type { Repository } from '@/db/repository';
import { planParts } from '@/domain/backup/journal';
import type { FileTrade } from '@/domain/import/fileTrade';
import type { JournalPart, UndoStep } from '@/domain/import/plan/records';
import { eachOf } from '@/domain/import/work';
import type { DayDate, DaySession, Instant, Trade } from '@/domain/model';
import { addDays } from '@/domain/time/dates';
import { DAY } from '@/domain/time/units';

import { paced, partOf, readInPieces, type Report } from './pace';

const IDS_A_READ = 400;
const DAYS_A_READ = 64;
/** A new day must fit between its neighbours, and a day can be a week long. */
const NEIGHBOURING_DAYS = 8;
/** How far a trade's day can be from its time, when a file names the day. */
const REACH_IN_DAYS = 3;

/** Days since 1970, in UTC. */
const dayNumberAt = (at: Instant) => Math.floor(at / DAY);
const dayNumberOf = (date: DayDate) => dayNumberAt(Date.parse(date));
const dateOf = (dayNumber: number) => addDays('1970-01-01', dayNumber);

/** The days around these, and the trades of each that a trade could be put on or taken from. */
async function readAround(repository: Repository, dayNumbers: Set<number>, report: Report) {
  const blocks = new Set<number>();
  for (const number of dayNumbers) {
    blocks.add(Math.floor((number - NEIGHBOURING_DAYS) / DAYS_A_READ) * DAYS_A_READ);
    blocks.add(Math.floor((number + NEIGHBOURING_DAYS) / DAYS_A_READ) * DAYS_A_READ);
  }
  function isInReach({ startsAt, endsAt }: DaySession) {
    const last = dayNumberAt(endsAt) + REACH_IN_DAYS;
    for (let number = dayNumberAt(startsAt) - REACH_IN_DAYS; number <= last; number++) {
      if (dayNumbers.has(number)) return true;
    }
    return false;
  }

  const days: DaySession[] = [];
  const trades: Trade[] = [];
  for (const [done, first] of [...blocks].sort((a, b) => a - b).entries()) {
    const range = { from: dateOf(first), to: dateOf(first + DAYS_A_READ - 1) };
    const found = await repository.readDays(range);
    days.push(...found);
    const wanted = found.filter((day) => day.tally.trades > 0 && isInReach(day));
    for (const { from, to } of planParts(wanted)) {
      report(done / blocks.size);
      const part = wanted.filter(({ date }) => date >= from && date <= to);
      const lists = await Promise.all(part.map(({ date }) => repository.readTradesOn(date)));
      lists.flat().forEach((trade) => trades.push(trade));
    }
  }
  return { days, trades };
}

export async function readForImport(
  repository: Repository,
  fileTrades: FileTrade[],
  report: Report,
): Promise<JournalPart> {
  const read = <Found>(ids: string[], query: (ids: string[]) => Promise<Found[]>, at: number) =>
    readInPieces(ids, IDS_A_READ, query, partOf(report, at, at + 0.15));
  const each = <Item>(items: Item[], at: number, visit: (item: Item) => void) =>
    paced(eachOf(items, visit), partOf(report, at, at));

  const keys: string[] = [];
  const dayNumbers = new Set<number>();
  await each(fileTrades, 0, ({ rows }) => {
    for (const { key, closedAt } of rows) {
      keys.push(key);
      dayNumbers.add(dayNumberAt(closedAt));
    }
  });

  const holders = new Set<string>();
  await each(await read(keys, repository.readHoldersOf, 0), 0.15, (id) => holders.add(id));
  const knownRows = await read([...holders], repository.readImportedRows, 0.15);
  await each(knownRows, 0.3, ({ closedAt }) => dayNumbers.add(dayNumberAt(closedAt)));
  const dates = await read([...holders], repository.readDatesOf, 0.3);
  dates.forEach((date) => dayNumbers.add(dayNumberOf(date)));

  const { days, trades } = await readAround(repository, dayNumbers, partOf(report, 0.45, 0.85));
  const others: string[] = [];
  await each(trades, 0.85, ({ id }) => holders.has(id) || others.push(id));
  const otherRows = await read(others, repository.readImportedRows, 0.85);
  return { days, trades, rows: knownRows.concat(otherRows) };
}

export async function readForUndo(
  repository: Repository,
  steps: UndoStep[],
  report: Report,
): Promise<JournalPart> {
  const ids = steps.map(({ id }) => id);
  const dates = await readInPieces(ids, IDS_A_READ, repository.readDatesOf, partOf(report, 0, 0.2));
  const dayNumbers = new Set(dates.map(dayNumberOf));
  for (const step of steps) {
    if ('was' in step) dayNumbers.add(dayNumberAt(step.was.loggedAt));
  }
  return { ...(await readAround(repository, dayNumbers, partOf(report, 0.2, 1))), rows: [] };
}
