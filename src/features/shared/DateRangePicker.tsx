import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DateCalendar } from '@/components/DateCalendar';
import { Dialog } from '@/components/Dialog';
import { Segmented } from '@/components/Segmented';
import type { DayDate } from '@/domain/model';
import { formatShortDate } from '@/domain/review/dateWords';
import type { DateRange } from '@/domain/review/journalFilter';
import { monthOf } from '@/domain/review/month';
import { useSession } from '@/store/useOverview';
import { space } from '@/theme/tokens';

interface Props {
  /** The dates that it opens with. Null is this month so far. */
  value: DateRange | null;
  onConfirm: (range: DateRange) => void;
  onDismiss: () => void;
}

const earlier = (a: DayDate, b: DayDate) => (a < b ? a : b);

/** A dialog for two dates up to today. Mount it to open it. */
export function DateRangePicker({ value, onConfirm, onDismiss }: Props) {
  const today = useSession((session) => session.today.day.date);
  const [range, setRange] = useState({
    from: earlier(value?.from ?? monthOf(today), today),
    to: earlier(value?.to ?? today, today),
  });
  const [end, setEnd] = useState<keyof DateRange>('from');

  /** An end that passes the other takes it along. */
  function pick(date: DayDate) {
    if (end === 'to') return setRange({ from: earlier(range.from, date), to: date });
    setRange({ from: date, to: date > range.to ? date : range.to });
    setEnd('to');
  }

  return (
    <Dialog
      visible
      flush
      title="Choose dates"
      action={{ label: 'Set dates', onPress: () => onConfirm(range) }}
      onDismiss={onDismiss}
    >
      <View style={styles.ends}>
        <Segmented
          label="Date to choose"
          options={[
            { value: 'from', label: `From ${formatShortDate(range.from, today)}` },
            { value: 'to', label: `To ${formatShortDate(range.to, today)}` },
          ]}
          value={end}
          onChange={setEnd}
        />
      </View>
      <DateCalendar value={range[end]} range={range} latest={today} onChange={pick} />
    </Dialog>
  );
}

const styles = StyleSheet.create({ ends: { paddingTop: space.md, paddingHorizontal: space.lg } });
