import { TurnOnBlocker } from '@/features/blocker/TurnOnBlocker';
import { WarningCard } from '@/features/blocker/WarningCard';
import { useOverview } from '@/store/useOverview';

const WHILE_CLOSED =
  'Today is closed in this backup. Without the blocker it is unguarded, and does not add to your streak.';
const IN_STRICT_MODE =
  'In strict mode, restoring with the blocker off breaks today and ends your streak.';

/** For a backup that is strict, or whose day is still closed. Nothing while the blocker is running. */
export function BlockerFirst({ strict }: { strict: boolean }) {
  const health = useOverview((overview) => overview.health);
  if (health === 'running') return null;

  return (
    <WarningCard
      title={health === 'off' ? 'Turn on the blocker first' : 'Switch the blocker off and on first'}
      message={strict ? IN_STRICT_MODE : WHILE_CLOSED}
    >
      <TurnOnBlocker brief />
    </WarningCard>
  );
}
