import { type Disk, DOCUMENTS } from './disk';

type Wanted = 'file' | 'folder';

/** The system's document picker. It stays open until the trader chooses. */
export function createPicker(disk: Disk) {
  let showing: { wanted: Wanted; answer(uri: string): void } | null = null;

  function choose(chosen: Wanted, uri: string) {
    if (showing?.wanted !== chosen) throw new Error(`The app has not asked for a ${chosen}.`);
    showing.answer(uri);
    showing = null;
  }

  return {
    open: (wanted: Wanted) => new Promise<string>((answer) => (showing = { wanted, answer })),
    chooseFolder: () => choose('folder', `${DOCUMENTS}/`),
    /** A file in the trader's folder. Given its bytes, it is put there first. */
    chooseFile(name: string, bytes?: Uint8Array) {
      const uri = `${DOCUMENTS}/${encodeURIComponent(name)}`;
      if (bytes) disk.create(uri, bytes);
      choose('file', uri);
    },
  };
}
