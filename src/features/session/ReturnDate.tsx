import { IconButton } from '@/components/IconButton';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import type { DayDate } from '@/domain/model';
import { formatDay } from '@/domain/review/dateWords';
import { formatLongDate } from '@/domain/time/words';
import { themedStyles } from '@/theme/themedStyles';
import { radius, space } from '@/theme/tokens';
import { useNarrow } from '@/theme/useCramped';

interface Props {
  dates: DayDate[];
  value: DayDate;
  onChange: (date: DayDate) => void;
}

/** Steps through the few dates on which time off can end. */
export function ReturnDate({ dates, value, onChange }: Props) {
  const styles = useStyles();
  const narrow = useNarrow();

  function stepTo(offset: number) {
    const date = dates[dates.indexOf(value) + offset];
    return { variant: 'tinted', disabled: !date, onPress: () => onChange(date ?? value) } as const;
  }

  return (
    <Stack row gap="xs" style={styles.box}>
      <IconButton icon="chevron-left" label="Earlier date" {...stepTo(-1)} />
      <Stack fill accessible aria-live="polite">
        <Text variant="caption" color="inkSoft" align="center">
          Back on
        </Text>
        <Text variant="bodyStrong" align="center">
          {narrow ? formatDay(value, value) : formatLongDate(value)}
        </Text>
      </Stack>
      <IconButton icon="chevron-right" label="Later date" {...stepTo(1)} />
    </Stack>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  box: { padding: space.xs, borderWidth: 1, borderColor: colors.line, borderRadius: radius.xl },
}));
