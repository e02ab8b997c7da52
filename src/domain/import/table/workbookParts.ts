import { Unzip, UnzipInflate, unzipSync } from 'fflate';

import { Refusal } from '../../refusal';
import { refuseIfTooLarge } from '../limits';
import type { Work } from '../work';

/** Small, because packed bytes can swell a thousand times. */
const PACKED_BYTES_A_PIECE = 1024;
const MAX_PARTS = 5000;
const NEEDED = /^xl\/(workbook|styles|sharedStrings|worksheets\/[^/]+)\.xml$/;

export const damaged = (): Refusal => new Refusal('This workbook is damaged. Export it again.');
const notAWorkbook = () =>
  new Refusal(
    'This file is packed, but is not an XLSX workbook. Unzip it, or save it as CSV or XLSX.',
  );

/** Reads only the zip's list of contents, so that a huge workbook is refused at once. */
function emptyParts(zip: Uint8Array): Map<string, Uint8Array> {
  const parts = new Map<string, Uint8Array>();
  let unpacked = 0;
  let listed = 0;
  unzipSync(zip, {
    filter({ name, originalSize }) {
      if (++listed > MAX_PARTS) throw notAWorkbook();
      refuseIfTooLarge((unpacked += originalSize));
      if (NEEDED.test(name)) parts.set(name, new Uint8Array(originalSize));
      return false;
    },
  });
  if (parts.size === 0) throw notAWorkbook();
  return parts;
}

function* fill(parts: Map<string, Uint8Array>, zip: Uint8Array): Work<void> {
  const unfilled = new Set(parts.keys());
  const unzip = new Unzip((entry) => {
    const part = parts.get(entry.name);
    if (!part) return;
    let filled = 0;
    entry.ondata = (error, bytes, isLast) => {
      if (error || filled + bytes.length > part.length) throw damaged();
      part.set(bytes, filled);
      filled += bytes.length;
      if (isLast && filled === part.length) unfilled.delete(entry.name);
    };
    entry.start();
  });
  unzip.register(UnzipInflate);
  for (let start = 0; start < zip.length; start += PACKED_BYTES_A_PIECE) {
    const end = Math.min(start + PACKED_BYTES_A_PIECE, zip.length);
    unzip.push(zip.subarray(start, end), end === zip.length);
    yield end / zip.length;
  }
  if (unfilled.size > 0) throw damaged();
}

/** The XML files inside an XLSX file that bear on its cells, by path. */
export function* workbookParts(zip: Uint8Array): Work<Map<string, Uint8Array>> {
  try {
    const parts = emptyParts(zip);
    yield* fill(parts, zip);
    return parts;
  } catch (error) {
    throw error instanceof Refusal ? error : damaged();
  }
}
