import { useState } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { SectionLabel } from '@/components/Section';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import type { NamedSlice, Slice } from '@/domain/insights/slices';
import { formatAmount } from '@/domain/money/amount';
import { winRateOf } from '@/domain/review/journalTotals';
import { useRegion } from '@/store/useOverview';
import { size, space } from '@/theme/tokens';
import { useWindow } from '@/theme/useWindow';

import { SliceBar } from './SliceBar';
import { type Columns, SliceRow } from './SliceRow';

const FIRST_ROWS = 8;
const MORE_ROWS = 16;

/** Widths at the usual text size. */
const CHARACTER = 9;
const LEAST = { name: 92, figure: 76, bar: 56 };

/** The same for all of a card's rows, so that their bars share one scale. */
function useColumns(slices: NamedSlice[]): Columns | null {
  const region = useRegion();
  const { width, fontScale } = useWindow();
  const widthOf = (texts: string[], least: number) =>
    fontScale * Math.max(least, ...texts.map((text) => text.length * CHARACTER));
  // Capitals and the chevron take about three characters more.
  const words = slices.flatMap((slice) => slice.name.split(' ').map((word) => `${word}   `));
  const name = widthOf(words, LEAST.name);
  const figure = widthOf(
    slices.map(({ net }) => formatAmount(net, region)),
    LEAST.figure,
  );
  const room = Math.min(width, size.column) - 2 * (space.gutter + space.lg + space.sm);
  return room - name - figure < LEAST.bar ? null : { name, figure };
}

interface Props {
  title: string;
  slices: NamedSlice[];
  note?: string | false;
  /** For a list that has no bound on its length. */
  startsShort?: boolean;
  onOpen?: (name: string) => void;
}

/** A bar for each slice: its net, or its win rate if no trade has an amount. */
export function Breakdown({ title, slices, note, startsShort, onOpen }: Props) {
  const [mostRows, setMostRows] = useState(startsShort ? FIRST_ROWS : Infinity);
  const shown = slices.slice(0, mostRows);
  const columns = useColumns(shown);
  if (!slices.some(({ trades }) => trades > 0)) return null;

  const showsNet = slices.some(({ net }) => net !== null);
  const valueOf = (slice: Slice) => Number(showsNet ? slice.net : winRateOf(slice));
  const values = showsNet ? shown.map(valueOf) : [100];
  const scale = { lowest: Math.min(0, ...values), highest: Math.max(0, ...values) };
  const more = `Show ${Math.min(MORE_ROWS, slices.length - shown.length)} more`;

  return (
    <Card aria-label={title}>
      <SectionLabel label={title} />
      <Stack>
        {shown.map((slice) => (
          <SliceRow
            key={slice.name}
            slice={slice}
            showsNet={showsNet}
            bar={<SliceBar value={valueOf(slice)} scale={scale} />}
            columns={columns}
            onOpen={onOpen}
          />
        ))}
      </Stack>
      {shown.length < slices.length && (
        <Button
          variant="quiet"
          label={more}
          aria-label={`${more}: ${title}`}
          onPress={() => setMostRows(mostRows + MORE_ROWS)}
        />
      )}
      {!!note && (
        <Text variant="caption" color="inkSoft">
          {note}
        </Text>
      )}
    </Card>
  );
}
