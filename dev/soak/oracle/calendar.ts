// The app does this with moment-timezone. Here it is Intl, so that the two cannot share a fault.

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

const isoDate = (at: number) => new Date(at).toISOString().slice(0, 10);

export const plusDays = (date: string, days: number) => isoDate(Date.parse(date) + days * DAY);

export const contains = ({ from, until }, at: number) => from <= at && at < until;

export const countdownOf = (left: number) =>
  [left / HOUR, (left % HOUR) / MINUTE, (left % MINUTE) / SECOND]
    .map((part) => String(Math.floor(part)).padStart(2, '0'))
    .join(':');

function offsetAt(at: number, timeZone: string) {
  const onTheWall = new Date(at).toLocaleString('sv-SE', { timeZone });
  return Date.parse(`${onTheWall.replace(' ', 'T')}Z`) - at;
}

/** A time that is repeated falls on its first pass, and one that is skipped falls later. */
function instantOf(onTheWall: number, zone: string) {
  const [byOldOffset, byNewOffset] = [-DAY, DAY].map(
    (away) => onTheWall - offsetAt(onTheWall + away, zone),
  );
  const exists = (at: number) => at + offsetAt(at, zone) === onTheWall;
  return [byOldOffset, byNewOffset].find(exists) ?? byOldOffset;
}

const knownEnds = new Map();

export function endOf(date: string, time: string, zone: string): number {
  const key = `${date} ${time} ${zone}`;
  if (!knownEnds.has(key)) {
    const endsOn = Number(time.slice(0, 2)) < 12 ? plusDays(date, 1) : date;
    knownEnds.set(key, instantOf(Date.parse(`${endsOn}T${time}Z`), zone));
  }
  return knownEnds.get(key);
}

export function dateByClock(at: number, time: string, zone: string): string {
  let date = isoDate(at - 2 * DAY);
  while (endOf(date, time, zone) <= at) date = plusDays(date, 1);
  return date;
}
