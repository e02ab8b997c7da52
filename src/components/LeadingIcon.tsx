import { type ComponentProps } from 'react';
import { View } from 'react-native';

import { typography } from '@/theme/typography';
import { useWindow } from '@/theme/useWindow';

import { Icon } from './Icon';

interface Props extends ComponentProps<typeof Icon> {
  size: number;
  /** The variant of the text that follows. */
  beside: 'caption' | 'control';
}

/** An icon that stays level with the first line of its text, at any text size. */
export function LeadingIcon({ beside, ...props }: Props) {
  const { fontScale } = useWindow();
  const paddingTop = (typography[beside].lineHeight * fontScale - props.size) / 2;
  return (
    <View style={{ paddingTop: Math.max(0, paddingTop) }}>
      <Icon {...props} />
    </View>
  );
}
