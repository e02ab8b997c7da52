import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionLabel } from '@/components/Section';
import type { Amount, DayDate } from '@/domain/model';
import { formatAmount } from '@/domain/money/amount';
import { dayHeading } from '@/domain/review/journalWords';
import { useRegion, useSession } from '@/store/useView';
import { space } from '@/theme/tokens';

interface Props {
  date: DayDate;
  net: Amount | null;
  first: boolean;
}

export const DayHeading = memo(function DayHeading({ date, net, first }: Props) {
  const today = useSession((session) => session.today.day.date);

  return (
    <View style={!first && styles.apart}>
      <SectionLabel label={dayHeading(date, today)} trailing={formatAmount(net, useRegion())} />
    </View>
  );
});

const styles = StyleSheet.create({ apart: { paddingTop: space.sm } });
