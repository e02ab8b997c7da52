import { useEffect } from 'react';
import { useStore } from 'zustand';

import { Dialog } from '@/components/Dialog';
import { Text } from '@/components/Text';
import { finishSavedDrafts } from '@/services/draftPictures';
import { recordError } from '@/services/errorLog';
import { sweepScreenshots } from '@/services/screenshots';
import { useAppStore } from '@/store/appStore';

/** By then Home has been drawn and has done its reads. */
export const SWEEP_DELAY_MS = 3000;

/** Tidies the screenshot folder after start-up, resumes copies, and reports those that failed. */
export function ScreenshotUpkeep() {
  const { runner, overviewStore, lostScreenshotsStore } = useAppStore();
  const { count } = useStore(lostScreenshotsStore);
  const canSave = useStore(
    overviewStore,
    ({ overview }) => !!overview?.session && !overview.saveFailure,
  );

  useEffect(() => {
    const timer = setTimeout(() => void sweepScreenshots(runner), SWEEP_DELAY_MS);
    return () => clearTimeout(timer);
  }, [runner]);

  useEffect(() => {
    if (!canSave) return;
    finishSavedDrafts(runner).then(
      (lost) => lost && lostScreenshotsStore.setState((told) => ({ count: told.count + lost })),
      (error: unknown) => recordError(runner, error),
    );
  }, [runner, canSave, lostScreenshotsStore]);

  if (count === 0) return null;
  const [what, it] = count === 1 ? ['A screenshot', 'it'] : [`${count} screenshots`, 'them'];

  // Not a toast, which would replace the one that says the session has closed.
  return (
    <Dialog
      visible
      title={`${what} could not be added`}
      dismissLabel="OK"
      onDismiss={() => lostScreenshotsStore.setState({ count: 0 })}
    >
      <Text color="inkSoft">
        {`Your trade is kept. Check that your phone has free storage, then edit the trade to add ${it} again.`}
      </Text>
    </Dialog>
  );
}
