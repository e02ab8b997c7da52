import { useState } from 'react';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { formatTimeAndDay } from '@/domain/time/words';
import { endDay } from '@/services/session';
import { useCommand } from '@/store/useCommand';
import { useOccasion, useSession } from '@/store/useView';

import { HeroLink } from './HeroLink';

function Confirmation({ onDismiss }: { onDismiss: () => void }) {
  const endsAt = useSession(({ today }) => today.endsAt);
  const until = formatTimeAndDay(endsAt, useOccasion());
  const { run, busy, error } = useCommand(endDay);

  return (
    <ConfirmDialog
      visible
      title="End your day?"
      message={`Your apps lock until ${until}, and this cannot be undone. Close open positions or set their stops first.`}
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
