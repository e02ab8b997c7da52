import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { RowContent, rowStyles, type RowContentProps } from './RowContent';
import { RowGroup } from './RowGroup';
import { Touchable } from './Touchable';

interface Props extends RowContentProps {
  selected: boolean;
  onSelect: () => void;
}

export function RadioRow({ selected, onSelect, ...content }: Props) {
  return (
    <Touchable role="radio" aria-checked={selected} onPress={onSelect} style={rowStyles.row}>
      <RowContent {...content} />
      <Icon
        name={selected ? 'radiobox-marked' : 'radiobox-blank'}
        color={selected ? 'brand' : 'inkSoft'}
        size={24}
      />
    </Touchable>
  );
}

export function RadioGroup({ label, children }: PropsWithChildren<{ label: string }>) {
  return (
    <View role="radiogroup" aria-label={label}>
      <RowGroup>{children}</RowGroup>
    </View>
  );
}
