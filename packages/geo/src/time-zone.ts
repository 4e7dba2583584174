import lookUpTimeZone from '@photostructure/tz-lookup';
import { normalizeLongitudeDeg } from './angles';
import type { Position } from './types';

/** Returns an IANA name; on the open sea it is a nautical zone such as Etc/GMT+2. */
export function findTimeZone({ lat, lon }: Position): string {
  return lookUpTimeZone(lat, normalizeLongitudeDeg(lon));
}
