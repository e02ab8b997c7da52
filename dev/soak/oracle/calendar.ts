// The app does this with moment-timezone. Here it is Intl, so that the two cannot share a fault.

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const isoDate = (at: number) => new Date(at).toISOString().slice(0, 10);

export const plusDays = remembered((date: string, days: number) =>
  isoDate(Date.parse(date) + days * DAY),
);

export const contains = ({ from, until }, at: number) => from <= at && at < until;

export const countdownOf = (left: number) =>
  [left / HOUR, (left % HOUR) / MINUTE, (left % MINUTE) / SECOND]
    .map((part) => String(Math.floor(part)).padStart(2, '0'))
    .join(':');

/** Monday is 1. */
export const weekdayOf = (date: string) => new Date(date).getUTCDay() || 7;

export const mondayOf = (date: string) => plusDays(date, 1 - weekdayOf(date));

function remembered(work) {
  const answers = new Map();
  return (...question) => {
    const key = question.join();
    if (!answers.has(key)) answers.set(key, work(...question));
    return answers.get(key);
  };
}

const wallClockIn = remembered(
  (timeZone) =>
    new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'medium' }),
);

const offsetAt = (at: number, zone: string) =>
  Date.parse(`${wallClockIn(zone).format(at).replace(' ', 'T')}Z`) - at;

/** A time that is repeated falls on its first pass, and one that is skipped falls later. */
export const instantOf = remembered((date: string, time: string, zone: string) => {
  const onTheWall = Date.parse(`${date}T${time}Z`);
  const [byOldOffset, byNewOffset] = [-DAY, DAY].map(
    (away) => onTheWall - offsetAt(onTheWall + away, zone),
  );
  const exists = (at: number) => at + offsetAt(at, zone) === onTheWall;
  return [byOldOffset, byNewOffset].find(exists) ?? byOldOffset;
});

export const endOf = (date: string, time: string, zone: string): number =>
  instantOf(time < '12:00' ? plusDays(date, 1) : date, time, zone);

export function dateByClock(at: number, time: string, zone: string): string {
  let date = isoDate(at - 2 * DAY);
  while (endOf(date, time, zone) <= at) date = plusDays(date, 1);
  return date;
}
