import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TextColor, Tone } from '@/theme/themes';
import { size, space } from '@/theme/tokens';
import { useCramped } from '@/theme/useCramped';

import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Stack } from './Stack';
import { Text } from './Text';

export interface RowContentProps {
  title: string;
  titleColor?: TextColor | undefined;
  subtitle?: string | undefined;
  value?: string | undefined;
  /** Left out when large text needs its room, so the words must say it all. */
  icon?: IconName | undefined;
  iconTone?: Tone | undefined;
  /** In place of the round icon. */
  leading?: ReactNode;
}

export function RowContent({
  title,
  titleColor,
  subtitle,
  value,
  icon,
  iconTone,
  leading,
  children,
}: PropsWithChildren<RowContentProps>) {
  const cramped = useCramped();

  return (
    <>
      {icon ? !cramped && <IconBadge icon={icon} tone={iconTone} /> : leading}
      <Stack fill>
        <View style={rowStyles.titleLine}>
          <Text variant="bodyMedium" color={titleColor}>
            {title}
          </Text>
          {!!value && <Text color="inkSoft">{value}</Text>}
        </View>
        {!!subtitle && (
          <Text variant="caption" color="inkSoft">
            {subtitle}
          </Text>
        )}
        {!!children && <View style={rowStyles.beneath}>{children}</View>}
      </Stack>
    </>
  );
}

export const rowStyles = StyleSheet.create({
  row: {
    minHeight: size.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.row,
  },
  beneath: { alignItems: 'flex-start', paddingTop: space.xs },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
});
