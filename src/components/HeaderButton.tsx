import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme/tokens';

import { IconButton } from './IconButton';

/** A round button at either end of a screen's header. */
export function HeaderButton(props: Omit<ComponentProps<typeof IconButton>, 'variant'>) {
  return (
    <View style={styles.flush}>
      <IconButton {...props} variant="outlined" />
    </View>
  );
}

// Lines up the button's face, not its larger touch target, with the gutter.
const styles = StyleSheet.create({ flush: { marginHorizontal: -space.xs } });
