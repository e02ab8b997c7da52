import { setImmediate as promisesSettled } from 'node:timers/promises';

import type { Phone } from '../../../test/phone/phone';

type Callback = (...args: unknown[]) => void;

const FRAME_MS = 16;
const IDLE = { didTimeout: false, timeRemaining: () => 50 };

/** The app's timers. They run on the simulated phone's clock, so a wait takes no real time. */
export function createTimers(phone: Phone, report: (error: unknown) => void) {
  const waiting = new Map<number, { run: () => void; at: number; every: number | null }>();
  const elapsed = () => phone.clocks().elapsed;
  let lastId = 0;

  // No delay is under a millisecond, so that a timer which sets itself again lets time pass.
  function add(run: () => void, delay: unknown, repeats = false) {
    const after = Math.max(1, Math.ceil(Number(delay)) || 0);
    waiting.set(++lastId, { run, at: elapsed() + after, every: repeats ? after : null });
    return lastId;
  }

  const cancel = (id: number) => void waiting.delete(id);
  const waitUntil = (at: number) => phone.wait(Math.max(0, at - elapsed()));

  async function advance(milliseconds: number) {
    const end = elapsed() + milliseconds;
    for (;;) {
      await promisesSettled();
      const [next] = [...waiting].sort(([, a], [, b]) => a.at - b.at);
      if (!next || next[1].at > end) return waitUntil(end);
      const [id, timer] = next;
      waitUntil(timer.at);
      if (timer.every === null) cancel(id);
      else timer.at = elapsed() + timer.every;
      try {
        timer.run();
      } catch (error) {
        report(error);
      }
    }
  }

  return {
    advance,
    globals: {
      setTimeout: (run: Callback, delay: unknown, ...args: unknown[]) =>
        add(() => run(...args), delay),
      setInterval: (run: Callback, delay: unknown, ...args: unknown[]) =>
        add(() => run(...args), delay, true),
      requestAnimationFrame: (run: Callback) => add(() => run(elapsed()), FRAME_MS),
      clearTimeout: cancel,
      clearInterval: cancel,
      cancelAnimationFrame: cancel,
      nativePerformanceNow: elapsed,
    },
    idleCallbacks: {
      requestIdleCallback: (run: Callback) => add(() => run(IDLE), 0),
      cancelIdleCallback: cancel,
    },
  };
}

export type Timers = ReturnType<typeof createTimers>;
