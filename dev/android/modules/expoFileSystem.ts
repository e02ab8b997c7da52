import { CACHE, codedError, FILES, FREE_BYTES, nameOf, uriOf } from '../system/disk';
import type { ModuleContext } from './context';

interface Options {
  overwrite?: boolean;
  idempotent?: boolean;
  intermediates?: boolean;
}

const parentOf = (uri: string) => uri.replace(/[^/]+\/?$/, '');
const inside = (folder: string, name: string) => folder + encodeURIComponent(name);

export function expoFileSystem({ engine, system: { disk, picker } }: ModuleContext) {
  function makeRoom(uri: string, { overwrite, intermediates }: Options, code: string) {
    if (disk.exists(uri) && !overwrite) throw codedError(code, uri);
    if (disk.exists(uri)) disk.remove(uri);
    if (intermediates) disk.makeFolder(parentOf(uri));
  }

  class Path {
    constructor(public uri: string) {}

    validatePath() {
      if (!URL.canParse(this.uri)) throw new Error(`URI is not absolute: ${this.uri}`);
    }
    get exists() {
      return disk.exists(this.uri);
    }
    get size() {
      return this.exists ? disk.stat(this.uri).size : 0;
    }
    delete() {
      disk.remove(this.uri);
    }
    copySync({ uri }: Path, options: Options = {}) {
      const target = uri.endsWith('/') ? inside(uri, nameOf(this.uri)) : uri;
      makeRoom(target, options, 'ERR_DESTINATION_ALREADY_EXISTS');
      disk.create(target, disk.read(this.uri));
      return target;
    }
    moveSync(to: Path, options?: Options) {
      const target = this.copySync(to, options);
      this.delete();
      this.uri = target;
    }
    rename(name: string) {
      this.moveSync(new Path(inside(parentOf(this.uri), name)));
    }
    copy(to: Path, options?: Options) {
      return engine.promise(() => void this.copySync(to, options));
    }
    move(to: Path, options?: Options) {
      return engine.promise(() => this.moveSync(to, options));
    }
  }

  class FileSystemFile extends Path {
    create(options: Options = {}) {
      makeRoom(this.uri, options, 'ERR_UNABLE_TO_CREATE');
      disk.write(this.uri, new Uint8Array());
    }
    write(content: string | Uint8Array, options: { append?: boolean; encoding?: 'base64' } = {}) {
      const bytes = typeof content === 'string' ? Buffer.from(content, options.encoding) : content;
      (options.append ? disk.writeAt : disk.write)(this.uri, bytes);
    }
    bytesSync() {
      return engine.copyIn(disk.read(this.uri));
    }
    textSync() {
      return disk.read(this.uri).toString();
    }
    bytes() {
      return engine.promise(() => disk.read(this.uri));
    }
    text() {
      return engine.promise(() => this.textSync());
    }
    open(mode = 'rw') {
      const { uri } = this;
      if (mode === 'wt' || (mode !== 'r' && !this.exists)) disk.write(uri, new Uint8Array());
      const { size } = disk.stat(uri);
      let allowed = mode;
      return {
        offset: mode === 'wa' ? size : 0,
        readBytes(length: number) {
          if (!allowed.includes('r')) throw codedError('ERR_UNABLE_TO_READ_HANDLE', uri);
          const bytes = disk.read(uri).subarray(this.offset, this.offset + length);
          this.offset += bytes.length;
          return engine.copyIn(bytes);
        },
        writeBytes(bytes: Uint8Array) {
          if (!allowed.includes('w')) throw codedError('ERR_UNABLE_TO_WRITE_HANDLE', uri);
          disk.writeAt(uri, bytes, this.offset);
          this.offset += bytes.length;
        },
        close: () => void (allowed = ''),
      };
    }
  }

  class FileSystemDirectory extends Path {
    constructor(uri: string) {
      super(uri.replace(/\/?$/, '/'));
    }

    create(options: Options = {}) {
      if (this.exists && options.idempotent) return;
      makeRoom(this.uri, options, 'ERR_UNABLE_TO_CREATE');
      if (!disk.exists(parentOf(this.uri))) throw codedError('ERR_UNABLE_TO_CREATE', this.uri);
      disk.makeFolder(this.uri);
    }
    createFile(name: string) {
      const uri = inside(this.uri, name);
      makeRoom(uri, {}, 'ERR_UNABLE_TO_CREATE');
      disk.create(uri, new Uint8Array());
      return { uri };
    }
    listAsRecords() {
      const record = (path: string) => ({
        uri: uriOf(path),
        isDirectory: disk.stat(path).isFolder,
      });
      return engine.copyIn(disk.list(this.uri).map(record));
    }
  }

  return {
    FileSystemFile,
    FileSystemDirectory,
    documentDirectory: `${uriOf(FILES)}/`,
    cacheDirectory: `${uriOf(CACHE)}/`,
    availableDiskSpace: FREE_BYTES,
    ...engine.promising({
      pickDirectoryAsync: async () => ({ uri: await picker.open('folder') }),
      pickFileAsync: async () => ({ uri: await picker.open('file') }),
    }),
  };
}
