import { View } from 'react-native';

import { AmountText } from '@/components/AmountText';
import { Card } from '@/components/Card';
import { ReadFailure } from '@/components/ReadFailure';
import { SectionLabel } from '@/components/Section';
import { Spread } from '@/components/Spread';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { counted } from '@/domain/counted';
import type { DaysEitherWay } from '@/domain/insights/rulesKept';
import type { DateRange } from '@/domain/review/journalFilter';
import { useRulesKept } from '@/store/queries/insights';
import { themedStyles } from '@/theme/themedStyles';
import { radius, space } from '@/theme/tokens';

/** Shows nothing until a wrap-up has answered for a rule. */
export function RulesKeptCard({ range }: { range: DateRange }) {
  const styles = useStyles();
  const read = useRulesKept(range);
  if (read.isError) return <ReadFailure subject="Your wrap-ups" read={read} />;
  if (!read.data?.length) return null;

  return (
    <Card aria-label="Your own rules">
      <SectionLabel label="Your own rules" trailing="Average day" />
      <Stack gap="lg">
        {read.data.map(({ ruleId, label, kept, notKept }) => (
          <Stack key={ruleId} accessible gap="xs">
            <Text variant="bodyMedium">{label}</Text>
            <View style={styles.track}>
              <View style={[styles.kept, { flex: kept.days }]} />
              <View style={{ flex: notKept.days }} />
            </View>
            <Days name="Kept" {...kept} />
            <Days name="Not kept" {...notKept} />
          </Stack>
        ))}
      </Stack>
    </Card>
  );
}

const Days = ({ name, days, average }: DaysEitherWay & { name: string }) => (
  <Spread>
    <Text variant="caption" color="inkSoft">
      {`${name} on ${counted(days, 'day')}`}
    </Text>
    <AmountText variant="captionStrong" amount={average} />
  </Spread>
);

const useStyles = themedStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    overflow: 'hidden',
    height: space.sm,
    marginVertical: space.xxs,
    borderRadius: radius.pill,
    backgroundColor: colors.track,
  },
  kept: { backgroundColor: colors.brand },
}));
