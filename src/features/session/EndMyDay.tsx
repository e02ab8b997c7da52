import { useState } from 'react';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { lockConsequence } from '@/features/shared/lockWords';
import { endDay } from '@/services/session';
import { useLocalTime } from '@/store/useClock';
import { useCommand } from '@/store/useCommand';
import { useSession } from '@/store/useOverview';

import { HeroLink } from './HeroLink';

function Confirmation({ onDismiss }: { onDismiss: () => void }) {
  const today = useSession((session) => session.today);
  const localTime = useLocalTime();
  const { run, busy, error } = useCommand(endDay);

  return (
    <ConfirmDialog
      visible
      title="End your day?"
      message={`${lockConsequence(today, localTime)} This cannot be undone.`}
      confirmLabel="End and lock"
      dismissLabel="Not yet"
      busy={busy}
      error={error ?? undefined}
      onConfirm={() => void run()}
      onDismiss={onDismiss}
    />
  );
}

/** Shown only while the session is open, so its dialog goes when the day closes or resets. */
export function EndMyDay() {
  const [isAsking, setAsking] = useState(false);

  return (
    <>
      <HeroLink
        tone="brand"
        icon="weather-night"
        label="End my day"
        onPress={() => setAsking(true)}
      />
      {isAsking && <Confirmation onDismiss={() => setAsking(false)} />}
    </>
  );
}
