import type { StackProps } from './routes';

/** Goes back first, so that this screen closes even if an unsaved form beneath it stops the rest. */
export function closeToHome(
  navigation: StackProps<'LogTrade' | 'AddTrade' | 'Checklist'>['navigation'],
): void {
  if (navigation.isFocused()) navigation.goBack();
  const { index, routes } = navigation.getState();
  const isHome = index === 0 && !routes[0]?.state?.index;
  if (!isHome) navigation.popTo('Tabs', { screen: 'Home' });
}
