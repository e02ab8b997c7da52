import { strFromU8, strToU8 } from 'fflate';

import { BACKUP_LIMITS } from '@/domain/backup/format';
import { unpack } from '@/services/backup/zipContents';
import { listZip } from '@/services/backup/zipDirectory';
import { createZipWriter } from '@/services/backup/zipWriter';

async function zipOf(entries: number) {
  const chunks: Uint8Array[] = [];
  const zip = createZipWriter({ write: async (bytes) => void chunks.push(bytes) }, 0);
  for (let n = 1; n <= entries; n++)
    await zip.add(`${n}.png`, (write) => write(strToU8(`picture ${n}`)));
  await zip.end();
  return Buffer.concat(chunks);
}

/** `gap` bytes of nothing come first. */
const sourceOf = (bytes: Buffer, gap = 0) => ({
  size: gap + bytes.length,
  read: jest.fn(async (at, length) =>
    Uint8Array.from({ length }, (_, index) => bytes[at - gap + index] ?? 0),
  ),
});

async function lastEntry(source) {
  let text = '';
  await unpack(source, (await listZip(source)).at(-1), (bytes) => void (text += strFromU8(bytes)));
  return text;
}

it.each([65_535, 65_536])('writes and reads %i entries', async (entries) => {
  expect(await lastEntry(sourceOf(await zipOf(entries)))).toBe(`picture ${entries}`);
});

it('gives each entry the same flags in its header and in the directory, as 7-Zip requires', async () => {
  const zip = await zipOf(3);
  const flags = (signature: string, field: number) =>
    [...zip.toString('latin1').matchAll(new RegExp(signature, 'g'))].map(({ index }) =>
      zip.readUInt16LE(index + field),
    );

  expect(flags('PK\x03\x04', 6)).toEqual([8, 8, 8]);
  expect(flags('PK\x01\x02', 8)).toEqual([8, 8, 8]);
});

const FIVE_GB = 5e9;

/** Little-endian fields, each given as [bytes, value]. */
const fields = (...parts: number[][]) =>
  Buffer.concat(
    parts.map(([size, value = 0]) => Buffer.from(BigUint64Array.of(BigInt(value)).buffer, 0, size)),
  );

/** A zip of one entry, rewritten as if that entry began 5 GB into the file. */
async function farZip(statedEntries: number) {
  const near = await zipOf(1);
  const body = near.subarray(0, near.indexOf('PK\x01\x02'));
  const listing = Buffer.concat([
    near.subarray(body.length, -22),
    fields([2, 1], [2, 8], [8, FIVE_GB]),
  ]);
  listing.writeUInt16LE(12, 30);
  listing.writeUInt32LE(0xffffffff, 42);
  const start = FIVE_GB + body.length;
  const ends = [
    fields(
      [4, 0x06064b50],
      [8, 44],
      [4],
      [8],
      [8, statedEntries],
      [8, statedEntries],
      [8, listing.length],
      [8, start],
    ),
    fields([4, 0x07064b50], [4], [8, start + listing.length], [4, 1]),
    fields([4, 0x06054b50], [4], [4, 0xffffffff], [4, 0xffffffff], [4, 0xffffffff], [2]),
  ];
  return sourceOf(Buffer.concat([body, listing, ...ends]), FIVE_GB);
}

it('reads an entry beyond 4 GB', async () => {
  expect(await lastEntry(await farZip(1))).toBe('picture 1');
});

it('refuses too many entries without reading their list', async () => {
  const source = await farZip(BACKUP_LIMITS.entries + 1);
  await expect(listZip(source)).rejects.toThrow('The limit is 250,000.');
  expect(source.read).toHaveBeenCalledTimes(2);
});

it.each([
  ['entries', 3],
  ['bytes', 400],
] as const)('does not write past the limit on %s', async (limit, value) => {
  const lowered = jest.replaceProperty(BACKUP_LIMITS, limit, value);
  await zipOf(3);
  await expect(zipOf(4)).rejects.toThrow('The limit is');
  lowered.restore();
});
