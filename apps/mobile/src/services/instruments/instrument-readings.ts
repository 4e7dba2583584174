import { normalizeBearingDeg } from '@skipper/geo';
import type { NmeaValues } from './nmea-reader';

export interface DepthOffset {
  /** Added to the depth below the transducer. */
  readonly offsetM: number;
  readonly source: 'setting' | 'sounder' | 'draft' | 'none';
}

/** null is unknown or no longer current. */
export interface InstrumentReadings {
  /** Below the waterline, as far as DepthOffset allows. */
  readonly depthM: number | null;
  /** True wind. */
  readonly windSpeedKn: number | null;
  readonly windDirectionDeg: number | null;
}

export function findDepthOffset(values: NmeaValues, settingM: number | null, draftM: number | null): DepthOffset {
  const sounderOffsetM = values.transducerOffsetM ?? 0;
  if (settingM !== null) return { offsetM: settingM, source: 'setting' };
  if (sounderOffsetM > 0) return { offsetM: sounderOffsetM, source: 'sounder' };
  if (sounderOffsetM < 0 && draftM !== null) return { offsetM: draftM + sounderOffsetM, source: 'draft' };
  return { offsetM: 0, source: 'none' };
}

/** The apparent wind counts as the true wind only while isAtRest. */
export function computeReadings(values: NmeaValues, { offsetM }: DepthOffset, isAtRest: boolean): InstrumentReadings {
  const { transducerDepthM, headingDeg } = values;
  const windAngleDeg = values.trueWindAngleDeg ?? (isAtRest ? values.apparentWindAngleDeg : undefined);
  const hasDirection = headingDeg !== undefined && windAngleDeg !== undefined;
  return {
    depthM: transducerDepthM === undefined ? null : transducerDepthM + offsetM,
    windSpeedKn: values.trueWindSpeedKn ?? (isAtRest ? values.apparentWindSpeedKn : null) ?? null,
    windDirectionDeg:
      values.trueWindDirectionDeg ?? (hasDirection ? normalizeBearingDeg(headingDeg + windAngleDeg) : null),
  };
}
