import { Card } from '@/components/Card';
import type { DayDate } from '@/domain/model';

import { StoryContent } from './StoryContent';

export const DayStory = ({ date }: { date: DayDate }) => (
  <Card aria-label="The story of the day">
    <StoryContent date={date} />
  </Card>
);
