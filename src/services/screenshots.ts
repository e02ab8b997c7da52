import type { PickedPicture } from '@/device/pictures/pictureDevice';
import { MAX_SCREENSHOTS } from '@/domain/forms/tradeForm';
import { changeScreenshots } from '@/domain/lock/trades';

import { clearIdleScratch } from './backup/scratch';
import { onceSetUp } from './command';
import { readTrade } from './journal';
import { newId } from './newId';
import { perRun } from './perRun';
import type { Runner } from './runner';
import { readDrafts } from './tradeDrafts';

const LAST_SWEEP = 'screenshotsSwept';

/** What a sweep must leave alone: files that await their record, and picks that await a copy. */
const inUse = perRun(() => ({ names: new Set<string>(), pickHolds: 0 }));

const leaveToNextSweep = () => undefined;

async function clearIdlePicks(runner: Runner) {
  const drafts = await readDrafts(runner).catch(leaveToNextSweep);
  const isIdle = inUse(runner).pickHolds === 0 && drafts?.every(({ picked }) => !picked.length);
  if (isIdle) await runner.device.gallery.clearPicks().catch(leaveToNextSweep);
}

/** Keeps the picker's temporary copies. They go with the last hold, unless a draft has some. */
export function holdPicks(runner: Runner): () => Promise<void> {
  inUse(runner).pickHolds++;
  return () => {
    inUse(runner).pickHolds--;
    return clearIdlePicks(runner);
  };
}

/** Keeps sweeps off these files while `work` writes them and then their records. */
export async function whileRecording<T>(
  runner: Runner,
  names: string[],
  work: () => Promise<T>,
): Promise<T> {
  const held = inUse(runner).names;
  names.forEach((name) => held.add(name));
  try {
    return await work();
  } finally {
    names.forEach((name) => held.delete(name));
  }
}

/** For files whose records are gone. Never fails. */
export async function removeFiles({ device }: Runner, names: string[]): Promise<void> {
  await Promise.all(names.map((name) => device.screenshots.remove(name).catch(leaveToNextSweep)));
}

const record = (runner: Runner, tradeId: string, files: { id: string; fileUri: string }[]) =>
  runner.run({
    ...onceSetUp((ledger, { now }) => {
      const added = files.map(({ id, fileUri }) => ({ id, tradeId, fileUri, createdAt: now }));
      return changeScreenshots(ledger, tradeId, (kept) =>
        [...kept, ...added].slice(0, MAX_SCREENSHOTS),
      );
    }),
    tradeId,
  });

/**
 * Copies pictures to a trade that is already saved, outside the queue of commands, so that no lock
 * waits for a file. Never fails: gives the number of pictures that the trade did not get.
 */
export async function attachScreenshots(
  runner: Runner,
  tradeId: string,
  pictures: (PickedPicture & { id?: string })[],
): Promise<number> {
  const files = pictures.map(({ id = newId(), ...picture }) => ({
    picture,
    id,
    fileUri: `${id}.${picture.extension}`,
  }));
  const names = files.map(({ fileUri }) => fileUri);

  async function attach() {
    const copies = await Promise.allSettled(
      files.map(({ picture, fileUri }) => runner.device.screenshots.copyIn(picture, fileUri)),
    );
    const copied = files.filter((_, index) => copies[index]?.status === 'fulfilled');
    // A command can fail after it has saved, so the stored trade says which files to keep.
    if (copied.length > 0) await Promise.allSettled([record(runner, tradeId, copied)]);
    const trade = await readTrade(runner, tradeId);
    const lost = names.filter(
      (name) => !trade?.screenshots.some(({ fileUri }) => fileUri === name),
    );
    await removeFiles(runner, lost);
    return trade ? lost.length : 0;
  }

  const releasePicks = holdPicks(runner);
  return whileRecording(runner, names, attach)
    .catch(() => pictures.length)
    .finally(releasePicks);
}

async function removeUnrecorded(runner: Runner) {
  const { screenshots, flags } = runner.device;
  const repository = await runner.repository();
  const records = await repository.countScreenshots();
  const state = `${records}:${await screenshots.revision()}`;
  if (state === (await flags.getItem(LAST_SWEEP))) return;

  // In this order, a file that is being attached is either still held or already recorded.
  const files = await screenshots.list();
  const held = [...inUse(runner).names];
  const wanted = new Set([...held, ...(await repository.readScreenshotNames())]);
  const strays = files.filter((name) => !wanted.has(name));
  for (const name of strays) {
    // A restore may have claimed the name since.
    if (!inUse(runner).names.has(name)) await screenshots.remove(name).catch(leaveToNextSweep);
  }

  const isSettled = held.length === 0 && strays.length === 0;
  if (isSettled && records > 0) await flags.setItem(LAST_SWEEP, state);
}

/**
 * Deletes files that have no record, and what the picker, a backup or a restore left behind. The
 * folder is listed only if it or the records have changed since they last agreed. Never fails.
 */
export async function sweepScreenshots(runner: Runner): Promise<void> {
  await Promise.all([
    clearIdlePicks(runner),
    clearIdleScratch(runner),
    removeUnrecorded(runner).catch(leaveToNextSweep),
  ]);
}
