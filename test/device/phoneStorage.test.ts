import fs from 'node:fs';

import { Paths } from 'expo-file-system';

import { phoneStorage as storage } from '@/device/storage/phoneStorage';

jest.mock('expo-file-system', () => require('./expoFileSystem'));
// The databases' folder is beside the app's files.
jest.mock('react-native-fs', () => {
  const library = require('./reactNativeFs');
  return { ...library, DocumentDirectoryPath: `${library.DocumentDirectoryPath}/files` };
});

it('writes and deletes the reserve', async () => {
  expect([await storage.reserveBytes(), await storage.deleteReserve()]).toEqual([0, false]);
  await storage.writeReserve(5000);
  expect([await storage.reserveBytes(), await storage.deleteReserve()]).toEqual([5000, true]);
  expect(await storage.reserveBytes()).toBe(0);
});

it('sets aside the database, its log and the screenshots, and no other database', async () => {
  const root = Paths.document.uri;
  for (const folder of ['databases', 'files/screenshots'])
    fs.mkdirSync(`${root}/${folder}`, { recursive: true });
  for (const path of ['databases/a.db', 'databases/a.db-wal', 'databases/RKStorage'])
    fs.writeFileSync(`${root}/${path}`, 'rows');
  fs.writeFileSync(`${root}/files/screenshots/1.png`, 'chart');

  for (const folder of ['first', 'second']) {
    await storage.setDatabaseAside('a.db', folder);
    await storage.setScreenshotsAside(folder);
  }
  expect(await storage.listAside()).toEqual([
    { path: 'first/a.db', size: 4 },
    { path: 'first/a.db-wal', size: 4 },
    { path: 'first/screenshots/1.png', size: 5 },
  ]);
  expect(fs.readdirSync(`${root}/databases`)).toEqual(['RKStorage']);
  const file = await storage.openAside('first/screenshots/1.png');
  expect(Buffer.from(await file.read(0, 5)).toString()).toBe('chart');
  await file.close();

  await storage.deleteAside();
  expect(await storage.listAside()).toEqual([]);
});
