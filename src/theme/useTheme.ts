import { createContext, useContext } from 'react';

import { lightTheme } from './themes';

export const ThemeContext = createContext(lightTheme);

export const useTheme = () => useContext(ThemeContext);
