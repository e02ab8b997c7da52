import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Path, Rect } from 'react-native-svg';

import type { ResultPoint } from '@/domain/review/results';
import { useTheme } from '@/theme/useTheme';

import { chartHeight, hasTotalLane, layOutChart } from './chartLayout';
import { useScrubbing } from './useScrubbing';

interface Props {
  points: ResultPoint[];
  /** What a screen reader says in its place. */
  summary: string;
  picked: ResultPoint | null;
  onPick: (point: ResultPoint | null) => void;
}

export function ResultsChart({ points, summary, picked, onPick }: Props) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const height = chartHeight(points);
  const chart = layOutChart(points, width);
  const scrubbing = useScrubbing(picked, onPick, chart.pointAt);
  const marked = chart.columns.find(({ point }) => point === picked);
  const dot = marked ?? chart.columns.at(-1);
  const fills = [colors.loss, colors.outline, colors.brand];

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.plot}
      {...scrubbing}
    >
      <Svg width={width} height={height}>
        <Line x2={width} y1={chart.netZero} y2={chart.netZero} stroke={colors.track} />
        {marked && (
          <Line x1={marked.middle} x2={marked.middle} y2={height} stroke={colors.outline} />
        )}
        {chart.columns.map(({ point, sign, bar }, index) => (
          <Rect
            key={index}
            {...bar}
            rx={Math.min(4, bar.height / 2)}
            fill={fills[sign + 1] ?? colors.outline}
            opacity={marked && point !== picked ? 0.35 : 1}
          />
        ))}
        {hasTotalLane(points) && dot && (
          <>
            <Path d={chart.totalArea} fill={colors.ink} opacity={0.05} />
            <Line
              x2={width}
              y1={chart.totalZero}
              y2={chart.totalZero}
              stroke={colors.track}
              strokeDasharray="2 4"
            />
            <Path
              d={chart.totalLine}
              fill="none"
              stroke={colors.ink}
              strokeWidth={2}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
            <Circle
              cx={dot.middle}
              cy={dot.totalY}
              r={5}
              fill={colors.ink}
              stroke={colors.surface}
              strokeWidth={2}
            />
          </>
        )}
      </Svg>
    </View>
  );
}

// A touch is measured from the view that it lands on, so the shapes take none.
const styles = StyleSheet.create({ plot: { pointerEvents: 'box-only' } });
