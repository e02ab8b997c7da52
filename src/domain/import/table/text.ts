import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding-lite.js';

import type { Work } from '../work';

const BYTES_A_PIECE = 16 * 1024;

const decoderFor = (bytes: Uint8Array) => new TextDecoder(getBOMEncoding(bytes) ?? 'utf-8');

export const hasByteOrderMark = (bytes: Uint8Array): boolean => getBOMEncoding(bytes) !== null;

export const openingText = (bytes: Uint8Array): string =>
  decoderFor(bytes).decode(bytes.subarray(0, BYTES_A_PIECE));

export function* eachTextPiece(
  bytes: Uint8Array,
  take: (text: string, isLast: boolean) => void,
): Work<void> {
  const decoder = decoderFor(bytes);
  for (let start = 0; start < bytes.length; start += BYTES_A_PIECE) {
    const end = Math.min(start + BYTES_A_PIECE, bytes.length);
    const isLast = end === bytes.length;
    take(decoder.decode(bytes.subarray(start, end), { stream: !isLast }), isLast);
    yield end / bytes.length;
  }
}
