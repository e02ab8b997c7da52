import { isDoneForToday } from '@/domain/lock/reopening';
import type { DayDate } from '@/domain/model';
import { weekdayOfDate } from '@/domain/review/dateWords';
import { isWrapUpDue, skippedWrapUp } from '@/domain/review/wrapUp';
import { type SuggesterProps, Suggestion } from '@/features/shared/Suggestion';
import { saveWrapUp } from '@/services/wrapUps';
import { useLastSession } from '@/store/queries/history';
import { useCommand } from '@/store/useCommand';
import { useSession } from '@/store/useOverview';

interface Props extends SuggesterProps {
  onWrapUp: (date: DayDate) => void;
}

/** Nothing is due, and so nothing is read, while a session is under way. */
export function WrapUpOffer(props: Props) {
  const isUnderWay = useSession(
    ({ today: { access } }) => access.inSession && !isDoneForToday(access),
  );
  return isUnderWay ? props.otherwise : <IfDue {...props} />;
}

function IfDue({ otherwise, onWrapUp }: Props) {
  const today = useSession((session) => session.today.day.date);
  const isTodayDone = useSession((session) => isDoneForToday(session.today.access));
  const { data: last, isPending } = useLastSession(today);
  const skip = useCommand(saveWrapUp);
  if (isPending) return null;
  if (!last || !isWrapUpDue(last, today, isTodayDone)) return otherwise;

  return (
    <Suggestion
      icon="notebook-edit-outline"
      title={`Wrap up ${last.date === today ? 'the day' : weekdayOfDate(last.date)}`}
      subtitle="Look back, and leave a line for your next checklist"
      onPress={() => onWrapUp(last.date)}
      dismiss={{
        label: 'Skip the wrap-up',
        onPress: () => void skip.run(skippedWrapUp(last.date)),
      }}
      error={skip.error}
    />
  );
}
