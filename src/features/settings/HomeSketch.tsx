import { View } from 'react-native';

import { Stack } from '@/components/Stack';
import { themedStyles } from '@/theme/themedStyles';
import { radius, space } from '@/theme/tokens';

/** Home in miniature, in the colours of whichever theme it is put in. */
export function HomeSketch() {
  const styles = useStyles();

  return (
    <Stack fill gap="sm" style={styles.page}>
      <View style={[styles.line, styles.title]} />
      <Stack gap="sm" style={styles.hero}>
        <View style={[styles.line, styles.eyebrow]} />
        <View style={[styles.line, styles.figure]} />
        <Stack row gap="xs">
          <View style={[styles.line, styles.segment, styles.used]} />
          <View style={[styles.line, styles.segment]} />
          <View style={[styles.line, styles.segment]} />
        </Stack>
      </Stack>
      <View style={styles.card}>
        <View style={[styles.line, styles.caption]} />
      </View>
      <View style={[styles.line, styles.action]} />
    </Stack>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  page: { padding: space.lg, backgroundColor: colors.canvas },
  hero: { padding: space.sm, borderRadius: radius.sm, backgroundColor: colors.brandSoft },
  card: {
    padding: space.sm,
    borderRadius: radius.sm,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  line: { height: 4, borderRadius: radius.pill },
  title: { width: '36%', height: 8, backgroundColor: colors.ink },
  eyebrow: { width: '30%', backgroundColor: colors.brand },
  figure: { width: '48%', height: 12, backgroundColor: colors.ink },
  segment: { flex: 1, backgroundColor: colors.track },
  used: { backgroundColor: colors.brand },
  caption: { width: '64%', backgroundColor: colors.outline },
  action: { height: 18, backgroundColor: colors.action },
}));
