import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import { type ReactNode } from 'react';
import { StatusBar, useColorScheme, useWindowDimensions } from 'react-native';
import { PaperProvider, type ProviderProps } from 'react-native-paper';

import { paperTheme } from './paperTheme';
import { darkTheme, lightTheme, type Theme } from './themes';
import { ThemeContext } from './useTheme';
import { WindowContext } from './useWindow';

interface Props {
  appearance: 'system' | Theme['scheme'];
  children: ReactNode;
}

const paperSettings: NonNullable<ProviderProps['settings']> = {
  icon: ({ name, color, size }) => (
    <MaterialDesignIcons
      aria-hidden
      name={name as MaterialDesignIconsIconName}
      color={color}
      size={size}
    />
  ),
};

export function ThemeProvider({ appearance, children }: Props) {
  const phoneScheme = useColorScheme();
  const dark = (appearance === 'system' ? phoneScheme : appearance) === 'dark';
  const theme = dark ? darkTheme : lightTheme;

  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
      <WindowContext value={useWindowDimensions()}>
        <PaperProvider theme={paperTheme(theme)} settings={paperSettings}>
          {children}
        </PaperProvider>
      </WindowContext>
    </ThemeContext>
  );
}
