import { scaleLinear } from 'd3-scale';
import { area, line } from 'd3-shape';
import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';

import type { Curve } from '@/domain/insights/curve';
import { useTheme } from '@/theme/useTheme';

const HEIGHT = 104;
/** Room for the dot on the line. */
const INSET = 6;
const DASHES = '3 5';
const STROKE = {
  fill: 'none',
  strokeWidth: 2,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} as const;

interface Props {
  curve: Curve;
  /** A second curve, drawn in dashes behind the first. */
  against?: Curve;
  /** What a screen reader says in its place. */
  summary: string;
}

export function CurveChart({ curve, against = [], summary }: Props) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const [trades, net] = curve.at(-1) ?? [0, 0];
  const nets = [...curve, ...against].map((point) => point[1]);
  const x = scaleLinear([0, trades], [1, width - INSET]);
  const y = scaleLinear([Math.min(...nets), Math.max(...nets)], [HEIGHT - INSET, INSET]);
  const placed = (points: Curve): Curve => points.map((point) => [x(point[0]), y(point[1])]);

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Svg width={width} height={HEIGHT}>
        <Line x2={width} y1={y(0)} y2={y(0)} stroke={colors.track} />
        {against.length > 0 ? (
          <Path
            {...STROKE}
            d={line()(placed(against)) ?? ''}
            stroke={colors.outline}
            strokeDasharray={DASHES}
          />
        ) : (
          <Path d={area().y0(y(0))(placed(curve)) ?? ''} fill={colors.ink} opacity={0.05} />
        )}
        <Path {...STROKE} d={line()(placed(curve)) ?? ''} stroke={colors.ink} />
        <Circle
          cx={x(trades)}
          cy={y(net)}
          r={5}
          fill={colors.ink}
          stroke={colors.surface}
          strokeWidth={2}
        />
      </Svg>
    </View>
  );
}

/** A short piece of either line, to stand beside its name. */
export function CurveKey({ dashed }: { dashed?: boolean }) {
  const { colors } = useTheme();
  const look = dashed
    ? { stroke: colors.outline, strokeDasharray: DASHES }
    : { stroke: colors.ink };
  return (
    <Svg aria-hidden width={14} height={2}>
      <Line {...STROKE} {...look} x1={1} x2={13} y1={1} y2={1} />
    </Svg>
  );
}
