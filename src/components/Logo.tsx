import Svg, { G, Path, Rect } from 'react-native-svg';

import { useTheme } from '@/theme/useTheme';

import { Stack } from './Stack';
import { Text } from './Text';

/** A padlock whose shackle is the rising sun. */
export function Logo({ size = 38 }: { size?: number }) {
  const { colors } = useTheme();

  return (
    <Stack aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <G fill="none" stroke={colors.action} strokeLinecap="round">
          <Path d="M20 33v-3a12 12 0 0 1 24 0v3" strokeWidth={5.5} />
          <Path
            d="M32 5v5M14.3 12.3l3.5 3.5M49.7 12.3l-3.5 3.5M7.5 25l4.5.9M56.5 25l-4.5.9"
            strokeWidth={3.5}
          />
        </G>
        <Rect x={11} y={32} width={42} height={28} rx={9} fill={colors.brand} />
        <Rect x={29.5} y={40} width={5} height={12} rx={2.5} fill={colors.canvas} />
      </Svg>
    </Stack>
  );
}

export function Wordmark() {
  return (
    <Stack row gap="sm">
      <Logo />
      <Text variant="heading">Dawnlatch</Text>
    </Stack>
  );
}
