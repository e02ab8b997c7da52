import { CACHE, FILES, nameOf } from '../system/disk';
import type { ModuleContext } from './context';

const FILE = 0;
const FOLDER = 1;

const decoded = (base64: string) => Buffer.from(base64, 'base64');

export function reactNativeFs({ engine, system: { disk } }: ModuleContext) {
  function stat(path: string) {
    const { isFolder, size, changedAt } = disk.stat(path);
    const mtime = Math.floor(changedAt / 1000);
    return { name: nameOf(path), path, size, mtime, ctime: mtime, type: isFolder ? FOLDER : FILE };
  }

  // Only its streams reach a document. The rest take an address for a path, and find nothing.
  const asPath = (path: string) => (path.startsWith('/') ? path : `/${path}`);

  return {
    RNFSDocumentDirectoryPath: FILES,
    RNFSCachesDirectoryPath: CACHE,
    RNFSTemporaryDirectoryPath: CACHE,
    RNFSFileTypeRegular: FILE,
    RNFSFileTypeDirectory: FOLDER,
    addListener: () => undefined,
    removeListeners: () => undefined,
    ...engine.promising({
      exists: (path: string) => disk.exists(asPath(path)),
      stat: (path: string) => stat(asPath(path)),
      readDir: (path: string) => disk.list(asPath(path)).map(stat),
      mkdir: (path: string) => disk.makeFolder(asPath(path)),
      unlink: (path: string) => disk.remove(asPath(path)),
      moveFile: disk.move,
      copyFile: (from: string, to: string) => disk.write(to, disk.read(from)),
      readFile: (path: string) => disk.read(path).toString('base64'),
      read: (path: string, length: number, position: number) =>
        disk.read(path).toString('base64', position, position + length),
      writeFile: (path: string, base64: string) => disk.write(path, decoded(base64)),
      appendFile: (path: string, base64: string) => disk.writeAt(path, decoded(base64)),
      write: (path: string, base64: string, position: number) =>
        disk.writeAt(path, decoded(base64), position < 0 ? undefined : position),
    }),
  };
}
