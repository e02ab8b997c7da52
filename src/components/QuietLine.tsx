import { StyleSheet } from 'react-native';

import type { IconName } from '@/components/Icon';
import { LeadingIcon } from '@/components/LeadingIcon';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import type { TextColor } from '@/theme/themes';

interface Props {
  icon: IconName;
  color: TextColor;
  text: string;
}

export function QuietLine({ icon, color, text }: Props) {
  return (
    <Stack row gap="sm" align="flex-start" style={styles.line}>
      <LeadingIcon beside="caption" name={icon} color={color} size={18} />
      <Text variant="caption" color={color}>
        {text}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({ line: { maxWidth: '100%' } });
