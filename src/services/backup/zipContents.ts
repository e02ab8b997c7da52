import { Inflate, ZipPassThrough } from 'fflate';

import type { FileSource } from '@/device/documents/documentDevice';
import { damaged, problem } from '@/domain/backup/problems';

import { eachChunk, type TakeChunk } from './files';
import { locateContents, type ZipEntry } from './zipDirectory';

const STORED = 0;
const DEFLATED = 8;
/** Small, because deflated bytes can swell a thousand times. */
const DEFLATED_CHUNK_BYTES = 16 * 1024;

const spoilt = ({ path }: ZipEntry) => damaged(`${path} does not match its checksum`);

/** fflate gives its CRC-32 only as part of an entry. */
function createChecksum(entry: ZipEntry) {
  const summer = new ZipPassThrough(entry.path);
  summer.ondata = () => undefined;
  return {
    add: (bytes: Uint8Array) => summer.push(bytes),
    matches() {
      summer.push(new Uint8Array(), true);
      return summer.crc >>> 0 === entry.checksum;
    },
  };
}

function inflating(entry: ZipEntry, take: TakeChunk): TakeChunk {
  const waiting: Uint8Array[] = [];
  const inflater = new Inflate((bytes) => waiting.push(bytes));
  let left = entry.packedSize;
  return async (packed) => {
    left -= packed.length;
    try {
      inflater.push(packed, left === 0);
    } catch {
      throw spoilt(entry);
    }
    for (const bytes of waiting.splice(0)) await take(bytes);
  };
}

/** Hands over an entry's bytes in chunks. They can be trusted only once this has resolved. */
export async function unpack(source: FileSource, entry: ZipEntry, take: TakeChunk): Promise<void> {
  if (entry.isEncrypted) throw problem('encrypted');
  if (entry.method !== STORED && entry.method !== DEFLATED) throw problem('unknownMethod');

  const checksum = createChecksum(entry);
  let size = 0;
  const count: TakeChunk = (bytes) => {
    size += bytes.length;
    if (size > entry.size) throw spoilt(entry);
    checksum.add(bytes);
    return take(bytes);
  };

  const packed = { start: await locateContents(source, entry), length: entry.packedSize };
  if (entry.method === STORED) await eachChunk(source, count, packed);
  else
    await eachChunk(source, inflating(entry, count), {
      ...packed,
      chunkBytes: DEFLATED_CHUNK_BYTES,
    });
  if (size < entry.size || !checksum.matches()) throw spoilt(entry);
}

/** Whether a file has the size and checksum of an entry. */
export async function isCopyOf(file: FileSource, entry: ZipEntry): Promise<boolean> {
  if (file.size !== entry.size) return false;
  const checksum = createChecksum(entry);
  await eachChunk(file, checksum.add);
  return checksum.matches();
}
