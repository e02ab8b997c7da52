import { type ReactNode, useState } from 'react';

import { HeroCard } from '@/components/HeroCard';
import type { IconName } from '@/components/Icon';
import type { AccessKind } from '@/domain/lock/accessTable';
import { formatTimeFromNow } from '@/domain/time/words';
import { useGuard } from '@/features/shared/useGuard';
import { useLocalTime } from '@/store/useClock';
import { useSession } from '@/store/useOverview';

import { BreakSheet } from './BreakSheet';
import { CheckInPrompt } from './CheckInPrompt';
import { type HeroLink, HeroLinks, type HeroTone } from './HeroLinks';
import { LockSummary } from './LockSummary';
import { OpenFigures } from './OpenFigures';
import { type Rest, USUAL_BREAK } from './rest';

interface Face {
  tone: HeroTone;
  icon: IconName;
  eyebrow: string;
  trailing?: string;
  content: ReactNode;
  links: HeroLink[];
}

/** One card stays mounted through every state, so that it eases its colour. */
export function SessionCard({ onPositionHelp }: { onPositionHelp: () => void }) {
  const kind = useSession(({ today }) => today.access.kind);
  const until = useSession(({ today }) => today.access.until);
  const used = useSession(({ today }) => `${today.used} / ${today.limits.maxTradesPerDay} trades`);
  const localTime = useLocalTime();
  const { isGuarding } = useGuard();

  // What was chosen for one session must not be confirmed in the next.
  const session = useSession(({ today }) => `${today.day.date} ${today.access.inSession}`);
  const [sheet, setSheet] = useState<{ first: Rest; session: string } | null>(null);
  if (sheet && sheet.session !== session) setSheet(null);

  const offer = (first: Rest, icon: IconName, label: string): HeroLink => ({
    icon,
    label,
    onPress: () => setSheet({ first, session }),
  });
  const endDay = offer('day', 'weather-night', 'End my day');
  const timeOff = offer('timeOff', 'calendar-blank-outline', 'Time off');
  const help: HeroLink = {
    icon: 'lifebuoy',
    label: 'Position still open?',
    onPress: onPositionHelp,
  };
  const locked = {
    tone: 'night',
    content: <LockSummary />,
    links: [help, timeOff],
  } satisfies Partial<Face>;

  const faces: Record<AccessKind, Face> = {
    checklist: {
      tone: 'caution',
      icon: 'weather-sunset-up',
      eyebrow: isGuarding ? 'Apps locked' : 'Checklist first',
      content: <CheckInPrompt />,
      links: [{ ...timeOff, label: 'Take time off instead' }],
    },
    open: {
      tone: 'brand',
      icon: 'lock-open-variant-outline',
      eyebrow: 'Session open',
      trailing: `Locks at ${formatTimeFromNow(until, localTime)}`,
      content: <OpenFigures />,
      links: [offer(USUAL_BREAK, 'pause-circle-outline', 'Take a break'), endDay],
    },
    paused: {
      ...locked,
      icon: 'pause-circle-outline',
      eyebrow: 'Paused',
      trailing: used,
      links: [help, endDay],
    },
    day_off: { ...locked, icon: 'beach', eyebrow: 'Day off' },
    closed: { ...locked, icon: 'weather-night', eyebrow: 'Session closed', trailing: used },
  };
  const { content, links, ...card } = faces[kind];

  return (
    <>
      <HeroCard {...card}>
        {content}
        <HeroLinks tone={card.tone} links={links} />
      </HeroCard>
      {sheet && <BreakSheet first={sheet.first} onDismiss={() => setSheet(null)} />}
    </>
  );
}
