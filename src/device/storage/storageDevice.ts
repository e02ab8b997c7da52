import type { FileSource } from '../documents/documentDevice';

export interface AsideFile {
  /** Starts with the folder that it was put in. */
  path: string;
  size: number;
}

/** The room on the phone, and the files that were set aside after damage. */
export interface Storage {
  freeBytes(): Promise<number>;
  /** The reserve is a file that only holds room. Zero if there is none. */
  reserveBytes(): Promise<number>;
  writeReserve(bytes: number): Promise<void>;
  /** Says whether there was one. */
  deleteReserve(): Promise<boolean>;

  /** The database must be closed. Neither of these fails if there is nothing to move. */
  setDatabaseAside(name: string, folder: string): Promise<void>;
  setScreenshotsAside(folder: string): Promise<void>;
  listAside(): Promise<AsideFile[]>;
  openAside(path: string): Promise<FileSource>;
  deleteAside(): Promise<void>;
}
