import type { ReactNode } from 'react';

import { Card } from '@/components/Card';
import { IconBadge } from '@/components/IconBadge';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useCramped } from '@/theme/useCramped';

interface Props {
  title: string;
  message: string;
  /** The remedy. */
  children: ReactNode;
}

/** Says why nothing is being locked. */
export function WarningCard({ title, message, children }: Props) {
  const cramped = useCramped();

  return (
    <Card warning>
      <Stack row accessible gap="md" role="alert">
        {!cramped && <IconBadge icon="shield-alert-outline" tone="caution" />}
        <Stack fill>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="caption" color="inkSoft">
            {message}
          </Text>
        </Stack>
      </Stack>
      {children}
    </Card>
  );
}
