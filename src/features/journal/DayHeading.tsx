import { StyleSheet, View } from 'react-native';

import { SectionLabel } from '@/components/Section';
import type { Amount, DayDate } from '@/domain/model';
import { formatAmount } from '@/domain/money/amount';
import { formatDay } from '@/domain/review/dateWords';
import { dayHeading } from '@/domain/review/journalWords';
import { useRegion, useSession } from '@/store/useOverview';
import { space } from '@/theme/tokens';
import { useNarrow } from '@/theme/useCramped';

interface Props {
  date: DayDate;
  net: Amount | null;
  first: boolean;
}

export function DayHeading({ date, net, first }: Props) {
  const today = useSession((session) => session.today.day.date);
  const nameOf = useNarrow() && date !== today ? formatDay : dayHeading;

  return (
    <View style={[styles.heading, !first && styles.apart]}>
      <SectionLabel label={nameOf(date, today)} trailing={formatAmount(net, useRegion())} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingBottom: space.sm },
  apart: { paddingTop: space.lg },
});
