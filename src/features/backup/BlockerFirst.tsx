import { TurnOnBlocker } from '@/features/blocker/TurnOnBlocker';
import { WarningCard } from '@/features/blocker/WarningCard';
import { useOverview } from '@/store/useOverview';

/** For a backup whose day is still closed. Nothing while the blocker is running. */
export function BlockerFirst() {
  const health = useOverview((overview) => overview.health);
  if (health === 'running') return null;

  return (
    <WarningCard
      title={health === 'off' ? 'Turn on the blocker first' : 'Switch the blocker off and on first'}
      message="Today is closed in this backup. Without the blocker it is unguarded, and does not add to your streak."
    >
      <TurnOnBlocker brief />
    </WarningCard>
  );
}
