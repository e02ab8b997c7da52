import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DayDate } from '@/domain/model';
import { monthGrid } from '@/domain/review/month';
import type { TextColor } from '@/theme/themes';
import { size, space } from '@/theme/tokens';
import { useWindow } from '@/theme/useWindow';

import { Stack } from './Stack';
import { Text } from './Text';

/** The narrowest screen on which a day's two digits fit at their usual size. */
const WIDTH_FOR_TWO_DIGITS = 220;

interface NumberProps {
  date: DayDate;
  color: TextColor;
  strong: boolean;
}

/** Grows with the text size only as far as a seventh of the screen allows. */
export function DayNumber({ date, color, strong }: NumberProps) {
  return (
    <Text
      tabular
      numberOfLines={1}
      maxFontSizeMultiplier={useWindow().width / WIDTH_FOR_TWO_DIGITS}
      variant={strong ? 'captionStrong' : 'caption'}
      color={color}
    >
      {Number(date.slice(-2))}
    </Text>
  );
}

interface Props {
  /** Its first day. */
  month: DayDate;
  drawDay: (date: DayDate) => ReactNode;
}

/** A month's weeks, under the initials of the weekdays. */
export function MonthGrid({ month, drawDay }: Props) {
  return (
    <>
      <Stack row aria-hidden style={styles.weekdays}>
        {[...'MTWTFSS'].map((initial, column) => (
          <Text key={column} variant="micro" color="inkSoft" align="center" style={styles.column}>
            {initial}
          </Text>
        ))}
      </Stack>
      {monthGrid(month).map((week, row) => (
        <Stack key={row} row align="stretch" style={styles.week}>
          {week.map((date, column) => (
            <View key={column} style={styles.column}>
              {date && drawDay(date)}
            </View>
          ))}
        </Stack>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  weekdays: { paddingVertical: space.xs },
  week: { minHeight: size.touch },
  column: { width: `${100 / 7}%` },
});
