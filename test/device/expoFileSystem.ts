import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';

// A stand-in for expo-file-system over real folders. It refuses what the library's Kotlin refuses.

export const FileMode = { ReadOnly: 'r', WriteOnly: 'w' };

class Entry {
  uri: string;
  constructor(...parts) {
    this.uri = join(...parts.map((part) => (part.uri ?? part).replace('file://', '')));
  }
  get name() {
    return basename(this.uri);
  }
  get exists() {
    return fs.existsSync(this.uri);
  }
  delete() {
    fs.rmSync(this.uri, { recursive: true });
  }
}

export class Directory extends Entry {
  static pickDirectoryAsync = jest.fn();
  create({ idempotent = false } = {}) {
    if (!(idempotent && this.exists)) fs.mkdirSync(this.uri);
  }
  list() {
    return fs.readdirSync(this.uri).map((name) => new File(this, name));
  }
}

export class File extends Entry {
  static pickFileAsync = jest.fn();
  get size() {
    return fs.statSync(this.uri).size;
  }
  create() {
    fs.writeFileSync(this.uri, '', { flag: 'wx' });
  }
  write(bytes: Uint8Array) {
    fs.writeFileSync(this.uri, bytes);
  }
  async copy(to: Entry) {
    const target = to instanceof Directory ? new File(to, this.name) : to;
    if (target.exists) {
      throw Object.assign(new Error('Destination already exists'), {
        code: 'ERR_DESTINATION_ALREADY_EXISTS',
      });
    }
    // The library copies only as many bytes as the source says that it has.
    await fs.promises.writeFile(target.uri, fs.readFileSync(this.uri).subarray(0, this.size));
  }
  open(mode: string) {
    const descriptor = fs.openSync(this.uri, mode);
    return {
      offset: 0,
      readBytes(length: number) {
        const bytes = new Uint8Array(length);
        return bytes.slice(0, fs.readSync(descriptor, bytes, 0, length, this.offset));
      },
      writeBytes: (bytes: Uint8Array) => void fs.writeSync(descriptor, bytes),
      close: () => fs.closeSync(descriptor),
    };
  }
}

const newFolder = () => new Directory(fs.mkdtempSync(join(tmpdir(), 'dawnlatch-')));

export const Paths = { cache: newFolder(), document: newFolder(), availableDiskSpace: 5e9 };

const folders = [Paths.cache, Paths.document];
beforeEach(() => folders.forEach((folder) => folder.create({ idempotent: true })));
afterEach(() => folders.forEach((folder) => folder.delete()));
