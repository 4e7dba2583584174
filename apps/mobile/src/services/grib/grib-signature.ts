import { strFromU8 } from 'fflate';
import { hasBackupSignature } from '../backup/zip-reader';

/** gzip, zip and bzip2. */
const ARCHIVE_SIGNATURES = ['\x1f\x8b', 'PK\x03\x04', 'BZh'];
const EDITION_OFFSET = 7;

/** Whether headerBytes start an archive other than a backup, or contain a GRIB 1 or 2 indicator. Loads no codec. */
export function hasGribSignature(headerBytes: Uint8Array): boolean {
  if (hasBackupSignature(headerBytes)) return false;
  const text = strFromU8(headerBytes, true);
  return (
    ARCHIVE_SIGNATURES.some((signature) => text.startsWith(signature)) ||
    [...text.matchAll(/GRIB/g)].some(({ index }) => [1, 2].includes(headerBytes[index + EDITION_OFFSET] ?? 0))
  );
}
