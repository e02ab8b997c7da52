import { View } from 'react-native';

import { Card } from '@/components/Card';
import { SectionLabel } from '@/components/Section';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { openMinutes } from '@/domain/lock/tradingHours';
import type { TradingHours } from '@/domain/model';
import { zoneCity } from '@/domain/time/zoneNames';
import { useRegion } from '@/store/useOverview';
import { themedStyles } from '@/theme/themedStyles';
import { darkTheme } from '@/theme/themes';
import { radius, space } from '@/theme/tokens';
import { useNarrow } from '@/theme/useCramped';

const MARKS_OF_24 = ['00', '06', '12', '18', '24'];
const MARKS_OF_12 = ['12 AM', '6 AM', 'Noon', '6 PM', '12 AM'];

/** The day from midnight, as stretches that are open and covered by turns. */
function stretchesOf(hours: TradingHours | null) {
  const stretches: { isOpen: boolean; length: number }[] = [];
  for (const isOpen of hours ? openMinutes(hours) : [true]) {
    const last = stretches.at(-1);
    if (last?.isOpen === isOpen) last.length += 1;
    else stretches.push({ isOpen, length: 1 });
  }
  return stretches;
}

export function HoursBar({ hours }: { hours: TradingHours | null }) {
  const styles = useStyles();
  const narrow = useNarrow();
  const allMarks = useRegion().uses24Hour ? MARKS_OF_24 : MARKS_OF_12;
  const marks = allMarks.filter((_, index) => !narrow || index % 2 === 0);
  const zone = hours?.zone ? `${zoneCity(hours.zone)} time` : undefined;

  return (
    <Card>
      <SectionLabel label="Your apps can open" trailing={hours ? zone : 'At any hour'} />
      <Stack gap="sm" aria-hidden>
        <View style={styles.day}>
          {stretchesOf(hours).map(({ isOpen, length }, index) => (
            <View key={index} style={[{ flexGrow: length }, isOpen && styles.open]} />
          ))}
        </View>
        <Stack row>
          {marks.map((mark, index) => (
            <Text
              key={index}
              tabular
              variant="caption"
              color="inkSoft"
              style={[
                styles.mark,
                index === 0 && styles.first,
                index === marks.length - 1 && styles.last,
              ]}
            >
              {mark}
            </Text>
          ))}
        </Stack>
      </Stack>
    </Card>
  );
}

const useStyles = themedStyles(({ colors, scheme }) => ({
  day: {
    flexDirection: 'row',
    height: space.xxl,
    overflow: 'hidden',
    borderRadius: radius.sm,
    backgroundColor: scheme === 'dark' ? colors.nightTrack : colors.night,
  },
  mark: { flex: 2, textAlign: 'center' },
  first: { flex: 1.2, textAlign: 'left' },
  last: { flex: 1.2, textAlign: 'right' },
  // It lies on night blue in both schemes.
  open: { backgroundColor: darkTheme.colors.brand },
}));
