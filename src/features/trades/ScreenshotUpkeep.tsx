import { useEffect } from 'react';
import { useStore } from 'zustand';

import { Dialog } from '@/components/Dialog';
import { Text } from '@/components/Text';
import { sweepScreenshots } from '@/services/screenshots';
import { useAppStore } from '@/store/appStore';

/** By then Home has been drawn and has done its reads. */
export const SWEEP_DELAY_MS = 3000;

/** Tidies the screenshot folder after start-up, and reports copies that failed. */
export function ScreenshotUpkeep() {
  const { runner, lostScreenshotsStore } = useAppStore();
  const { count } = useStore(lostScreenshotsStore);

  useEffect(() => {
    const timer = setTimeout(() => void sweepScreenshots(runner), SWEEP_DELAY_MS);
    return () => clearTimeout(timer);
  }, [runner]);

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
        {`Your trade is saved. Check that your phone has free storage, then edit the trade to add ${it} again.`}
      </Text>
    </Dialog>
  );
}
