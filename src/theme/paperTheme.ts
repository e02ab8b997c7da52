import { configureFonts, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import type { Theme } from './themes';
import { radius } from './tokens';
import { fonts } from './typography';

const paperFonts = configureFonts({
  config: { fontFamily: fonts.medium, fontWeight: 'normal', letterSpacing: 0 },
});

/** Names every Material colour, so that none of Paper's own can show. */
export const paperTheme = ({ scheme, colors }: Theme): MD3Theme => ({
  ...MD3LightTheme,
  dark: scheme === 'dark',
  roundness: radius.md / 2,
  fonts: paperFonts,
  colors: {
    primary: colors.brand,
    onPrimary: colors.onSolid,
    primaryContainer: colors.brandSoft,
    onPrimaryContainer: colors.brand,
    secondary: colors.brand,
    onSecondary: colors.onSolid,
    secondaryContainer: colors.brandSoft,
    onSecondaryContainer: colors.brand,
    tertiary: colors.brand,
    onTertiary: colors.onSolid,
    tertiaryContainer: colors.brandSoft,
    onTertiaryContainer: colors.brand,
    error: colors.loss,
    onError: colors.onSolid,
    errorContainer: colors.lossSoft,
    onErrorContainer: colors.loss,
    background: colors.canvas,
    onBackground: colors.ink,
    surface: colors.surface,
    onSurface: colors.ink,
    surfaceVariant: colors.canvas,
    onSurfaceVariant: colors.inkSoft,
    surfaceDisabled: colors.line,
    onSurfaceDisabled: colors.inkSoft,
    outline: colors.outline,
    outlineVariant: colors.line,
    inverseSurface: colors.night,
    inverseOnSurface: colors.onNight,
    inversePrimary: colors.action,
    shadow: colors.shadow,
    scrim: colors.scrim,
    backdrop: colors.scrim,
    elevation: {
      level0: 'transparent',
      level1: colors.surface,
      level2: colors.surface,
      level3: colors.surface,
      level4: colors.surface,
      level5: colors.surface,
    },
  },
});
