import { createCanvas } from './picturesPng';

const TRENDS = ['rising', 'falling', 'sideways'] as const;
export type Trend = (typeof TRENDS)[number];

const [WIDTH, HEIGHT] = [900, 600];
const [TOP, BOTTOM] = [60, 480];
const CANDLES = 21;
const ENTRY = 6;
const STEP = WIDTH / (CANDLES + 1);
const DRIFT = { rising: 0.5, falling: -0.5, sideways: 0 };
const PALETTE = {
  ground: 0x141a26,
  held: 0x192233,
  grid: 0x232c3d,
  up: 0x2fbf8f,
  down: 0xef6352,
  upVolume: 0x1d4a45,
  downVolume: 0x4f2f35,
  entry: 0xf4a62a,
};

function walk(seed: number, trend: Trend) {
  let state = 7919 * (seed + 3);
  const random = () => (state = (state * 48271) % 0x7fffffff) / 0x7fffffff;
  let close = 0;
  return Array.from({ length: CANDLES }, (_, index) => {
    const open = close;
    const pull = index < ENTRY || trend === 'sideways' ? -0.4 * open : DRIFT[trend];
    close += pull + (random() - 0.5) * 2.6;
    const [top, bottom] = [Math.max(open, close), Math.min(open, close)];
    const wicks = { high: top + random() * 0.6, low: bottom - random() * 0.6 };
    return { open, top, bottom, ...wicks, rose: close >= open, volume: top - bottom + random() };
  });
}

function drawChart(seed: number, trend: Trend) {
  const { fill, toPng } = createCanvas(WIDTH, HEIGHT, PALETTE);
  const candles = walk(seed, trend);
  const highest = Math.max(...candles.map(({ high }) => high));
  const lowest = Math.min(...candles.map(({ low }) => low));
  const yOf = (price: number) => TOP + ((highest - price) / (highest - lowest)) * (BOTTOM - TOP);
  const entryX = (ENTRY + 0.5) * STEP;

  fill('held', entryX, 0, WIDTH, HEIGHT);
  for (let x = 100; x < WIDTH; x += 100) fill('grid', x, 0, 2, HEIGHT);
  for (let y = 100; y < HEIGHT; y += 100) fill('grid', 0, y, WIDTH, 2);
  for (let x = entryX; x < WIDTH; x += 20) fill('entry', x, yOf(candles[ENTRY].open), 11, 3);
  candles.forEach(({ top, bottom, high, low, rose, volume }, index) => {
    const [x, color] = [(index + 1) * STEP, rose ? 'up' : 'down'] as const;
    fill(`${color}Volume`, x - 14, HEIGHT - volume * 36, 28, HEIGHT);
    fill(color, x - 2, yOf(high), 4, yOf(low) - yOf(high));
    fill(color, x - 14, yOf(top), 28, Math.max(4, yOf(bottom) - yOf(top)));
  });
  return toPng();
}

/** The pictures in every simulated phone's gallery. Each is drawn when it is first needed. */
export const CHARTS = Array.from({ length: 12 }, (_, index) => {
  const trend = TRENDS[index % TRENDS.length];
  let bytes: Uint8Array | undefined;
  return { trend, bytes: () => (bytes ??= drawChart(index, trend)) };
});
