import { useNarrow } from '@/theme/useCramped';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { InputBox } from './InputBox';

interface Props {
  /** What a screen reader says, and the placeholder where it fits. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText }: Props) {
  const clear = <IconButton icon="close" label="Clear search" onPress={() => onChangeText('')} />;

  return (
    <InputBox
      value={value}
      onChangeText={onChangeText}
      name={label}
      placeholder={useNarrow() ? 'Search' : label}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      leading={<Icon name="magnify" />}
      trailing={value !== '' && clear}
    />
  );
}
