import { strToU8, zlibSync } from 'fflate';

const SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];
const EIGHT_BIT_PALETTE = [8, 3, 0, 0, 0];

const bigEndian = (value: number) => [24, 16, 8, 0].map((shift) => (value >>> shift) & 0xff);

function crc32(bytes: number[]) {
  let crc = ~0;
  for (const byte of bytes) {
    crc ^= byte;
    for (let bit = 0; bit < 8; bit++) crc = (crc >>> 1) ^ (crc & 1 ? 0xedb88320 : 0);
  }
  return ~crc;
}

function chunk(type: string, data: number[] | Uint8Array) {
  const body = [...strToU8(type), ...data];
  return [...bigEndian(data.length), ...body, ...bigEndian(crc32(body))];
}

/** A canvas of rectangles that starts in the palette's first colour. Colours are 0xRRGGBB. */
export function createCanvas<Color extends string>(
  width: number,
  height: number,
  palette: Record<Color, number>,
) {
  const colors = Object.keys(palette);
  // Each row starts with a byte that names its filter: 0, for none.
  const rows = new Uint8Array((width + 1) * height);
  const within = (value: number, end: number) => Math.min(end, Math.max(0, Math.round(value)));

  return {
    fill(color: Color, x: number, y: number, across: number, down: number) {
      for (let row = within(y, height); row < within(y + down, height); row++) {
        const start = row * (width + 1) + 1;
        rows.fill(
          colors.indexOf(color),
          start + within(x, width),
          start + within(x + across, width),
        );
      }
    },
    toPng: () =>
      Uint8Array.from([
        ...SIGNATURE,
        ...chunk('IHDR', [...bigEndian(width), ...bigEndian(height), ...EIGHT_BIT_PALETTE]),
        ...chunk(
          'PLTE',
          Object.values<number>(palette).flatMap((rgb) => bigEndian(rgb).slice(1)),
        ),
        ...chunk('IDAT', zlibSync(rows)),
        ...chunk('IEND', []),
      ]),
  };
}

const uris = new WeakMap<Uint8Array, string>();

export function pngUri(bytes: Uint8Array) {
  const uri =
    uris.get(bytes) ??
    `data:image/png;base64,${btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''))}`;
  uris.set(bytes, uri);
  return uri;
}
