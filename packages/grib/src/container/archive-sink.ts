/** Receives a decompressor's output. */
export interface ArchiveSink {
  /** Ends the current entry and begins another. */
  readonly startEntry: () => void;
  /** Retains chunk. Throws when the output exceeds maxDecompressedByteCount. */
  readonly writeChunk: (chunk: Uint8Array) => void;
}
