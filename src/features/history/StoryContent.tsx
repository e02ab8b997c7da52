import { IconBadge } from '@/components/IconBadge';
import { LoadingState } from '@/components/LoadingState';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import type { DayDate } from '@/domain/model';
import { storyOf } from '@/domain/review/story';
import { useSession } from '@/store/useOverview';

import { useDayDetails } from './dayDetails';
import { ReadFailure } from './ReadFailure';
import { Timeline } from './Timeline';
import { VERDICT_LOOKS } from './verdictLooks';

export function StoryContent({ date }: { date: DayDate }) {
  const isToday = useSession(({ today }) => today.day.date === date);
  const record = useDayDetails(date);
  if (record.isError) return <ReadFailure subject="This day" onRetry={record.refetch} />;
  if (!record.data || record.isPlaceholderData) return <LoadingState />;

  const { verdict, title, reason, happenings } = storyOf(record.data.day, isToday);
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
        <Timeline date={date} happenings={happenings} checklist={record.data.checklist} />
      )}
    </Stack>
  );
}
