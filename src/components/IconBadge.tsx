import { tones, type Tone } from '@/theme/themes';
import { radius } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { Icon, type IconName } from './Icon';
import { Stack } from './Stack';

interface Props {
  icon: IconName;
  tone?: Tone | undefined;
  size?: number;
}

export function IconBadge({ icon, tone = 'brand', size = 40 }: Props) {
  const backgroundColor = useTheme().colors[tones[tone].fill];

  return (
    <Stack
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius: radius.pill, backgroundColor }}
    >
      <Icon name={icon} color={tones[tone].text} size={Math.round(size * 0.55)} />
    </Stack>
  );
}
