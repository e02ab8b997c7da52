import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '@/theme/tokens';

import { IconButton } from './IconButton';

/** A round button at either end of a screen's header. */
export function HeaderButton(props: Omit<ComponentProps<typeof IconButton>, 'variant' | 'style'>) {
  return <IconButton {...props} variant="outlined" style={styles.flush} />;
}

// Lines up the button's face, not its larger touch target, with the gutter.
const styles = StyleSheet.create({ flush: { marginHorizontal: -space.xs } });
