import { IconBadge } from '@/components/IconBadge';
import { ReadFailure } from '@/components/ReadFailure';
import { Skeleton, SkeletonRows } from '@/components/Skeleton';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import type { DayDate } from '@/domain/model';
import { storyOf } from '@/domain/review/story';
import { useDayDetails } from '@/store/queries/history';
import { useSession } from '@/store/useOverview';

import { Timeline } from './Timeline';
import { VERDICT_LOOKS } from './verdictLooks';

export function StoryContent({ date }: { date: DayDate }) {
  const isToday = useSession(({ today }) => today.day.date === date);
  const read = useDayDetails(date);
  if (read.isError) return <ReadFailure subject="This day" read={read} />;
  if (!read.data || read.isPlaceholderData)
    return (
      <Skeleton>
        <SkeletonRows count={3} />
      </Skeleton>
    );

  const { verdict, title, reason, happenings } = storyOf(read.data.day, isToday);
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
      {happenings.length > 0 && (
        <Timeline date={date} happenings={happenings} checklist={read.data.checklist} />
      )}
    </Stack>
  );
}
