import { useEffect, useState } from 'react';

import type { PickOutcome } from '@/device/pictures/pictureDevice';
import type { TradeDraft } from '@/domain/forms/tradeDraft';
import { MAX_SCREENSHOTS } from '@/domain/forms/tradeForm';
import type { Screenshot } from '@/domain/model';
import { newId } from '@/services/newId';
import { holdPicks } from '@/services/screenshots';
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
export function useScreenshotDraft(resumed: TradeDraft | null, stored = NONE) {
  const { runner } = useAppStore();
  const { gallery, screenshots } = runner.device;
  const [picked, setPicked] = useState(resumed?.picked ?? []);
  const [dropped, setDropped] = useState(resumed?.dropped ?? []);
  const [problem, setProblem] = useState<keyof typeof PROBLEMS | null>(null);
  const oneAtATime = useOneAtATime();

  useEffect(() => {
    const release = holdPicks(runner);
    return () => void release();
  }, [runner]);

  const tiles = [
    ...stored
      .filter((screenshot) => !dropped.includes(screenshot.id))
      .map((screenshot) => ({
        uri: screenshots.uriOf(screenshot.fileUri),
        drop: () => setDropped((others) => [...others, screenshot.id]),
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
    const added = outcome.pictures.slice(0, room).map((picture) => ({ ...picture, id: newId() }));
    setPicked((others) => [...others, ...added]);
    setProblem(outcome.pictures.length > room ? 'tooMany' : outcome.problem);
  }

  function remove(index: number) {
    tiles[index]?.drop();
    setProblem(null);
  }

  return {
    uris: tiles.map(({ uri }) => uri),
    hasRoom: room > 0,
    changed: picked.length + dropped.length > 0,
    message: problem && PROBLEMS[problem],
    picked,
    dropped,
    add,
    remove,
  };
}

export type ScreenshotDraft = ReturnType<typeof useScreenshotDraft>;
