import type { StackProps } from './routes';

/** A changed form beneath can refuse the way to Home, and this screen closes all the same. */
export function closeToHome(navigation: StackProps<'LogTrade' | 'Checklist'>['navigation']): void {
  if (navigation.isFocused()) navigation.goBack();
  const { index, routes } = navigation.getState();
  const isHome = index === 0 && !routes[0]?.state?.index;
  if (!isHome) navigation.popTo('Tabs', { screen: 'Home' });
}
