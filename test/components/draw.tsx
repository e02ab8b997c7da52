import { render, screen, userEvent } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { ThemeProvider } from '@/theme/ThemeProvider';

export const draw = (part: ReactElement) =>
  render(part, {
    wrapper: ({ children }) => <ThemeProvider appearance="light">{children}</ThemeProvider>,
  });

export const press = (name: string, role = 'button') =>
  userEvent.press(screen.getByRole(role, { name }));
