import { Button } from '@/components/Button';
import { Logo } from '@/components/Logo';
import { Screen } from '@/components/Screen';
import { ACCESS_TABLE, type AccessKind } from '@/domain/lock/accessTable';
import { isDoneForToday } from '@/domain/lock/reopening';
import { formatDay } from '@/domain/review/dateWords';
import { formatLongDate } from '@/domain/time/words';
import { BlockerWarning } from '@/features/blocker/BlockerWarning';
import { WarningCard } from '@/features/blocker/WarningCard';
import { StreakButton } from '@/features/history/StreakButton';
import { WeekStrip } from '@/features/history/WeekStrip';
import { AppsCard } from '@/features/protected-apps/AppsCard';
import { StorageWarning } from '@/features/recovery/StorageWarning';
import { BackToBroker } from '@/features/session/BackToBroker';
import { ClockNotice } from '@/features/session/ClockNotice';
import { LimitsLeft } from '@/features/session/LimitsLeft';
import { PauseAlertOffer } from '@/features/session/PauseAlertOffer';
import { SessionCard } from '@/features/session/SessionCard';
import { StrictSign } from '@/features/session/StrictSign';
import { TodaysRules } from '@/features/session/TodaysRules';
import { TodaysTrades } from '@/features/session/TodaysTrades';
import { useAnnounceLock } from '@/features/session/useAnnounceLock';
import { useBackToLauncher } from '@/features/session/useBackToLauncher';
import { useTopOnNews } from '@/features/session/useTopOnNews';
import { useGuard } from '@/features/shared/useGuard';
import type { TabProps } from '@/screens/routes';
import { useOpenDates } from '@/store/useJournalFilter';
import { useSession } from '@/store/useOverview';
import { useCramped, useNarrow } from '@/theme/useCramped';

import { Suggestions } from './Suggestions';

const LOG_LATE = { route: 'LogTrade', variant: 'outline', label: 'Log a late trade' } as const;

const MAIN_ACTIONS = {
  checklist: {
    route: 'Checklist',
    icon: 'format-list-checks',
    label: 'Complete checklist to unlock',
  },
  open: { route: 'LogTrade', icon: 'plus', label: 'Log trade' },
  paused: { route: 'LogTrade', variant: 'outline', label: 'Log trade' },
  day_off: LOG_LATE,
  closed: LOG_LATE,
} as const satisfies Record<AccessKind, object>;

export function HomeScreen({ navigation }: TabProps<'Home'>) {
  const kind = useSession(({ today }) => today.access.kind);
  const date = useSession(({ today }) => today.day.date);
  const isClockMoved = useSession(({ today }) => today.isClockMoved);
  const opensToday = useSession(({ today: { access } }) => access.covered && access.endsToday);
  const isOver = useSession(({ today }) => isDoneForToday(today.access));
  const { hasApps, isGuarding } = useGuard();
  const cramped = useCramped();
  const narrow = useNarrow();
  const openDates = useOpenDates(() => navigation.navigate('Journal'));
  const scroller = useTopOnNews(hasApps);
  const { covered, inSession } = ACCESS_TABLE[kind];
  useAnnounceLock(isGuarding);
  useBackToLauncher(covered);

  const { route, ...mainAction } = MAIN_ACTIONS[kind];
  const openStreak = () => navigation.navigate('Streak');
  const openApps = () => navigation.navigate('ProtectedApps');
  const openTrade = (tradeId: string) => navigation.navigate('TradeDetail', { tradeId });
  const openJournal = () => openDates({ from: date, to: date });

  const week = <WeekStrip onPress={openStreak} />;

  return (
    <Screen
      leading={!cramped && <Logo />}
      title="Today"
      subtitle={narrow ? formatDay(date, date) : formatLongDate(date)}
      trailing={<StreakButton onPress={openStreak} />}
      scrollRef={scroller}
      footer={
        <>
          <BackToBroker />
          <Button {...mainAction} onPress={() => navigation.navigate(route)} />
        </>
      }
    >
      <BlockerWarning />
      <StorageWarning />
      {!hasApps && (
        <WarningCard
          title="No apps are protected"
          message="Dawnlatch has nothing to lock on this phone."
        >
          <Button variant="outline" label="Choose apps" onPress={openApps} />
        </WarningCard>
      )}
      {isClockMoved && <ClockNotice />}
      <SessionCard onPositionHelp={() => navigation.navigate('OpenPosition')} />
      <StrictSign />
      {opensToday && <PauseAlertOffer />}
      <Suggestions navigation={navigation} />
      {inSession && !isOver && (
        <>
          <LimitsLeft />
          <TodaysRules />
        </>
      )}
      {isOver && week}
      <TodaysTrades onOpen={openTrade} onSeeAll={openJournal} />
      {isGuarding && <AppsCard onPress={openApps} />}
      {!isOver && week}
    </Screen>
  );
}
