export interface FileSource {
  size: number;
  /** Gives fewer bytes only at the end of the file. */
  read(position: number, length: number): Promise<Uint8Array>;
  close(): Promise<void>;
}

export interface FileSink {
  write(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

export type FileKind = 'zip' | 'any';

export interface PickedDocument {
  uri: string;
  /** Null when its address is only an id, as in Recent and cloud storage. */
  name: string | null;
  /** Zero when the place that keeps it does not say. */
  size: number;
}

/** The trader's own files, which are reached through the system's picker and a scratch folder. */
export interface Documents {
  /** Both pickers give null when the trader cancels. */
  pickFolder(): Promise<string | null>;
  pickFile(kind: FileKind): Promise<PickedDocument | null>;
  open(document: PickedDocument): Promise<FileSource>;
  /** Starts a file in the scratch folder. */
  draft(name: string): Promise<FileSink>;
  /** Copies a finished draft to a picked folder. It never replaces a file. */
  deliver(name: string, folder: string): Promise<void>;
  clearScratch(): Promise<void>;
}
