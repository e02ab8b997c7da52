import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { InputBox } from './InputBox';

interface Props {
  /** Both the placeholder and what a screen reader says. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, ...text }: Props) {
  return (
    <InputBox
      {...text}
      name={label}
      placeholder={label}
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
