import { Button } from '@/components/Button';
import { catchUp } from '@/services/session';
import { useCommand } from '@/store/useCommand';
import { useOverview } from '@/store/useOverview';

import { TurnOnBlocker } from './TurnOnBlocker';
import { WarningCard } from './WarningCard';

const WORDS = {
  off: { title: 'The blocker is off', message: 'Your trading apps are not being locked.' },
  stalled: {
    title: 'The blocker is not running',
    message: 'It is switched on, but is locking nothing. Switch it off and on again.',
  },
  // The service may well be running, and switching it off while closed would end the streak.
  unreachable: {
    title: 'The blocker is not answering',
    message: 'Your apps may not lock or unlock as they should. If this lasts, restart your phone.',
  },
};

function CheckAgain() {
  const { run, busy } = useCommand(catchUp);
  return <Button variant="outline" label="Check again" busy={busy} onPress={() => void run()} />;
}

/** Nothing while the blocker is running; otherwise what is wrong, and its remedy. */
export function BlockerWarning({ brief = false }: { brief?: boolean }) {
  const health = useOverview((overview) => overview.health);
  if (health === 'running') return null;

  return (
    <WarningCard {...WORDS[health]}>
      {health === 'unreachable' ? <CheckAgain /> : <TurnOnBlocker brief={brief} />}
    </WarningCard>
  );
}
