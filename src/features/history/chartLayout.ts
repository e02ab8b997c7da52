import { scaleBand, scaleLinear } from 'd3-scale';
import { area, line } from 'd3-shape';

import type { ResultPoint } from '@/domain/review/results';

// The running total soon dwarfs any one bar, so each has a lane and a scale of its own.
const TOTAL_LANE = 60;
const BAR_LANE = 72;
const LANE_GAP = 6;
/** Room for the dot on the line. */
const INSET = 6;
const WIDEST_BAR = 28;
const SHORTEST_BAR = 3;

/** A single period is its own running total. */
export const hasTotalLane = (points: readonly ResultPoint[]) => points.length > 1;

export const chartHeight = (points: readonly ResultPoint[]) =>
  BAR_LANE + (hasTotalLane(points) ? TOTAL_LANE + LANE_GAP : 0);

const laneScale = (values: number[], top: number, bottom: number) =>
  scaleLinear([Math.min(0, ...values), Math.max(0, ...values)], [bottom, top]);

/** Amounts become floating point here, only to be drawn. */
export function layOutChart(points: readonly ResultPoint[], width: number) {
  const height = chartHeight(points);
  const values = points.map((point) => ({
    point,
    net: Number(point.period.tally.net),
    total: Number(point.runningTotal),
  }));
  const x = scaleBand(points.keys(), [0, width]);
  const netY = laneScale(
    values.map(({ net }) => net),
    height - BAR_LANE + SHORTEST_BAR,
    height - SHORTEST_BAR,
  );
  const totalY = laneScale(
    values.map(({ total }) => total),
    INSET,
    TOTAL_LANE - INSET,
  );
  const barWidth = Math.min(WIDEST_BAR, x.bandwidth() * 0.7);

  const columns = values.map(({ point, net, total }, index) => {
    const middle = (x(index) ?? 0) + x.bandwidth() / 2;
    const length = Math.max(SHORTEST_BAR, Math.abs(netY(net) - netY(0)));
    const sign = Math.sign(net);
    // Above the zero line, astride it, or below it.
    const y = netY(0) - (length * (sign + 1)) / 2;
    const bar = { x: middle - barWidth / 2, y, width: barWidth, height: length };
    return { point, sign, middle, bar, totalY: totalY(total) };
  });
  const path: [number, number][] = [[0, totalY(0)]];
  for (const column of columns) path.push([column.middle, column.totalY]);

  return {
    columns,
    netZero: netY(0),
    totalZero: totalY(0),
    totalLine: line()(path) ?? '',
    totalArea: area().y0(totalY(0))(path) ?? '',
    pointAt: (touchX: number) =>
      (columns.find(({ middle }) => touchX < middle + x.bandwidth() / 2) ?? columns.at(-1))
        ?.point ?? null,
  };
}
