import { View } from 'react-native';

import type { IconName } from '@/components/Icon';
import { LeadingIcon } from '@/components/LeadingIcon';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import type { ChecklistItem, DayDate } from '@/domain/model';
import { formatTimeIn } from '@/domain/review/dateWords';
import type { Happening } from '@/domain/review/happenings';
import { useRegion } from '@/store/useOverview';
import { themedStyles } from '@/theme/themedStyles';
import type { TextColor } from '@/theme/themes';
import { space } from '@/theme/tokens';
import { useCramped } from '@/theme/useCramped';

import { TickedItems } from './TickedItems';

const ICONS: Record<Happening['kind'], { name: IconName; color: TextColor }> = {
  checklist: { name: 'lock-open-variant-outline', color: 'brand' },
  close: { name: 'weather-night', color: 'ink' },
  attempt: { name: 'hand-back-left-outline', color: 'loss' },
  visit: { name: 'cellphone', color: 'inkSoft' },
  covered: { name: 'cellphone-lock', color: 'inkSoft' },
  answered: { name: 'notebook-check-outline', color: 'inkSoft' },
  losses: { name: 'pause-circle-outline', color: 'ink' },
  break: { name: 'pause-circle-outline', color: 'ink' },
  day_off: { name: 'calendar-blank-outline', color: 'ink' },
  clock_moved: { name: 'clock-edit-outline', color: 'caution' },
  outage: { name: 'shield-alert-outline', color: 'caution' },
  outage_while_closed: { name: 'shield-alert-outline', color: 'caution' },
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
    <View>
      {happenings.map(({ at, kind, words }, index) => {
        const isLast = index === happenings.length - 1;
        return (
          <Stack key={index} row gap="md" align="stretch">
            <View style={styles.rail}>
              <LeadingIcon beside="control" {...ICONS[kind]} size={20} />
              {!isLast && <View style={styles.link} />}
            </View>
            <Stack fill gap="xs" style={!isLast && styles.spaced}>
              <View accessible style={!cramped && styles.besideTime}>
                <Text variant="control">{words}</Text>
                <Text tabular variant="caption" color="inkSoft" style={styles.time}>
                  {formatTimeIn(date, at, region)}
                </Text>
              </View>
              {kind === 'checklist' && <TickedItems items={checklist} />}
            </Stack>
          </Stack>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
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
}));
