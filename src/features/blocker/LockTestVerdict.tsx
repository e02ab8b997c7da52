import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';

import { Dialog } from '@/components/Dialog';
import { type HelpPoint, HelpPoints } from '@/components/HelpPoints';
import { IconBadge } from '@/components/IconBadge';
import { Text } from '@/components/Text';
import { LOCK_TEST_MS } from '@/domain/lock/lockTest';
import { finishLockTest, type LockTestResult } from '@/services/lockTest';
import { useCommand } from '@/store/useCommand';
import { useOverview } from '@/store/useOverview';
import { usePreference } from '@/store/usePreference';

import { AFTER_A_FAILED_TEST } from './help';

const VERDICTS: Record<
  LockTestResult['outcome'],
  { title: string; message: (app: string) => string; remedies?: HelpPoint[] }
> = {
  covered: {
    title: 'The lock works',
    message: (app) => `${app} was covered, as it will be whenever it is locked.`,
  },
  uncovered: {
    title: 'The lock did not work',
    message: (app) => `${app} was not covered. Try these, and test again after each.`,
    remedies: AFTER_A_FAILED_TEST,
  },
  unknown: {
    title: 'The test has no result',
    message: () => 'The blocker is not answering. Restart your phone, then test again.',
  },
};

/** Ends a test on the trader's return, or once its time is up, and says how it went. */
export function LockTestVerdict() {
  const isTesting = useOverview(({ session }) => !!session?.ledger.checkpoint.lockTest);
  const [, setPassed] = usePreference('lockTestPassed');
  const [result, setResult] = useState<LockTestResult | null>(null);
  const { run } = useCommand(finishLockTest);

  function show(found: LockTestResult | null) {
    if (found?.outcome === 'covered') setPassed(true);
    if (found) setResult(found);
  }

  const finish = useEffectEvent(() => {
    if (isTesting) void run().then(show);
  });

  // Android may have ended the app while the broker was in front.
  useEffect(() => finish(), []);

  useEffect(() => {
    if (!isTesting) return;
    const timer = setTimeout(() => finish(), LOCK_TEST_MS);
    const returns = AppState.addEventListener('change', (state) => {
      if (state === 'active') finish();
    });
    return () => {
      clearTimeout(timer);
      returns.remove();
    };
  }, [isTesting]);

  if (!result) return null;
  const { title, message, remedies } = VERDICTS[result.outcome];
  return (
    <Dialog
      visible
      title={title}
      trailing={result.outcome === 'covered' && <IconBadge icon="shield-check-outline" />}
      dismissLabel="Done"
      onDismiss={() => setResult(null)}
    >
      <Text color="inkSoft">{message(result.appLabel)}</Text>
      {remedies && <HelpPoints points={remedies} />}
    </Dialog>
  );
}
