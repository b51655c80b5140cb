export interface FileLabel {
  name: string;
  mimeType: string;
}

/** Produces a file's text piece by piece, so that it is never held whole. */
export type TextWriter = (
  append: (text: string) => Promise<void>,
) => Promise<void>;

export interface Files {
  /** Writes a file and offers it to the share sheet. False if the user backed out. */
  share(label: FileLabel, write: TextWriter): Promise<boolean>;
}
