import { ActivityIndicator, StyleSheet } from 'react-native';

import { space } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

export function LoadingState({ label = 'Loading' }: { label?: string }) {
  const { colors } = useTheme();

  return (
    <ActivityIndicator
      accessible
      role="progressbar"
      aria-label={label}
      size="large"
      color={colors.brand}
      style={styles.state}
    />
  );
}

const styles = StyleSheet.create({ state: { padding: space.xxl } });
