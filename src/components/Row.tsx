import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme/tokens';
import { useCramped } from '@/theme/useCramped';

import { Icon } from './Icon';
import { RowContent, rowStyles, type RowContentProps } from './RowContent';
import { Stack } from './Stack';
import { Touchable } from './Touchable';

interface Props extends RowContentProps {
  onPress?: (() => void) | undefined;
  'aria-label'?: string;
  /** A badge or a figure, read as part of the row. */
  trailing?: ReactNode;
  /** The text of a trailing figure. A long one moves beneath the title. */
  figure?: string;
  /** A switch or buttons. They sit beside the row's own press area, never inside it. */
  control?: ReactNode;
  chevron?: boolean;
  /** Takes no press, and shows a padlock in place of the chevron. */
  locked?: boolean | undefined;
  disabled?: boolean | undefined;
}

export function Row({
  onPress,
  'aria-label': name,
  trailing,
  figure,
  control,
  chevron = !!onPress && !control,
  locked,
  disabled,
  ...content
}: Props) {
  const cramped = useCramped(figure);
  const style = [rowStyles.row, !!control && styles.besideControl];
  const parts = (
    <>
      <RowContent {...content}>{cramped && trailing}</RowContent>
      {!cramped && trailing}
      {(locked || chevron) && <Icon name={locked ? 'lock-outline' : 'chevron-right'} />}
    </>
  );
  const row = onPress ? (
    <Touchable
      role="button"
      aria-label={name}
      disabled={locked || disabled}
      onPress={onPress}
      style={style}
    >
      {parts}
    </Touchable>
  ) : (
    <View accessible style={style}>
      {parts}
    </View>
  );

  return control ? (
    <Stack row style={styles.withControl}>
      {row}
      {control}
    </Stack>
  ) : (
    row
  );
}

const styles = StyleSheet.create({
  besideControl: { flex: 1, paddingEnd: 0 },
  withControl: { paddingEnd: space.xs },
});
