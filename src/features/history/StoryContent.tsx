import type { IconName } from '@/components/Icon';
import { IconBadge } from '@/components/IconBadge';
import { QuietLine } from '@/components/QuietLine';
import { ReadFailure } from '@/components/ReadFailure';
import { Skeleton, SkeletonRows } from '@/components/Skeleton';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { isDoneForToday } from '@/domain/lock/reopening';
import type { DayDate } from '@/domain/model';
import { type Remark, tradingRemarks } from '@/domain/review/remarks';
import { storyOf } from '@/domain/review/story';
import { isSessionOver } from '@/domain/review/wrapUp';
import { WrapUpSummary } from '@/features/wrap-up/WrapUpSummary';
import { useDayDetails } from '@/store/queries/history';
import { useRegion, useSession } from '@/store/useOverview';
import { themedStyles } from '@/theme/themedStyles';
import type { TextColor } from '@/theme/themes';
import { space } from '@/theme/tokens';

import { Timeline } from './Timeline';
import { VERDICT_LOOKS } from './verdictLooks';

const REMARK_LOOKS: Record<Remark['kind'], { icon: IconName; color: TextColor }> = {
  nothingLogged: { icon: 'notebook-outline', color: 'caution' },
  afterClose: { icon: 'weather-night', color: 'caution' },
  notLogged: { icon: 'eye-outline', color: 'caution' },
  addedLater: { icon: 'history', color: 'inkSoft' },
  satOut: { icon: 'coffee-outline', color: 'inkSoft' },
};

interface Props {
  date: DayDate;
  onWrapUp: (date: DayDate) => void;
}

export function StoryContent({ date, onWrapUp }: Props) {
  const styles = useStyles();
  const region = useRegion();
  const today = useSession((session) => session.today.day.date);
  const isTodayDone = useSession((session) => isDoneForToday(session.today.access));
  const read = useDayDetails(date);
  if (read.isError) return <ReadFailure subject="This day" read={read} />;
  if (!read.data || read.isPlaceholderData)
    return (
      <Skeleton>
        <SkeletonRows count={3} />
      </Skeleton>
    );

  const { day, checklist, marked, wrapUp } = read.data;
  const { verdict, title, reason, happenings } = storyOf(day, date === today);
  const isOver = !!day && isSessionOver(day, today, isTodayDone);
  const remarks = day ? tradingRemarks(day, marked, isOver, region) : [];
  const { icon, tone } = VERDICT_LOOKS[verdict];
  return (
    <Stack gap="md">
      <Stack row gap="md" align="flex-start">
        <IconBadge icon={icon} tone={tone} size={32} />
        <Stack fill gap="xxs">
          <Text header variant="bodyStrong">
            {title}
          </Text>
          <Text variant="caption" color="inkSoft">
            {reason}
          </Text>
        </Stack>
      </Stack>
      {remarks.length > 0 && (
        <Stack gap="sm" style={styles.part}>
          {remarks.map(({ kind, words }) => (
            <QuietLine key={kind} {...REMARK_LOOKS[kind]} text={words} />
          ))}
        </Stack>
      )}
      {happenings.length > 0 && (
        <Stack style={styles.part}>
          <Timeline date={date} happenings={happenings} checklist={checklist} />
        </Stack>
      )}
      {isOver && (
        <Stack gap="sm" style={styles.part}>
          <WrapUpSummary wrapUp={wrapUp} onEdit={() => onWrapUp(date)} />
        </Stack>
      )}
    </Stack>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  part: { borderTopWidth: 1, borderColor: colors.line, paddingTop: space.md },
}));
