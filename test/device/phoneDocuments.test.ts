import fs from 'node:fs';

import { Directory, File, Paths } from 'expo-file-system';

import { phoneDocuments } from '@/device/documents/phoneDocuments';
import { phoneScreenshots } from '@/device/pictures/phoneScreenshots';

jest.mock('expo-file-system', () => require('./expoFileSystem'));
jest.mock('react-native-fs', () => require('./reactNativeFs'));

const CACHE = Paths.cache.uri;
const FOLDER = `${CACHE}/picked folder`;

beforeEach(() => fs.mkdirSync(FOLDER, { recursive: true }));
afterEach(() => jest.restoreAllMocks());

async function fill(opening) {
  const sink = await opening;
  await sink.write(Uint8Array.of(1, 2));
  await sink.write(Uint8Array.of(3, 4, 5));
  await sink.close();
}

it('saves a draft to a folder, reads it back at any position and clears up', async () => {
  await fill(phoneDocuments.draft('a.zip'));
  await phoneDocuments.deliver('a.zip', FOLDER);
  jest
    .mocked(File.pickFileAsync)
    .mockResolvedValue({ result: new File(FOLDER, 'a.zip'), canceled: false });

  const source = await phoneDocuments.open(await phoneDocuments.pickFile('zip'));
  expect(source.size).toBe(5);
  expect([...(await source.read(3, 10)), ...(await source.read(0, 1))]).toEqual([4, 5, 1]);
  await source.close();

  await phoneDocuments.clearScratch();
  await phoneDocuments.clearScratch();
  expect(fs.readdirSync(CACHE, { recursive: true })).toEqual([
    'picked folder',
    'picked folder/a.zip',
  ]);
});

it('reads the whole of a file whose provider streams it, and so gives no size', async () => {
  fs.writeFileSync(`${FOLDER}/a.zip`, 'whole');
  jest.spyOn(File.prototype, 'size', 'get').mockImplementation(function (this: File) {
    return this.uri.startsWith(FOLDER) ? 0 : fs.statSync(this.uri).size;
  });

  const source = await phoneDocuments.open({ uri: `${FOLDER}/a.zip`, name: null, size: 0 });

  expect(Buffer.from(await source.read(0, source.size)).toString()).toBe('whole');
  await source.close();
});

it.each([
  ['primary:Download/Report 1042.xlsx', 'Report 1042.xlsx'],
  ['primary:report.csv', 'report.csv'],
  ['msf:1042', null],
  ['acc=1;doc=encoded=x9', null],
])('offers files of every type, and names the document %s as %s', async (id, name) => {
  jest.spyOn(File.prototype, 'size', 'get').mockReturnValue(5);
  const result = new File(FOLDER, id);
  jest.mocked(File.pickFileAsync).mockResolvedValue({ result, canceled: false });

  expect(await phoneDocuments.pickFile('any')).toEqual({ uri: result.uri, name, size: 5 });
  expect(File.pickFileAsync).toHaveBeenLastCalledWith({ mimeTypes: ['*/*'] });
});

it('fails to open a file that has gone since it was picked', async () => {
  const gone = { uri: `${FOLDER}/gone.zip`, name: null, size: 5 };
  await expect(phoneDocuments.open(gone)).rejects.toThrow('ENOENT');
});

it('gives the cause when a folder refuses both the copy and the clearing up', async () => {
  await fill(phoneDocuments.draft('a.zip'));
  jest.spyOn(File.prototype, 'copy').mockRejectedValue(new Error('Permission denied'));
  fs.rmSync(FOLDER, { recursive: true });

  await expect(phoneDocuments.deliver('a.zip', FOLDER)).rejects.toThrow('Permission denied');
});

it('rejects a write to a full disk, and can still close and clear up', async () => {
  const sink = await phoneDocuments.draft('a.zip');
  jest.spyOn(fs, 'writeSync').mockImplementationOnce(() => {
    throw new Error('ENOSPC');
  });

  await expect(sink.write(Uint8Array.of(1))).rejects.toThrow('ENOSPC');
  await sink.close();
  await phoneDocuments.clearScratch();
  expect(fs.readdirSync(CACHE)).toEqual(['picked folder']);
});

it('tells a cancelled picker from one that failed', async () => {
  jest.mocked(File.pickFileAsync).mockResolvedValue({ result: null, canceled: true });
  jest
    .mocked(Directory.pickDirectoryAsync)
    .mockRejectedValueOnce({ code: 'ERR_PICKER_CANCELLED' })
    .mockRejectedValueOnce(new Error('No activity found'));

  expect(await phoneDocuments.pickFile('zip')).toBeNull();
  expect(await phoneDocuments.pickFolder()).toBeNull();
  await expect(phoneDocuments.pickFolder()).rejects.toThrow('No activity found');
});

it('deletes a copy that was cut short, and nothing else', async () => {
  fs.writeFileSync(`${FOLDER}/earlier.zip`, 'whole');
  await fill(phoneDocuments.draft('a.zip'));
  jest.spyOn(File.prototype, 'copy').mockImplementationOnce(async () => {
    fs.writeFileSync(`${FOLDER}/a.zip`, 'half');
    throw new Error('ENOSPC');
  });

  await expect(phoneDocuments.deliver('a.zip', FOLDER)).rejects.toThrow('ENOSPC');
  expect(fs.readdirSync(FOLDER)).toEqual(['earlier.zip']);
});

it('keeps a file that already has the name', async () => {
  fs.writeFileSync(`${FOLDER}/a.zip`, 'whole');
  await fill(phoneDocuments.draft('a.zip'));

  await expect(phoneDocuments.deliver('a.zip', FOLDER)).rejects.toThrow('already exists');
  expect(fs.readFileSync(`${FOLDER}/a.zip`, 'utf8')).toBe('whole');
});

it('writes a new screenshot and reads it, but never writes over one', async () => {
  expect(await phoneScreenshots.open('a.png')).toBeNull();
  await fill(phoneScreenshots.create('a.png'));
  await expect(phoneScreenshots.create('a.png')).rejects.toThrow('EEXIST');

  const source = await phoneScreenshots.open('a.png');
  expect([...(await source.read(0, source.size))]).toEqual([1, 2, 3, 4, 5]);
  await source.close();
});
