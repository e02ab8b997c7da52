const APP_DATA = '/data/user/0/app.dawnlatch';
export const FILES = `${APP_DATA}/files`;
export const CACHE = `${APP_DATA}/cache`;
const BLOCKER = `${FILES}/blocker`;
/** The trader's own folder, which the app reaches only through the picker. */
export const DOCUMENTS =
  'content://com.android.externalstorage.documents/tree/primary%3ADocuments%2FMy%20trading';

export const FREE_BYTES = 10e9;

interface Entry {
  /** Null for a folder. */
  bytes: Buffer | null;
  changedAt: number;
}

export const codedError = (code: string, place: string) =>
  Object.assign(new Error(`${code}: ${place}`), { code });

const isDocument = (place: string) => place.startsWith('content://');
const pathOf = (place: string) =>
  (place.startsWith('file:') ? decodeURIComponent(new URL(place).pathname) : place).replace(
    /\/$/,
    '',
  );
const folderOf = (path: string) => path.slice(0, path.lastIndexOf('/'));

export const uriOf = (path: string) => (isDocument(path) ? path : `file://${encodeURI(path)}`);

export function nameOf(place: string) {
  const name = pathOf(place).replace(/.*\//, '');
  return isDocument(place) ? decodeURIComponent(name) : name;
}

/**
 * One disk in memory for both file libraries. A place on it is a path, or a file:// or content://
 * address. The simulated blocker's files show in its folder, where the app can delete them.
 */
export function createDisk(now: () => number, blockerFiles: Record<string, string>) {
  const entries = new Map<string, Entry>();
  for (const folder of [APP_DATA, FILES, CACHE, BLOCKER, `${APP_DATA}/databases`, DOCUMENTS]) {
    entries.set(folder, { bytes: null, changedAt: now() });
  }

  const paths = () => [
    ...entries.keys(),
    ...Object.keys(blockerFiles).map((name) => `${BLOCKER}/${name}`),
  ];
  const exists = (place: string) => paths().includes(pathOf(place));

  function entryAt(place: string): Entry {
    if (!exists(place)) throw codedError('ENOENT', place);
    const text = blockerFiles[nameOf(place)] ?? '';
    return entries.get(pathOf(place)) ?? { bytes: Buffer.from(text), changedAt: now() };
  }

  function put(place: string, bytes: Uint8Array | null) {
    const folder = entryAt(folderOf(pathOf(place)));
    if (!exists(place)) folder.changedAt = now();
    entries.set(pathOf(place), { bytes: bytes && Buffer.from(bytes), changedAt: now() });
  }

  function read(place: string) {
    const { bytes } = entryAt(place);
    if (!bytes) throw codedError('EISDIR', place);
    return bytes;
  }

  function write(place: string, bytes: Uint8Array) {
    // Writing to an address does not make a document.
    if (isDocument(place) || exists(place)) read(place);
    put(place, bytes);
  }

  function list(place: string) {
    if (entryAt(place).bytes) throw codedError('ENOTDIR', place);
    return paths().filter((path) => folderOf(path) === pathOf(place));
  }

  function makeFolder(place: string) {
    if (exists(place)) return;
    if (!pathOf(place).startsWith(APP_DATA)) throw codedError('EACCES', place);
    makeFolder(folderOf(pathOf(place)));
    put(place, null);
  }

  function remove(place: string) {
    const path = pathOf(place);
    if (!entryAt(path).bytes) list(path).forEach(remove);
    if (!entries.delete(path)) Reflect.deleteProperty(blockerFiles, nameOf(path));
    entryAt(folderOf(path)).changedAt = now();
  }

  function move(from: string, to: string) {
    const { bytes } = entryAt(from);
    if (bytes) write(to, bytes);
    else {
      put(to, null);
      for (const path of list(from)) move(path, `${pathOf(to)}/${nameOf(path)}`);
    }
    remove(from);
  }

  return {
    exists,
    read,
    write,
    /** As `write`, but it can make a document too. */
    create: (place: string, bytes: Uint8Array) => put(place, bytes),
    /** Keeps the rest of the file. With no position, it appends. */
    writeAt(place: string, bytes: Uint8Array, position?: number) {
      const old = exists(place) ? read(place) : Buffer.alloc(0);
      const at = position ?? old.length;
      const grown = Buffer.concat([old], Math.max(old.length, at + bytes.length));
      grown.set(bytes, at);
      write(place, grown);
    },
    list,
    makeFolder,
    remove,
    move,
    stat(place: string) {
      const { bytes, changedAt } = entryAt(place);
      return { isFolder: !bytes, size: bytes?.length ?? 0, changedAt };
    },
  };
}

export type Disk = ReturnType<typeof createDisk>;
