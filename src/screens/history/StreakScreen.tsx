import { useState } from 'react';

import { Card } from '@/components/Card';
import { Screen } from '@/components/Screen';
import { SectionLabel } from '@/components/Section';
import { Text } from '@/components/Text';
import { datesOf } from '@/domain/insights/reviewPeriod';
import type { DayDate } from '@/domain/model';
import { AverageDays } from '@/features/streak/AverageDays';
import { DayDialog } from '@/features/streak/DayDialog';
import { MonthCalendar } from '@/features/streak/MonthCalendar';
import { StreakHero } from '@/features/streak/StreakHero';
import { useOpenDates } from '@/store/useJournalFilter';
import { useSession } from '@/store/useOverview';

import type { StackProps } from '../routes';

export function StreakScreen({ navigation }: StackProps<'Streak'>) {
  const today = useSession((session) => session.today.day.date);
  const [openDay, setOpenDay] = useState<DayDate | null>(null);
  const openDates = useOpenDates(() => navigation.popTo('Tabs', { screen: 'Journal' }));

  function openJournal(date: DayDate) {
    setOpenDay(null);
    openDates({ from: date, to: date });
  }

  function wrapUp(date: DayDate) {
    setOpenDay(null);
    navigation.navigate('WrapUp', { date });
  }

  return (
    <Screen title="Streak" onBack={navigation.goBack}>
      <StreakHero />
      <MonthCalendar onOpenDay={setOpenDay} />
      <AverageDays range={datesOf('All', today)} />
      <Card>
        <SectionLabel label="How it counts" />
        <Text>
          A day is clean, and adds one, when you do the checklist and leave your locked apps alone,
          win or lose.
        </Text>
        <Text>
          Opening a locked app, or switching the blocker off after the close, sets the streak back
          to 0.
        </Text>
        <Text>
          A day is unguarded when the blocker stops after the close for any other reason. Like a day
          off, it leaves the streak as it is.
        </Text>
      </Card>
      {openDay && (
        <DayDialog
          date={openDay}
          onOpenJournal={() => openJournal(openDay)}
          onWrapUp={wrapUp}
          onDismiss={() => setOpenDay(null)}
        />
      )}
    </Screen>
  );
}
