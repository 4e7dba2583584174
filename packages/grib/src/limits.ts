export const GRIB_LIMITS = {
  maxFileByteCount: 200_000_000,
  /** Sum over all entries and nesting levels of an archive. */
  maxDecompressedByteCount: 200_000_000,
  maxArchiveEntryCount: 5000,
  maxGridPointCount: 10_000_000,
  /** Includes fields of unused parameters and damaged messages. */
  maxFieldCount: 100_000,
} as const;
