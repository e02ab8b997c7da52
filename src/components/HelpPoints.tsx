import { useCramped } from '@/theme/useCramped';

import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Stack } from './Stack';
import { Text } from './Text';

export interface HelpPoint {
  icon: IconName;
  title: string;
  text: string;
}

export function HelpPoints({ points }: { points: readonly HelpPoint[] }) {
  const cramped = useCramped();

  return (
    <Stack gap="lg">
      {points.map(({ icon, title, text }) => (
        <Stack key={title} row accessible gap="md" align="flex-start">
          {!cramped && <IconBadge icon={icon} />}
          <Stack fill gap="xxs">
            <Text variant="bodyMedium">{title}</Text>
            <Text variant="caption" color="inkSoft">
              {text}
            </Text>
          </Stack>
        </Stack>
      ))}
    </Stack>
  );
}
