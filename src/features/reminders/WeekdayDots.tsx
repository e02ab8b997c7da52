import { View } from 'react-native';

import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { WEEK, weekdayName } from '@/domain/reminders/words';
import { themedStyles } from '@/theme/themedStyles';
import { radius } from '@/theme/tokens';

/** A picture of the week. Whatever holds it says the days in words. */
export function WeekdayDots({ weekdays, enabled }: { weekdays: number[]; enabled: boolean }) {
  const styles = useStyles();

  return (
    <Stack row gap="xs" aria-hidden>
      {WEEK.map((weekday) => {
        const isChosen = weekdays.includes(weekday);
        return (
          <View key={weekday} style={[styles.dot, isChosen && (enabled ? styles.on : styles.off)]}>
            <Text variant="badge" color={isChosen && enabled ? 'brand' : 'inkSoft'}>
              {weekdayName(weekday).charAt(0)}
            </Text>
          </View>
        );
      })}
    </Stack>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  dot: {
    flex: 1,
    maxWidth: 34,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  on: { backgroundColor: colors.brandSoft },
  off: { backgroundColor: colors.line },
}));
