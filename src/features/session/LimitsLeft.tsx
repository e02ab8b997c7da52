import { View } from 'react-native';

import { Card } from '@/components/Card';
import { SectionLabel } from '@/components/Section';
import { Spread } from '@/components/Spread';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { DOT } from '@/domain/lineBreaks';
import type { Headroom } from '@/domain/lock/headroom';
import { useSession } from '@/store/useOverview';
import { themedStyles } from '@/theme/themedStyles';
import { radius, space } from '@/theme/tokens';

/** The trade limit is already shown on the hero card, and an on/off limit has no amount left. */
export const hasGauge = ({ limit, left }: Headroom): boolean =>
  left !== null && !limit.required && limit.unit !== 'switch';

function Gauge({ limit, value, left, note, used }: Headroom) {
  const styles = useStyles();

  return (
    <Stack accessible gap="xs">
      <Spread>
        <Text variant="control">
          {limit.title}
          <Text tabular variant="caption" color="inkSoft">
            {DOT + value}
          </Text>
        </Text>
        <Text tabular variant="controlStrong">{`${left} left`}</Text>
      </Spread>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${used * 100}%` }]} />
      </View>
      {!!note && (
        <Text variant="caption" color="inkSoft">
          {note}
        </Text>
      )}
    </Stack>
  );
}

export function LimitsLeft() {
  const gauges = useSession(({ today }) => today.headroom).filter(hasGauge);
  if (gauges.length === 0) return null;

  return (
    <Card>
      <SectionLabel label="Today’s limits" />
      <Stack gap="lg">
        {gauges.map((headroom) => (
          <Gauge key={headroom.limit.key} {...headroom} />
        ))}
      </Stack>
    </Card>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  track: {
    marginTop: space.xs,
    borderRadius: radius.pill,
    overflow: 'hidden',
    backgroundColor: colors.track,
  },
  fill: { height: 6, borderRadius: radius.pill, backgroundColor: colors.brand },
}));
