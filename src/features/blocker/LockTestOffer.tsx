import { addDays } from '@/domain/time/dates';
import { type SuggesterProps, Suggestion } from '@/features/shared/Suggestion';
import { useProtectedApps } from '@/store/queries/apps';
import { useOverview, useSession } from '@/store/useOverview';
import { usePreference } from '@/store/usePreference';

import { useLockTest } from './useLockTest';

/** It can be put off, or it would hide the suggestions below it for good. */
const DAYS_PUT_OFF = 7;

/** Offers a test until one has passed. */
export function LockTestOffer({ otherwise }: SuggesterProps) {
  const [hasPassed] = usePreference('lockTestPassed');
  const [putOffUntil, putOff] = usePreference('lockTestPutOffUntil');
  const date = useSession(({ today }) => today.day.date);
  const isRunning = useOverview(({ health }) => health === 'running');
  const [app] = useProtectedApps().installed;
  const { run, error } = useLockTest();
  if (hasPassed || date < (putOffUntil ?? date) || !app || !(isRunning || error)) return otherwise;

  return (
    <Suggestion
      icon="shield-check-outline"
      title="Test the lock"
      subtitle={`See it cover ${app.label}. Your streak is safe.`}
      onPress={() => void run(app.packageId)}
      dismiss={{ label: 'Test it later', onPress: () => putOff(addDays(date, DAYS_PUT_OFF)) }}
      error={error}
    />
  );
}
