import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Dialog } from '@/components/Dialog';
import { RadioRow } from '@/components/RadioRow';
import { space } from '@/theme/tokens';

interface Props extends Omit<ComponentProps<typeof Dialog>, 'visible' | 'children'> {
  choices: ComponentProps<typeof RadioRow>[];
  /** Beneath the choices. */
  children?: ReactNode;
}

/** The choices for one part of the Journal's filter. */
export function FilterDialog({ choices, children, ...dialog }: Props) {
  return (
    <Dialog {...dialog} visible flush>
      <View role="radiogroup" aria-label={dialog.title} style={styles.choices}>
        {choices.map((choice, index) => (
          <RadioRow key={index} {...choice} />
        ))}
      </View>
      {!!children && <View style={styles.beneath}>{children}</View>}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  choices: { paddingTop: space.sm, paddingHorizontal: space.sm },
  beneath: { paddingHorizontal: space.xl },
});
