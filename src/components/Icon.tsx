import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';

import type { ColorName } from '@/theme/themes';
import { useTheme } from '@/theme/useTheme';

export type IconName = MaterialDesignIconsIconName;

interface Props {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Hidden from screen readers: the text or control beside it carries the meaning. */
export function Icon({ name, color = 'inkSoft', size = 22 }: Props) {
  const { colors } = useTheme();
  return <MaterialDesignIcons aria-hidden name={name} color={colors[color]} size={size} />;
}
