import { regionOf } from './region';
import type { Keep } from './storage';

export interface ClockOptions {
  zone: string;
  /** Epoch milliseconds. */
  start: number;
  locale?: string;
  /** A running clock to follow between waits. Without one, only `wait` moves time. */
  realTime?: () => number;
}

export interface Timer {
  /** Milliseconds until it next fires, or null. It is asked again after every firing. */
  dueIn(): number | null;
  fire(): void;
}

const UPTIME_AT_START = 3_600_000;
const MOST_FIRINGS_AT_ONE_INSTANT = 10_000;

export function createClock(keep: Keep, options: ClockOptions) {
  const { zone, start, locale = 'en-US', realTime = () => 0 } = options;
  const state = keep('clock', { wall: start, elapsed: UPTIME_AT_START, boot: 1, zone });
  const timers: Timer[] = [];
  let followedTo = realTime();

  function advance(milliseconds: number) {
    state.wall += milliseconds;
    state.elapsed += milliseconds;
  }

  function read() {
    const passed = realTime() - followedTo;
    followedTo += passed;
    advance(passed);
    return { wall: state.wall, elapsed: state.elapsed, boot: state.boot };
  }

  function wait(milliseconds: number) {
    if (!(milliseconds >= 0)) throw new RangeError(`Cannot wait for ${milliseconds} ms.`);
    let left = milliseconds;
    for (let firings = 0; firings < MOST_FIRINGS_AT_ONE_INSTANT; firings++) {
      const delays = timers.map((timer) => Math.max(0, timer.dueIn() ?? Infinity));
      const soonest = Math.min(...delays);
      if (soonest > left) return advance(left);
      if (soonest > 0) firings = 0;
      advance(soonest);
      left -= soonest;
      timers[delays.indexOf(soonest)]?.fire();
    }
    throw new Error('A timer on the phone stays due however often it fires.');
  }

  return {
    locale,
    read,
    wait,
    now: () => read().wall,
    zone: () => state.zone,
    region: () => regionOf(locale, state.zone),
    addTimer: (timer: Timer) => void timers.push(timer),
    set(wall: number) {
      read();
      state.wall = wall;
    },
    setZone(next: string) {
      state.zone = next;
    },
    restart(offFor: number) {
      const { wall, boot } = read();
      Object.assign(state, { wall: wall + offFor, elapsed: 0, boot: boot + 1 });
    },
  };
}

export type PhoneClock = ReturnType<typeof createClock>;
