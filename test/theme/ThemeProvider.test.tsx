import { existsSync } from 'node:fs';

import { render, renderHook, screen } from '@testing-library/react-native';
import { StatusBar, useColorScheme, View } from 'react-native';
import { MD3LightTheme, useTheme as usePaperTheme } from 'react-native-paper';

import { themedStyles } from '@/theme/themedStyles';
import { ThemeProvider } from '@/theme/ThemeProvider';
import { darkTheme, lightTheme } from '@/theme/themes';
import { fonts } from '@/theme/typography';

jest.mock('react-native/Libraries/Utilities/useColorScheme', () => ({
  __esModule: true,
  default: jest.fn(),
}));

const build = jest.fn(({ colors }) => ({ ground: { backgroundColor: colors.canvas } }));
const useStyles = themedStyles(build);
const Ground = () => <View testID="ground" style={useStyles().ground} />;
const themed = (appearance, children = <Ground />) => (
  <ThemeProvider appearance={appearance}>{children}</ThemeProvider>
);

it.each([
  ['system', 'dark', darkTheme, 'light-content'],
  ['system', 'light', lightTheme, 'dark-content'],
  ['light', 'dark', lightTheme, 'dark-content'],
  ['dark', 'light', darkTheme, 'light-content'],
] as const)('draws "%s" on a %s phone', (appearance, phone, theme, barStyle) => {
  jest.mocked(useColorScheme).mockReturnValue(phone);
  render(themed(appearance));

  expect(screen.getByTestId('ground')).toHaveStyle({ backgroundColor: theme.colors.canvas });
  expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe(barStyle);
});

it('builds a style sheet once a scheme', () => {
  render(themed('light'));
  for (const appearance of ['dark', 'light', 'dark']) screen.rerender(themed(appearance));

  expect(build).toHaveBeenCalledTimes(2);
});

it('leaves Paper none of its own colours or fonts', () => {
  const paper = renderHook(() => usePaperTheme(), {
    wrapper: ({ children }) => themed('dark', children),
  }).result.current;
  const { elevation, ...colors } = { ...MD3LightTheme.colors, ...paper.colors };
  const ours = ['transparent', ...Object.values(darkTheme.colors)];

  expect(
    Object.values({ ...colors, ...elevation }).filter((color) => !ours.includes(color)),
  ).toEqual([]);
  for (const font of Object.values(paper.fonts)) {
    expect(font).toMatchObject({ fontFamily: fonts.medium, fontWeight: 'normal' });
  }
});

it.each(Object.values(fonts))('ships the font %s', (family) => {
  expect(existsSync(`assets/fonts/${family}.ttf`)).toBe(true);
});
