import { View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import type { ChecklistItem, DayDate } from '@/domain/model';
import { formatTimeIn } from '@/domain/review/dateWords';
import type { Happening } from '@/domain/review/story';
import { useRegion } from '@/store/useView';
import { themedStyles } from '@/theme/themedStyles';
import type { TextColor } from '@/theme/themes';
import { space } from '@/theme/tokens';
import { useCramped } from '@/theme/useCramped';

const ICONS: Record<Happening['kind'], { name: IconName; color: TextColor }> = {
  checklist: { name: 'lock-open-variant-outline', color: 'brand' },
  close: { name: 'weather-night', color: 'ink' },
  attempt: { name: 'hand-back-left-outline', color: 'loss' },
  switched_off: { name: 'shield-off-outline', color: 'loss' },
  found_off: { name: 'shield-alert-outline', color: 'caution' },
  restarted: { name: 'shield-refresh-outline', color: 'caution' },
};

interface Props {
  date: DayDate;
  happenings: Happening[];
  checklist: ChecklistItem[];
}

export function Timeline({ date, happenings, checklist }: Props) {
  const styles = useStyles();
  const region = useRegion();
  const cramped = useCramped();

  return (
    <View style={styles.timeline}>
      {happenings.map(({ at, kind, words }, index) => {
        const isLast = index === happenings.length - 1;
        return (
          <Stack key={index} accessible row gap="md" align="stretch">
            <View style={styles.rail}>
              <Icon {...ICONS[kind]} size={20} />
              {!isLast && <View style={styles.link} />}
            </View>
            <Stack fill gap="xs" style={!isLast && styles.spaced}>
              <View style={!cramped && styles.besideTime}>
                <Text variant="control">{words}</Text>
                <Text tabular variant="caption" color="inkSoft" style={styles.time}>
                  {formatTimeIn(date, at, region)}
                </Text>
              </View>
              {kind === 'checklist' &&
                checklist.map(({ label }, position) => (
                  <Stack key={position} row gap="xs" align="flex-start">
                    <View style={styles.tick}>
                      <Icon name="check" color="brand" size={14} />
                    </View>
                    <Text variant="caption" color="inkSoft">
                      {label}
                    </Text>
                  </Stack>
                ))}
            </Stack>
          </Stack>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  timeline: { borderTopWidth: 1, borderColor: colors.line, paddingTop: space.lg },
  rail: { width: 32, alignItems: 'center' },
  link: { flex: 1, width: 1, marginVertical: space.xs, backgroundColor: colors.track },
  spaced: { paddingBottom: space.lg },
  besideTime: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    gap: space.sm,
  },
  time: { flexShrink: 0 },
  tick: { paddingTop: space.xxs },
}));
