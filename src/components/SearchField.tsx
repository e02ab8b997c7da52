import { useCramped } from '@/theme/useCramped';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { InputBox } from './InputBox';

interface Props {
  /** What a screen reader says, and the placeholder where it fits. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, ...text }: Props) {
  return (
    <InputBox
      {...text}
      name={label}
      placeholder={useCramped() ? 'Search' : label}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      leading={<Icon name="magnify" />}
      trailing={
        text.value !== '' && (
          <IconButton icon="close" label="Clear search" onPress={() => text.onChangeText('')} />
        )
      }
    />
  );
}
