import { Button } from '@/components/Button';
import { Logo } from '@/components/Logo';
import { Screen } from '@/components/Screen';
import { formatDay } from '@/domain/review/dateWords';
import { formatLongDate } from '@/domain/time/words';
import { BlockerWarning } from '@/features/blocker/BlockerWarning';
import { WarningCard } from '@/features/blocker/WarningCard';
import { StreakButton } from '@/features/history/StreakButton';
import { WeekStrip } from '@/features/history/WeekStrip';
import { AppsCard } from '@/features/protected-apps/AppsCard';
import { isGuarding } from '@/features/shared/isGuarding';
import { LimitsLeft } from '@/features/session/LimitsLeft';
import { SessionCard } from '@/features/session/SessionCard';
import { StrictSign } from '@/features/session/StrictSign';
import { TodaysRules } from '@/features/session/TodaysRules';
import { TodaysTrades } from '@/features/session/TodaysTrades';
import { useAnnounceClose } from '@/features/session/useAnnounceClose';
import { useBackToLauncher } from '@/features/session/useBackToLauncher';
import type { TabProps } from '@/screens/routes';
import { useOpenDates } from '@/store/useJournalFilter';
import { useSession, useOverview } from '@/store/useOverview';
import { useCramped, useNarrow } from '@/theme/useCramped';

import { Suggestions } from './Suggestions';

const MAIN_ACTIONS = {
  pre_checklist: {
    route: 'Checklist',
    icon: 'format-list-checks',
    label: 'Complete checklist to unlock',
  },
  open: { route: 'LogTrade', icon: 'plus', label: 'Log trade' },
  closed: { route: 'LogTrade', variant: 'outline', label: 'Log a late trade' },
} as const;

export function HomeScreen({ navigation }: TabProps<'Home'>) {
  const state = useSession(({ today }) => today.day.state);
  const date = useSession(({ today }) => today.day.date);
  const hasApps = useSession(({ ledger }) => ledger.apps.length > 0);
  const guarding = useOverview(isGuarding);
  const cramped = useCramped();
  const narrow = useNarrow();
  const openDates = useOpenDates(() => navigation.navigate('Journal'));
  useAnnounceClose();
  useBackToLauncher(state !== 'open');

  const { route, ...mainAction } = MAIN_ACTIONS[state];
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
      footer={<Button {...mainAction} onPress={() => navigation.navigate(route)} />}
    >
      <BlockerWarning />
      {!hasApps && (
        <WarningCard title="No apps are protected" message="Dawnlatch has nothing to lock yet.">
          <Button variant="outline" label="Choose apps" onPress={openApps} />
        </WarningCard>
      )}
      <SessionCard onPositionHelp={() => navigation.navigate('OpenPosition')} />
      <StrictSign />
      <Suggestions navigation={navigation} />
      {state === 'open' && (
        <>
          <LimitsLeft />
          <TodaysRules />
        </>
      )}
      {state === 'closed' && week}
      <TodaysTrades onOpen={openTrade} onSeeAll={openJournal} />
      {guarding && <AppsCard onPress={openApps} />}
      {state !== 'closed' && week}
    </Screen>
  );
}
