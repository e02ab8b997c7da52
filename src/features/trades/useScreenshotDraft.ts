import { useEffect, useState } from 'react';

import type { PickedPicture, PickOutcome } from '@/device/pictures/pictureDevice';
import { MAX_SCREENSHOTS } from '@/domain/forms/tradeForm';
import type { Screenshot } from '@/domain/model';
import { attachScreenshots, holdPicks } from '@/services/screenshots';
import { useAppStore } from '@/store/appStore';
import { useOneAtATime } from '@/store/useOneAtATime';

const PROBLEMS = {
  denied: 'Dawnlatch was not allowed to open your gallery. You can still save the trade.',
  unreadable: 'A picture could not be read. Check your free storage. You can still save the trade.',
  tooMany: `A trade holds ${MAX_SCREENSHOTS} screenshots, so the rest were left out.`,
};
const NONE: Screenshot[] = [];
const UNREADABLE: PickOutcome = { pictures: [], problem: 'unreadable' };

/** A form's screenshots. No file is copied or deleted until the trade has been saved. */
export function useScreenshotDraft(stored = NONE) {
  const { runner, lostScreenshotsStore } = useAppStore();
  const { gallery, screenshots } = runner.device;
  const [picked, setPicked] = useState<PickedPicture[]>([]);
  const [dropped, setDropped] = useState<Screenshot[]>([]);
  const [problem, setProblem] = useState<keyof typeof PROBLEMS | null>(null);
  const oneAtATime = useOneAtATime();

  useEffect(() => {
    const release = holdPicks(runner);
    return () => void release();
  }, [runner]);

  const tiles = [
    ...stored
      .filter((screenshot) => !dropped.some(({ id }) => id === screenshot.id))
      .map((screenshot) => ({
        uri: screenshots.uriOf(screenshot.fileUri),
        drop: () => setDropped((others) => [...others, screenshot]),
      })),
    ...picked.map((picture) => ({
      uri: picture.uri,
      drop: () => setPicked((all) => all.filter((other) => other !== picture)),
    })),
  ];
  const room = Math.max(0, MAX_SCREENSHOTS - tiles.length);

  async function add() {
    const outcome = await oneAtATime(() => gallery.pick(room)).catch(() => UNREADABLE);
    if (!outcome) return;
    setPicked((others) => [...others, ...outcome.pictures.slice(0, room)]);
    setProblem(outcome.pictures.length > room ? 'tooMany' : outcome.problem);
  }

  function remove(index: number) {
    tiles[index]?.drop();
    setProblem(null);
  }

  /** Goes on after the form has closed. */
  async function attachTo(tradeId: string) {
    if (picked.length === 0) return;
    const lost = await attachScreenshots(runner, tradeId, picked);
    if (lost > 0) lostScreenshotsStore.setState(({ count }) => ({ count: count + lost }));
  }

  return {
    uris: tiles.map(({ uri }) => uri),
    hasRoom: room > 0,
    changed: picked.length + dropped.length > 0,
    message: problem && PROBLEMS[problem],
    dropped,
    add,
    remove,
    attachTo,
  };
}

export type ScreenshotDraft = ReturnType<typeof useScreenshotDraft>;
