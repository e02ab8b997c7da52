import { darkTheme, lightTheme, tones, type ColorName } from '@/theme/themes';

/** WCAG 2's relative luminance. */
function luminance(hex: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((start) => parseInt(hex.slice(start, start + 2), 16) / 255)
    .map((level) => (level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...pair: [string, string]) {
  const levels = pair.map((hex) => luminance(hex) + 0.05);
  return Math.max(...levels) / Math.min(...levels);
}

const on = (fronts: ColorName[], grounds: ColorName[]) =>
  fronts.flatMap((front) => grounds.map((ground) => [front, ground]));

const text = [
  ...on(
    ['ink', 'inkSoft', 'brand', 'caution', 'loss'],
    ['canvas', 'surface', 'line', 'brandSoft', 'cautionSoft', 'lossSoft'],
  ),
  ...on(['onNightSoft'], ['night']),
  ...on(['onAction'], ['action']),
  ...on(['onSolid'], ['brand', 'loss', 'ink']),
  ...Object.values(tones).map((tone) => [tone.text, tone.fill]),
];

const shapes = [
  ...on(['outline'], ['canvas', 'surface']),
  ...on(['action'], ['night', 'nightTrack']),
];

it('measures known pairs as WCAG does', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrast('#FFFFFF', '#777777')).toBeCloseTo(4.48);
});

describe.each([lightTheme, darkTheme])('$scheme', ({ colors }) => {
  it.each(text)('%s text reads on %s', (front, ground) => {
    expect(contrast(colors[front], colors[ground])).toBeGreaterThanOrEqual(4.5);
  });

  it.each(shapes)('an %s stroke shows on %s', (front, ground) => {
    expect(contrast(colors[front], colors[ground])).toBeGreaterThanOrEqual(3);
  });
});
