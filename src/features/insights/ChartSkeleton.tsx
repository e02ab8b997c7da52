import { Card } from '@/components/Card';
import { Skeleton, SkeletonBlock, SkeletonFigure } from '@/components/Skeleton';

export const ChartSkeleton = () => (
  <Skeleton label="Adding up your trades">
    <Card>
      <SkeletonFigure />
      <SkeletonBlock height={136} />
      <SkeletonBlock height={52} />
    </Card>
  </Skeleton>
);
