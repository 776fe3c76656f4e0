// A backup can be larger than a phone's memory, so files are read and written a piece at a time.

export interface ReadableFile {
  size: number;
  /** The range must lie within the file. */
  read(start: number, length: number): Promise<Uint8Array>;
}

export interface PickedFile extends ReadableFile {
  close(): Promise<void>;
}

/** Adds a piece to the end of a file. */
export type Append = (piece: Uint8Array) => Promise<void>;
