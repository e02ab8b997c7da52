import { strFromU8 } from 'fflate';

import type { FileSource } from '@/device/documents/documentDevice';
import { BACKUP_LIMITS } from '@/domain/backup/format';
import { damaged, problem, refusePastLimits } from '@/domain/backup/problems';

// fflate reads a central directory only from a zip that is wholly in memory, and drops its
// checksums. The layouts here are those of the ZIP specification, with ZIP64.

export interface ZipEntry {
  path: string;
  isEncrypted: boolean;
  method: number;
  checksum: number;
  size: number;
  packedSize: number;
  headerAt: number;
}

const LOCAL = { signature: 0x04034b50, length: 30 };
const LISTING = { signature: 0x02014b50, length: 46 };
const END = { signature: 0x06054b50, length: 22 };
const LOCATOR_64 = { signature: 0x07064b50, length: 20 };
const END_64 = { signature: 0x06064b50, length: 56 };
const ENCRYPTED = 1;
const SIZES_FOLLOW = 8;
const EXTRA_64 = 1;
const IN_EXTRA_64 = 0xffffffff;
const LONGEST_COMMENT = 0xffff;
const LONGEST_DIRECTORY = BACKUP_LIMITS.entries * 256;

type Layout = typeof LOCAL;

const unreadable = () => damaged('its list of files cannot be read');

function fieldsOf(bytes: Uint8Array) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  function within(at: number, length: number) {
    if (at + length > bytes.length) throw unreadable();
    return at;
  }
  const u16 = (at: number) => view.getUint16(within(at, 2), true);
  const u32 = (at: number) => view.getUint32(within(at, 4), true);
  return {
    u16,
    u32,
    u64: (at: number) => u32(at) + u32(at + 4) * 2 ** 32,
    text: (at: number, length: number) =>
      strFromU8(bytes.subarray(within(at, length), at + length)),
    holds: ({ signature, length }: Layout, at: number) =>
      at >= 0 && at + length <= bytes.length && u32(at) === signature,
  };
}

type Fields = ReturnType<typeof fieldsOf>;

async function readFields(source: FileSource, at: number, length: number): Promise<Fields> {
  if (at + length > source.size) throw unreadable();
  return fieldsOf(await source.read(at, length));
}

async function startsLikeZip(source: FileSource) {
  return 'PK'.startsWith(strFromU8(await source.read(0, 2), true));
}

async function locateDirectory(source: FileSource) {
  const tailLength = Math.min(source.size, LOCATOR_64.length + END.length + LONGEST_COMMENT);
  const tailAt = source.size - tailLength;
  const tail = await readFields(source, tailAt, tailLength);

  for (let at = tailLength - END.length; at >= 0; at--) {
    // A picture can hold the signature too. The real record's comment ends the file.
    if (!tail.holds(END, at) || at + END.length + tail.u16(at + 20) !== tailLength) continue;
    const locatorAt = at - LOCATOR_64.length;
    if (!tail.holds(LOCATOR_64, locatorAt)) {
      return { entries: tail.u16(at + 10), length: tail.u32(at + 12), start: tail.u32(at + 16) };
    }
    const end = await readFields(source, tail.u64(locatorAt + 8), END_64.length);
    if (!end.holds(END_64, 0)) throw unreadable();
    return { entries: end.u64(32), length: end.u64(40), start: end.u64(48) };
  }
  throw problem((await startsLikeZip(source)) ? 'cutShort' : 'notOurs');
}

/** Each value that is too large for its own field is the next one in the ZIP64 extra field. */
function widener({ u16, u64 }: Fields, extrasAt: number, extrasEnd: number) {
  let taken = 0;
  return (value: number) => {
    if (value !== IN_EXTRA_64) return value;
    for (let at = extrasAt; at < extrasEnd; at += 4 + u16(at + 2)) {
      if (u16(at) === EXTRA_64) return u64(at + 4 + 8 * taken++);
    }
    return value;
  };
}

function readListing(directory: Fields, at: number) {
  if (!directory.holds(LISTING, at)) throw unreadable();
  const { u16, u32, text } = directory;
  const extrasAt = at + LISTING.length + u16(at + 28);
  const commentAt = extrasAt + u16(at + 30);
  const widen = widener(directory, extrasAt, commentAt);
  const entry: ZipEntry = {
    path: text(at + LISTING.length, u16(at + 28)),
    isEncrypted: (u16(at + 8) & ENCRYPTED) !== 0,
    method: u16(at + 10),
    checksum: u32(at + 16),
    size: widen(u32(at + 24)),
    packedSize: widen(u32(at + 20)),
    headerAt: widen(u32(at + 42)),
  };
  return { entry, next: commentAt + u16(at + 32) };
}

export async function listZip(source: FileSource): Promise<ZipEntry[]> {
  const { entries, start, length } = await locateDirectory(source);
  refusePastLimits({ bytes: source.size, entries });
  if (length > LONGEST_DIRECTORY) throw unreadable();

  const directory = await readFields(source, start, length);
  const listed: ZipEntry[] = [];
  for (let at = 0; listed.length < entries;) {
    const { entry, next } = readListing(directory, at);
    listed.push(entry);
    at = next;
  }
  refusePastLimits({ bytes: listed.reduce((sum, { size }) => sum + size, 0) });
  return listed;
}

/** Where an entry's packed bytes start. */
export async function locateContents(source: FileSource, entry: ZipEntry): Promise<number> {
  const header = await readFields(source, entry.headerAt, LOCAL.length);
  const start = entry.headerAt + LOCAL.length + header.u16(26) + header.u16(28);
  if (!header.holds(LOCAL, 0) || start + entry.packedSize > source.size) throw unreadable();
  return start;
}

/** fflate sets this flag in each entry's header and not in its listing, which 7-Zip calls an error. */
export function flagSizesAsFollowing(bytes: Uint8Array): void {
  const directory = fieldsOf(bytes);
  for (let at = 0; directory.holds(LISTING, at); at = readListing(directory, at).next) {
    bytes[at + 8] = directory.u16(at + 8) | SIZES_FOLLOW;
  }
}
