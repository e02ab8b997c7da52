import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { ChipGroup } from '@/components/ChoiceChips';
import { Notice } from '@/components/Notice';
import { RadioRow } from '@/components/RadioRow';
import { Sheet } from '@/components/Sheet';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { nextTradingStart } from '@/domain/lock/access';
import { lookAhead } from '@/domain/lock/outlook';
import { BREAK_MINUTES } from '@/domain/lock/pauses';
import type { DayDate } from '@/domain/model';
import { weekdayOfDate } from '@/domain/review/dateWords';
import { formatTimeAndDay } from '@/domain/time/words';
import { LockWarning } from '@/features/shared/LockWarning';
import { useLocalTime } from '@/store/useClock';
import { useCommand } from '@/store/useCommand';
import { useSession } from '@/store/useOverview';
import { space } from '@/theme/tokens';
import { useNarrow } from '@/theme/useCramped';

import {
  describeBreak,
  planRest,
  type Rest,
  type RestPlan,
  timeOffDates,
  usualReturn,
} from './rest';
import { ReturnDate } from './ReturnDate';

/** Outside a session there is nothing to pause or end, so it offers time off alone. */
export function BreakSheet({ first, onDismiss }: { first: Rest; onDismiss: () => void }) {
  const session = useSession((whole) => whole);
  const localTime = useLocalTime();
  const narrow = useNarrow();
  const [rest, setRest] = useState(first);
  const [picked, setPicked] = useState<DayDate | null>(null);
  const { run, busy, error } = useCommand((runner, plan: RestPlan) => plan.start(runner));

  const { ledger, today } = session;
  const { zone } = localTime.region;
  const dates = timeOffDates(session, zone);
  const usual = usualReturn(dates, today.day.date);
  const until = dates.find((date) => date === picked) ?? usual;
  const plan = planRest(rest, until, today.day.date);
  const lock = plan && lookAhead(ledger, localTime, plan.decide).lock;

  async function start(chosen: RestPlan) {
    if (await run(chosen)) onDismiss();
  }

  const footer =
    plan && lock ? (
      <>
        {error ? <Notice kind="error" message={error} /> : <LockWarning lock={lock} />}
        <Button label={plan.label} busy={busy} onPress={() => void start(plan)} />
      </>
    ) : (
      <Notice
        kind="info"
        lead={`Your apps are already locked until ${formatTimeAndDay(today.reopensAt, localTime)}.`}
        message={plan ? 'This would add nothing to that.' : 'Time off can be set no further ahead.'}
      />
    );

  return (
    <Sheet
      title={today.access.inSession ? 'Take a break' : 'Take time off'}
      footer={footer}
      onDismiss={onDismiss}
    >
      {today.access.inSession && (
        <View role="radiogroup" aria-label="For how long">
          <View style={styles.inset}>
            <ChipGroup>
              {BREAK_MINUTES.map((minutes) => (
                <Chip
                  key={minutes}
                  role="radio"
                  label={narrow ? `${minutes} min` : describeBreak(minutes)}
                  selected={rest === minutes}
                  onPress={() => setRest(minutes)}
                />
              ))}
            </ChipGroup>
          </View>
          <RadioRow
            icon="weather-night"
            title="End my day"
            subtitle={`Until ${formatTimeAndDay(nextTradingStart(ledger, zone), localTime)}`}
            selected={rest === 'day'}
            onSelect={() => setRest('day')}
          />
          <RadioRow
            icon="calendar-blank-outline"
            title="Time off"
            subtitle={usual && `Until ${weekdayOfDate(usual)}, or a date you choose`}
            selected={rest === 'timeOff'}
            onSelect={() => setRest('timeOff')}
          />
        </View>
      )}
      {rest === 'timeOff' && !!until && (
        <Stack gap="sm" style={styles.inset}>
          <ReturnDate dates={dates} value={until} onChange={setPicked} />
          <Text variant="caption" color="inkSoft">
            Days off leave your streak alone.
          </Text>
        </Stack>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: space.lg, paddingBottom: space.xs },
});
