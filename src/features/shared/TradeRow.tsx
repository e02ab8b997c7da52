import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { AmountText } from '@/components/AmountText';
import { Badge } from '@/components/Badge';
import { Picture } from '@/components/Picture';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { DOT } from '@/domain/lineBreaks';
import type { Trade } from '@/domain/model';
import { formatAmount } from '@/domain/money/amount';
import { formatTimeIn } from '@/domain/review/dateWords';
import { noteExcerpt } from '@/domain/review/journalNote';
import { matchingParts } from '@/domain/searchText';
import { useDevice } from '@/store/appStore';
import { useRegion, useSession } from '@/store/useOverview';
import { radius, size, space } from '@/theme/tokens';
import { useCramped } from '@/theme/useCramped';

import { DIRECTION_LOOKS, RESULT_LOOKS } from './tradeLooks';
import { marksOf } from './tradeMarks';

interface Props {
  trade: Trade;
  /** Its words stand out in the note and the tags. */
  search?: string;
  onOpen: (tradeId: string) => void;
}

/** A trade as one row of a `RowGroup`. */
export const TradeRow = memo(function TradeRow({ trade, search = '', onOpen }: Props) {
  const region = useRegion();
  const today = useSession((session) => session.today.day.date);
  const { screenshots } = useDevice();
  const { instrument, pnl, tags } = trade;
  const amount = pnl === null ? '' : formatAmount(pnl, region);
  const cramped = useCramped(amount);
  const [cover] = trade.screenshots;
  const direction = DIRECTION_LOOKS[trade.direction].label;
  const result = RESULT_LOOKS[trade.result];
  const time = formatTimeIn(trade.sessionDate, trade.loggedAt, region);
  const note = trade.note ? noteExcerpt(trade.note, search) : [];
  const marks = marksOf(trade, today);
  const spokenMarks = marks.map(({ label }) => label.toLowerCase());
  const spoken = [instrument, direction, result.label, amount, time, ...spokenMarks];
  const spokenLater = [...tags, note.map(({ text }) => text).join('')];

  const outcome = (
    <Stack gap="xs" style={cramped ? styles.beneath : styles.beside}>
      {pnl !== null && <AmountText amount={pnl} />}
      <Badge small label={result.label} tone={result.tone} />
    </Stack>
  );

  return (
    <Touchable
      role="button"
      aria-label={spoken.filter(Boolean).join(', ')}
      accessibilityHint={spokenLater.filter(Boolean).join(', ')}
      onPress={() => onOpen(trade.id)}
      style={styles.row}
    >
      <Stack row gap="md" align="flex-start">
        <Stack fill gap="xs">
          <Stack row wrap align="baseline" style={styles.title}>
            <Text variant="bodyStrong" numberOfLines={2}>
              {instrument}
            </Text>
            <Text variant="caption" color="inkSoft">
              {direction + DOT + time}
            </Text>
          </Stack>
          {note.length > 0 && (
            <Text variant="caption" color="inkSoft" numberOfLines={search ? 2 : 1} testID="excerpt">
              {note.map(({ text, isMatch }, index) =>
                isMatch ? (
                  <Text key={index} variant="captionStrong">
                    {text}
                  </Text>
                ) : (
                  text
                ),
              )}
            </Text>
          )}
        </Stack>
        {cover && <Picture uri={screenshots.uriOf(cover.fileUri)} style={styles.thumbnail} />}
        {!cramped && outcome}
      </Stack>
      {cramped && outcome}
      {marks.length + tags.length > 0 && (
        <Stack row wrap gap="xs">
          {marks.map(({ label, tone }) => (
            <Badge small key={label} label={label} tone={tone} />
          ))}
          {tags.map((tag, index) => (
            <Badge
              small
              key={index}
              label={tag}
              icon="tag-outline"
              tone={matchingParts(tag, search).length > 0 ? 'brand' : 'neutral'}
            />
          ))}
        </Stack>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    minHeight: size.touch,
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.row,
  },
  title: { columnGap: space.sm },
  thumbnail: { width: size.touch, height: size.touch, borderRadius: radius.sm },
  beside: { alignItems: 'flex-end' },
  beneath: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
});
