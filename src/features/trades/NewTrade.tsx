import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Skeleton, SkeletonFields } from '@/components/Skeleton';
import type { TradeDraft } from '@/domain/forms/tradeDraft';
import { BLANK_TRADE } from '@/domain/forms/tradeForm';
import type { AccessKind } from '@/domain/lock/accessTable';
import type { Instant } from '@/domain/model';
import type { Habits } from '@/services/journal';
import { newId } from '@/services/newId';
import { useHabits } from '@/store/queries/journal';

import { NewDayNotice } from './NewDayNotice';
import { SaveTrade } from './SaveTrade';
import { TradeFields } from './TradeFields';
import { useTradeForm } from './useTradeForm';

const WHY_AFTER_CLOSE: Record<AccessKind, string | null> = {
  checklist: null,
  open: null,
  paused: null,
  day_off: 'Today is a day off.',
  closed: 'This is a late trade.',
};

interface Props {
  title: string;
  /** The time that the form starts with. Null is now. */
  at?: Instant | null;
  /** Puts the date and time above the rest. */
  asksWhenFirst?: boolean;
  /** Undefined while it is being read. */
  resumed: TradeDraft | null | undefined;
  onSaved: (hasLocked: boolean) => void;
  onChecklist: () => void;
  onBack: () => void;
}

function Form({
  title,
  at = null,
  asksWhenFirst = false,
  resumed = null,
  habits,
  onSaved,
  onChecklist,
  onBack,
}: Props & { habits: Habits }) {
  const form = useTradeForm({
    initialValues: {
      ...BLANK_TRADE,
      id: newId(),
      instrument: habits.instruments[0] ?? '',
      direction: habits.lastDirection ?? 'long',
      at,
    },
    resumed,
    onSaved,
  });
  const { day, access, used, limits } = form.today;
  const isTodays = form.date === day.date;
  const whyAfterClose = isTodays ? WHY_AFTER_CLOSE[access.kind] : null;

  function openChecklist() {
    form.forgetFailure();
    onChecklist();
  }

  const checklistFirst = (
    <>
      <Notice
        icon="weather-sunset-up"
        message="A trade on today needs today’s checklist. What you typed stays here."
      />
      <Button label="Complete checklist first" onPress={openChecklist} />
    </>
  );

  return (
    <Screen
      hasFields
      title={title}
      onBack={onBack}
      trailing={
        isTodays &&
        access.inSession && (
          <Badge tone="neutral" label={`Trade ${used + 1} of ${limits.maxTradesPerDay}`} />
        )
      }
      footer={isTodays && access.refuses.logTrade ? checklistFirst : <SaveTrade form={form} />}
    >
      <NewDayNotice form={form} />
      {whyAfterClose !== null && (
        <Notice
          icon="weather-night"
          lead={whyAfterClose}
          message="The trade goes in your journal marked “after close”, and your apps stay locked."
        />
      )}
      <TradeFields form={form} habits={habits} asksWhenFirst={asksWhenFirst} />
    </Screen>
  );
}

export function NewTrade(props: Props) {
  const habits = useHabits();

  return habits && props.resumed !== undefined ? (
    <Form {...props} habits={habits} />
  ) : (
    <Screen title={props.title} onBack={props.onBack}>
      <Skeleton>
        <SkeletonFields count={5} />
      </Skeleton>
    </Screen>
  );
}
