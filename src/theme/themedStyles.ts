import { StyleSheet } from 'react-native';

import { darkTheme, lightTheme, type Theme } from './themes';
import { useTheme } from './useTheme';

/** Makes a hook whose style sheet is built once a scheme, and shared by every instance. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles,
) {
  const sheets = {
    light: StyleSheet.create(build(lightTheme)),
    dark: StyleSheet.create(build(darkTheme)),
  };

  return function useStyles(): Styles {
    return sheets[useTheme().scheme];
  };
}
