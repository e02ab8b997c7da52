import type { FileSource } from '@/device/documents/documentDevice';

export type TakeChunk = (bytes: Uint8Array) => Promise<void> | void;

const CHUNK_BYTES = 256 * 1024;

export async function closing<File extends { close(): Promise<void> }, T>(
  file: File,
  work: (file: File) => Promise<T>,
): Promise<T> {
  try {
    return await work(file);
  } finally {
    await file.close();
  }
}

export async function eachChunk(
  source: FileSource,
  take: TakeChunk,
  { start = 0, length = source.size, chunkBytes = CHUNK_BYTES } = {},
): Promise<void> {
  for (let done = 0; done < length; done += chunkBytes) {
    const wanted = Math.min(chunkBytes, length - done);
    const bytes = await source.read(start + done, wanted);
    if (bytes.length < wanted) throw new Error('The file ended early.');
    await take(bytes);
  }
}
