import { File, Paths } from 'expo-file-system';
import { DocumentDirectoryPath, exists, mkdir, moveFile, readDir, unlink } from 'react-native-fs';

import { sourceAt } from '../documents/phoneFiles';
import { SCREENSHOTS_PATH } from '../pictures/phoneScreenshots';
import type { AsideFile, Storage } from './storageDevice';

const ASIDE = `${DocumentDirectoryPath}/aside`;
const DATABASES = DocumentDirectoryPath.replace(/[^/]+$/, 'databases');
/** The database goes first: SQLite discards a journal that it finds without one. */
const DATABASE_ENDINGS = ['', '-journal', '-wal', '-shm'];

const reserve = () => new File(Paths.document, 'reserve');

async function moveAside(path: string, folder: string) {
  if (!(await exists(path))) return;
  await mkdir(`${ASIDE}/${folder}`);
  await moveFile(path, `${ASIDE}/${folder}${path.slice(path.lastIndexOf('/'))}`);
}

async function filesIn(folder: string): Promise<AsideFile[]> {
  const lists = (await readDir(folder)).map(async (entry) =>
    entry.isDirectory()
      ? filesIn(entry.path)
      : [{ path: entry.path.slice(ASIDE.length + 1), size: entry.size }],
  );
  return (await Promise.all(lists)).flat();
}

export const phoneStorage: Storage = {
  freeBytes: async () => Paths.availableDiskSpace,
  reserveBytes: async () => (reserve().exists ? reserve().size : 0),
  writeReserve: async (bytes) => reserve().write(new Uint8Array(bytes)),

  async deleteReserve() {
    if (!reserve().exists) return false;
    reserve().delete();
    return true;
  },

  async setDatabaseAside(name, folder) {
    for (const ending of DATABASE_ENDINGS) await moveAside(`${DATABASES}/${name}${ending}`, folder);
  },

  setScreenshotsAside: (folder) => moveAside(SCREENSHOTS_PATH, folder),
  listAside: async () => ((await exists(ASIDE)) ? filesIn(ASIDE) : []),
  openAside: async (path) => sourceAt(`file://${ASIDE}/${path}`),

  async deleteAside() {
    if (await exists(ASIDE)) await unlink(ASIDE);
  },
};
