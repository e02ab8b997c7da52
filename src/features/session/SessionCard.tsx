import { HeroCard } from '@/components/HeroCard';
import { formatTimeFromNow } from '@/domain/time/words';
import { useLocalTime } from '@/store/useClock';
import { useSession, useOverview } from '@/store/useOverview';

import { CheckInPrompt } from './CheckInPrompt';
import { ClosedSummary } from './ClosedSummary';
import { EndMyDay } from './EndMyDay';
import { HeroLink } from './HeroLink';
import { OpenFigures } from './OpenFigures';
import { isGuarding } from '@/features/shared/isGuarding';

/** Each state returns a HeroCard from here, so that one card stays mounted and eases its colour. */
export function SessionCard({ onPositionHelp }: { onPositionHelp: () => void }) {
  const state = useSession(({ today }) => today.day.state);
  const endsAt = useSession(({ today }) => today.access.until);
  const used = useSession(({ today }) => `${today.used} / ${today.limits.maxTradesPerDay} trades`);
  const localTime = useLocalTime();
  const guarding = useOverview(isGuarding);

  switch (state) {
    case 'pre_checklist':
      return (
        <HeroCard
          tone="caution"
          icon="weather-sunset-up"
          eyebrow={guarding ? 'Apps locked' : 'Checklist first'}
        >
          <CheckInPrompt />
        </HeroCard>
      );
    case 'open':
      return (
        <HeroCard
          tone="brand"
          icon="lock-open-variant-outline"
          eyebrow="Session open"
          trailing={`Locks at ${formatTimeFromNow(endsAt, localTime)}`}
        >
          <OpenFigures />
          <EndMyDay />
        </HeroCard>
      );
    case 'closed':
      return (
        <HeroCard tone="night" icon="weather-night" eyebrow="Session closed" trailing={used}>
          <ClosedSummary />
          <HeroLink
            tone="night"
            icon="lifebuoy"
            label="Position still open?"
            onPress={onPositionHelp}
          />
        </HeroCard>
      );
  }
}
