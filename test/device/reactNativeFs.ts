import { existsSync, promises, statSync } from 'node:fs';

import { Paths } from './expoFileSystem';

// A stand-in for react-native-fs over real folders. Like it, this rejects a path that is not there.

const pathOf = (uri: string) => uri.replace('file://', '');

export const CachesDirectoryPath = Paths.cache.uri;
export const DocumentDirectoryPath = Paths.document.uri;

export const { readdir, stat } = promises;
export const unlink = (path: string) => promises.rm(path, { recursive: true });
export const exists = async (path: string) => existsSync(path);
export const mkdir = (path: string) => promises.mkdir(path, { recursive: true });
export const copyFile = (from: string, to: string) => promises.copyFile(pathOf(from), pathOf(to));
export const moveFile = promises.rename;

export const readDir = async (folder: string) =>
  (await readdir(folder)).map((name) => {
    const path = `${folder}/${name}`;
    const stats = statSync(path);
    return { path, size: stats.size, isDirectory: () => stats.isDirectory() };
  });
