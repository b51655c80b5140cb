export interface FileLabel {
  name: string;
  mimeType: string;
}

/** Produces a file's text piece by piece, so that it is never held whole. */
export type TextWriter = (
  append: (text: string) => Promise<void>,
) => Promise<void>;

/** A file that is read piece by piece. */
export interface ByteSource {
  size: number;
  /** The bytes from `start` up to, but not including, `end`. */
  read(start: number, end: number): Promise<Uint8Array>;
}

/** The file can be read only until this settles. */
export type ByteReader<Result> = (file: ByteSource) => Promise<Result>;

export interface Files {
  /** Writes a text file of any type and offers it to the share sheet. False if the user backed out. */
  share(label: FileLabel, write: TextWriter): Promise<boolean>;
  /** The same for bytes, such as a picture's. */
  shareBytes(
    label: FileLabel,
    bytes: Uint8Array<ArrayBuffer>,
  ): Promise<boolean>;
  /** Asks the user for a file of any type and reads it. Null if they backed out. */
  pick<Result>(read: ByteReader<Result>): Promise<Result | null>;
  /** Deletes the copies that sharing has left on the device. */
  sweep(): Promise<void>;
}
