import fs from 'node:fs';
import { fileURLToPath } from 'node:url';

import { Paths } from 'expo-file-system';
import { CachesDirectoryPath, DocumentDirectoryPath } from 'react-native-fs';
import { launchImageLibrary } from 'react-native-image-picker';

import { phonePictures } from '@/device/pictures/phonePictures';

jest.mock('expo-file-system', () => require('./expoFileSystem'));
jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));

jest.mock('react-native-fs', () => require('./reactNativeFs'));

const { gallery, screenshots } = phonePictures;
const COPY = `${CachesDirectoryPath}/rn_image_picker_lib_temp_1.png`;
const ASSET = { uri: `file://${COPY}`, width: 1080, height: 2400 };
const PICTURE = { uri: ASSET.uri, extension: 'png' };

afterEach(() => jest.restoreAllMocks());

function pickGiving(response) {
  jest.mocked(launchImageLibrary).mockResolvedValueOnce(response);
  return gallery.pick(3);
}

test('the picker is asked for untouched photos', async () => {
  expect(await pickGiving({ assets: [ASSET] })).toEqual({ pictures: [PICTURE], problem: null });
  expect(launchImageLibrary).toHaveBeenLastCalledWith({
    mediaType: 'photo',
    selectionLimit: 3,
    quality: 1,
    assetRepresentationMode: 'current',
  });
});

test.each([
  [{ didCancel: true }, null],
  [{ errorCode: 'permission' }, 'denied'],
  [{ errorCode: 'others', errorMessage: 'Unsupported file type' }, 'unreadable'],
])('the answer %j is the problem %j', async (response, problem) => {
  expect(await pickGiving(response)).toEqual({ pictures: [], problem });
});

test('a copy that is no picture is left out', async () => {
  const outcome = await pickGiving({ assets: [{ ...ASSET, width: -1 }, ASSET] });
  expect(outcome).toEqual({ pictures: [PICTURE], problem: 'unreadable' });
});

test('copies made as the disk filled are not trusted', async () => {
  jest.replaceProperty(Paths, 'availableDiskSpace', 4096);
  expect(await pickGiving({ assets: [ASSET] })).toEqual({ pictures: [], problem: 'unreadable' });
});

test('a screenshot is copied into the document folder, listed and removed', async () => {
  expect([await screenshots.list(), await screenshots.revision()]).toEqual([[], 0]);
  fs.writeFileSync(COPY, 'pixels');
  await screenshots.copyIn(PICTURE, 'a.png');

  const path = fileURLToPath(screenshots.uriOf('a.png'));
  expect(path).toBe(`${DocumentDirectoryPath}/screenshots/a.png`);
  expect(fs.readFileSync(path, 'utf8')).toBe('pixels');
  expect(await screenshots.list()).toEqual(['a.png']);

  fs.utimesSync(`${DocumentDirectoryPath}/screenshots`, 1, 1);
  expect(await screenshots.revision()).toBe(1000);
  await screenshots.remove('a.png');
  await screenshots.remove('a.png');
  expect(await screenshots.list()).toEqual([]);
  expect(await screenshots.revision()).toBeGreaterThan(1000);
});

test('a picker that cannot start rejects, and is not taken for a cancel', async () => {
  jest.mocked(launchImageLibrary).mockRejectedValueOnce(new Error('No activity found'));
  await expect(gallery.pick(3)).rejects.toThrow('No activity found');
});

test('a pick that Android has cleared from the cache cannot be copied', async () => {
  await expect(screenshots.copyIn(PICTURE, 'a.png')).rejects.toThrow('ENOENT');
  expect(await screenshots.list()).toEqual([]);
});

test('clearing the picks takes the copies that were never reported, and nothing else', async () => {
  for (const name of ['rn_image_picker_lib_temp_2.jpg', 'backup.zip'])
    fs.writeFileSync(`${CachesDirectoryPath}/${name}`, '');
  await gallery.clearPicks();
  expect(fs.readdirSync(CachesDirectoryPath)).toEqual(['backup.zip']);
});
