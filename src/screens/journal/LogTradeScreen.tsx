import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Skeleton, SkeletonFields } from '@/components/Skeleton';
import { SaveTrade } from '@/features/trades/SaveTrade';
import { TradeFields } from '@/features/trades/TradeFields';
import { useTradeForm } from '@/features/trades/useTradeForm';
import type { Habits } from '@/services/journal';
import { newId } from '@/services/newId';
import { useHabits } from '@/store/queries/journal';

import { closeToHome } from '../closeToHome';
import type { StackProps } from '../routes';

const TITLE = 'Log trade';
const NO_HABITS: Habits = { instruments: [], tags: [], lastDirection: null };

type Props = StackProps<'LogTrade'>;

function NewTrade({ navigation, habits }: Props & { habits: Habits }) {
  const form = useTradeForm({
    initialValues: {
      id: newId(),
      instrument: habits.instruments[0] ?? '',
      direction: habits.lastDirection ?? 'long',
      result: null,
      pnl: '',
      note: '',
    },
    onSaved: () => closeToHome(navigation),
  });
  const { day, used, limits } = form.today;

  function openChecklist() {
    form.forgetFailure();
    navigation.navigate('Checklist');
  }

  const checklistFirst = (
    <>
      <Notice
        icon="weather-sunset-up"
        lead="A new day has begun."
        message="Complete its checklist, then save this trade. What you typed stays here."
      />
      <Button label="Complete checklist first" onPress={openChecklist} />
    </>
  );

  return (
    <Screen
      hasFields
      title={TITLE}
      onBack={navigation.goBack}
      trailing={
        day.state === 'open' && (
          <Badge tone="neutral" label={`Trade ${used + 1} of ${limits.maxTradesPerDay}`} />
        )
      }
      footer={day.state === 'pre_checklist' ? checklistFirst : <SaveTrade form={form} />}
    >
      {day.state === 'closed' && (
        <Notice
          icon="weather-night"
          lead="This is a late trade."
          message="It goes in your journal marked “after close”, and your apps stay locked."
        />
      )}
      <TradeFields form={form} recentInstruments={habits.instruments} />
    </Screen>
  );
}

export function LogTradeScreen(props: Props) {
  const habits = useHabits();

  // Recent instruments only save typing, so the form opens even if they cannot be read.
  return habits.isFetched ? (
    <NewTrade {...props} habits={habits.data ?? NO_HABITS} />
  ) : (
    <Screen title={TITLE} onBack={props.navigation.goBack}>
      <Skeleton>
        <SkeletonFields count={5} />
      </Skeleton>
    </Screen>
  );
}
