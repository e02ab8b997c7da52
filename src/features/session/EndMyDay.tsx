import { useState } from 'react';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { useLockConsequence } from '@/features/shared/useLockConsequence';
import { endDay } from '@/services/session';

import { useCommand } from '@/store/useCommand';
import { useSession } from '@/store/useOverview';

import { HeroLink } from './HeroLink';

function Confirmation({ onDismiss }: { onDismiss: () => void }) {
  const today = useSession((session) => session.today);
  const consequenceOf = useLockConsequence();
  const { run, busy, error } = useCommand(endDay);

  return (
    <ConfirmDialog
      visible
      title="End your day?"
      message={`${consequenceOf(today.day.endsAt).full} This cannot be undone.`}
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
