import type { Theme as NavigationTheme } from '@react-navigation/native';

import { fonts } from './typography';
import { useTheme } from './useTheme';

const font = (fontFamily: string) => ({ fontFamily, fontWeight: 'normal' }) as const;

export function useNavigationTheme(): NavigationTheme {
  const { scheme, colors } = useTheme();

  return {
    dark: scheme === 'dark',
    colors: {
      primary: colors.brand,
      background: colors.canvas,
      card: colors.surface,
      text: colors.ink,
      border: colors.line,
      notification: colors.loss,
    },
    fonts: {
      regular: font(fonts.regular),
      medium: font(fonts.medium),
      bold: font(fonts.semiBold),
      heavy: font(fonts.display),
    },
  };
}
