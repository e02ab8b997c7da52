import type { ReactNode, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { TextInput as PaperInput } from 'react-native-paper';

import { themedStyles } from '@/theme/themedStyles';
import { radius, size, space } from '@/theme/tokens';
import { typography } from '@/theme/typography';
import { useTheme } from '@/theme/useTheme';

import { Stack } from './Stack';

export interface InputProps extends Pick<
  TextInputProps,
  | 'autoCapitalize'
  | 'autoComplete'
  | 'autoCorrect'
  | 'autoFocus'
  | 'inputMode'
  | 'keyboardType'
  | 'maxLength'
  | 'onSubmitEditing'
  | 'placeholder'
  | 'returnKeyType'
  | 'selectTextOnFocus'
  | 'submitBehavior'
> {
  value: string;
  onChangeText: (text: string) => void;
  onBlur?: () => void;
  onFocus?: () => void;
  multiline?: boolean;
  /** An icon button inside the box, after the text. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

interface Props extends InputProps {
  name: string;
  description?: string | undefined;
  invalid?: boolean;
  leading?: ReactNode;
}

/** Paper's outlined input. It is laid out as a row, so that it grows with the text size. */
export function InputBox({
  name,
  description,
  invalid = false,
  leading,
  trailing,
  placeholder,
  ...rest
}: Props) {
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <PaperInput
      {...rest}
      dense
      mode="outlined"
      error={invalid}
      outlineStyle={styles.outline}
      render={(input) => (
        <Stack row gap="sm" style={[styles.box, !!trailing && styles.withTrailing]}>
          {leading}
          <TextInput
            {...input}
            accessibilityLabel={name}
            accessibilityHint={description}
            aria-invalid={invalid}
            placeholder={placeholder}
            placeholderTextColor={colors.inkSoft}
            style={[styles.input, rest.multiline && styles.multiline]}
          />
          {trailing}
        </Stack>
      )}
    />
  );
}

const useStyles = themedStyles(({ colors }) => ({
  outline: { borderRadius: radius.md, backgroundColor: colors.surface },
  box: { paddingHorizontal: space.lg },
  withTrailing: { paddingEnd: space.xxs },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.control,
    paddingHorizontal: 0,
    paddingVertical: space.sm,
    fontFamily: typography.lead.fontFamily,
    fontSize: typography.lead.fontSize,
    color: colors.ink,
    // The box's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    ...typography.lead,
    minHeight: 76,
    paddingVertical: 14,
    textAlignVertical: 'top',
  },
}));
