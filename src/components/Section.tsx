import type { PropsWithChildren } from 'react';

import { Spread } from './Spread';
import { Stack } from './Stack';
import { Text } from './Text';

interface Props {
  label: string;
  trailing?: string | undefined;
}

export function SectionLabel({ label, trailing }: Props) {
  const heading = (
    <Text header variant="eyebrow" color="inkSoft">
      {label}
    </Text>
  );
  if (!trailing) return heading;

  return (
    <Spread>
      {heading}
      <Text tabular variant="caption" color="inkSoft">
        {trailing}
      </Text>
    </Spread>
  );
}

export function Section({ children, ...label }: PropsWithChildren<Props>) {
  return (
    <Stack gap="sm">
      <SectionLabel {...label} />
      {children}
    </Stack>
  );
}
