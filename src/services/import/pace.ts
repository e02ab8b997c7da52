import type { Work } from '@/domain/import/work';

import type { Monitor } from '../backup/monitor';

/** Tells how much of a job is done, from 0 to 1. It throws if the job was cancelled. */
export type Report = (share: number) => void;

const LONGEST_STRETCH_MS = 25;

export const reportTo =
  (monitor: Monitor): Report =>
  (share) =>
    monitor.advance(Math.floor(share * 100), 100);

/** For the part of a job between two shares. */
export const partOf =
  (report: Report, from: number, to: number): Report =>
  (share) =>
    report(from + (to - from) * share);

/** Does the work, stopping often enough for the screen to draw and take a tap. */
export async function paced<Result>(work: Work<Result>, report: Report): Promise<Result> {
  for (let since = Date.now(); ;) {
    const step = work.next();
    if (step.done) return step.value;
    if (Math.abs(Date.now() - since) < LONGEST_STRETCH_MS) continue;
    report(step.value);
    await new Promise<void>((resume) => setTimeout(resume));
    since = Date.now();
  }
}

/** Reads for a few items at a time, so that no one answer is long to take in. */
export async function readInPieces<Item, Found>(
  items: Item[],
  size: number,
  read: (piece: Item[]) => Promise<Found[]>,
  report: Report,
): Promise<Found[]> {
  const found: Found[] = [];
  for (let done = 0; done < items.length; done += size) {
    report(done / items.length);
    for (const one of await read(items.slice(done, done + size))) found.push(one);
  }
  return found;
}
