const MINUTES_IN_DAY = 24 * 60;

const minuteOf = (time: string) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

const minutesIn = ({ windows }) =>
  windows.flatMap((window) => {
    const [start, end] = window.map(minuteOf);
    const length = end > start ? end - start : end + MINUTES_IN_DAY - start;
    return Array.from({ length }, (_, index) => (start + index) % MINUTES_IN_DAY);
  });

const isInside = (inner, outer) => new Set([...inner, ...outer]).size === new Set(outer).size;

const noHigher = (next, old) => next <= old;

const NO_LOOSER = {
  hours: (next, old, zone) =>
    (next.zone ?? zone) === (old.zone ?? zone) && isInside(minutesIn(next), minutesIn(old)),
  days: isInside,
  pauseAfter: (next, old) => next.losses <= old.losses && next.minutes >= old.minutes,
};

/** Today's limits after a save: each takes the saved value only if that is looser in no way. */
export const tighter = (todays, saved, zone: string) =>
  Object.fromEntries(
    Object.entries(todays).map(([name, old]) => {
      const next = saved[name];
      return [name, next && (!old || (NO_LOOSER[name] ?? noHigher)(next, old, zone)) ? next : old];
    }),
  );
