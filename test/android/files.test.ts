import { expoFileSystem } from '../../dev/android/modules/expoFileSystem';
import { reactNativeFs } from '../../dev/android/modules/reactNativeFs';
import { createEngine } from '../../dev/android/runtime/engine';
import { CACHE, createDisk, DOCUMENTS, FILES } from '../../dev/android/system/disk';
import { createPicker } from '../../dev/android/system/picker';

function standIns(blockerFiles = {}) {
  const disk = createDisk(Date.now, blockerFiles);
  const picker = createPicker(disk);
  const context = { engine: createEngine(Date.now), system: { disk, picker } };
  return { picker, fs: reactNativeFs(context), expo: expoFileSystem(context) };
}

test('a picked file that one library copies and moves is read whole by the other', async () => {
  const { picker, fs, expo } = standIns();
  const report = Buffer.from('\ufeff<td>Café</td>', 'utf16le');
  const picking = expo.pickFileAsync();
  await new Promise(setImmediate);
  picker.chooseFile('Report (1).html', report);

  await fs.copyFile((await picking).uri, `${CACHE}/picked`);
  await fs.moveFile(`${CACHE}/picked`, `${FILES}/my report`);

  const handle = new expo.FileSystemFile(`${expo.documentDirectory}my%20report`).open('r');
  expect([...handle.readBytes(5), ...handle.readBytes(999)]).toEqual([...report]);
  expect(await fs.exists(`${CACHE}/picked`)).toBe(false);
});

test('a file is written only into a folder that exists, and a document is made first', async () => {
  const { fs, expo } = standIns();
  const missing = { code: 'ENOENT' };
  await expect(fs.writeFile(`${FILES}/none/a`, 'AA==')).rejects.toMatchObject(missing);
  await expect(fs.writeFile(`${DOCUMENTS}/a`, 'AA==')).rejects.toMatchObject(missing);

  const { uri } = new expo.FileSystemDirectory(DOCUMENTS).createFile('a');
  await fs.writeFile(uri, 'AA==');
  expect(new expo.FileSystemFile(uri).size).toBe(1);
});

test('deleting a file of the blocker takes it from the simulated service', async () => {
  const blockerFiles = { snapshot: 'open', log: 'visit' };
  await standIns(blockerFiles).fs.unlink(`${FILES}/blocker/snapshot`);
  expect(blockerFiles).toEqual({ log: 'visit' });
});
