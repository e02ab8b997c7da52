import { Button } from '@/components/Button';
import { counted } from '@/domain/counted';
import { causeOf, isDiskFull } from '@/domain/failure';
import { WarningCard } from '@/features/blocker/WarningCard';
import type { Overview } from '@/services/overview';
import { catchUp } from '@/services/session';
import { useCommand } from '@/store/useCommand';
import { useOverview } from '@/store/useOverview';

const LOW_ON_ROOM = {
  title: 'Your phone is almost full',
  message: 'Everything is saved so far. Free some storage soon, so that it stays that way.',
};

function wordsOf({ cause, unsavedTrades }: NonNullable<Overview['saveFailure']>) {
  const why = isDiskFull(cause)
    ? 'Your phone has no free storage.'
    : `Your phone’s storage gave an error (${causeOf(cause)}).`;
  const remedy = isDiskFull(cause) ? 'Make some room' : 'Try again';
  if (unsavedTrades === 0) {
    return {
      title: 'Nothing can be saved',
      message: `${why} Locked apps stay locked meanwhile. ${remedy} to carry on.`,
    };
  }
  const [are, they, them] =
    unsavedTrades === 1 ? ['is', 'It counts', 'it'] : ['are', 'They count', 'them'];
  return {
    title: `${counted(unsavedTrades, 'trade')} ${are} not saved yet`,
    message: `${they} today, but could be lost if Dawnlatch closes. ${why} ${remedy} to save ${them}.`,
  };
}

/** Nothing while saves work and there is room to spare. */
export function StorageWarning() {
  const failure = useOverview((overview) => overview.saveFailure);
  const isLowOnRoom = useOverview((overview) => overview.isLowOnRoom);
  const { run, busy } = useCommand(catchUp);
  if (!failure && !isLowOnRoom) return null;

  return (
    <WarningCard {...(failure ? wordsOf(failure) : LOW_ON_ROOM)}>
      {failure && (
        <Button variant="outline" label="Try again" busy={busy} onPress={() => void run()} />
      )}
    </WarningCard>
  );
}
