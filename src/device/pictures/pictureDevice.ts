import type { FileSink, FileSource } from '../documents/documentDevice';

/** The picker's temporary copy of a gallery picture. */
export interface PickedPicture {
  uri: string;
  extension: string;
}

export type PickProblem = 'denied' | 'unreadable';

export interface PickOutcome {
  /** Empty when the trader cancels. */
  pictures: PickedPicture[];
  problem: PickProblem | null;
}

export interface Gallery {
  /** Phones without Android's photo picker ignore the limit. */
  pick(limit: number): Promise<PickOutcome>;
  /** Deletes every temporary copy. The gallery's own pictures are never touched. */
  clearPicks(): Promise<void>;
}

/** The app's screenshot folder. Files go by name, since its path differs between phones. */
export interface ScreenshotFolder {
  uriOf(name: string): string;
  /** A copy that fails can leave part of a file. */
  copyIn(picture: PickedPicture, name: string): Promise<void>;
  /** Null if there is no such file. */
  open(name: string): Promise<FileSource | null>;
  /** Fails if the name is taken. */
  create(name: string): Promise<FileSink>;
  /** A file that is already gone is no error. */
  remove(name: string): Promise<void>;
  list(): Promise<string[]>;
  /** Changes when a file is added or removed, and costs the same however many there are. */
  revision(): Promise<number>;
}

export interface PictureDevice {
  gallery: Gallery;
  screenshots: ScreenshotFolder;
}
