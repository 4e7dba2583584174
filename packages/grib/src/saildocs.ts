import { normalizeLongitudeDeg, type Bounds } from '@skipper/geo';
import type { GribLayer } from './forecast/quantities';

export const SAILDOCS_OPTIONS = {
  resolutionsDeg: [0.25, 0.5, 1, 2],
  stepsHours: [3, 6, 12, 24],
  maxDayCount: 16,
  /** A request names two meridians and no direction, so a wider area would be ambiguous. */
  maxWidthDeg: 180,
  /** The largest attachment that e-mail by HF radio usually carries. */
  radioLimitByteCount: 30_000,
} as const;

interface Model {
  readonly name: string;
  readonly maxForecastHour: number;
}

const GFS: Model = { name: 'gfs', maxForecastHour: 384 };
const RTOFS: Model = { name: 'rtofs', maxForecastHour: 192 };

/** bitsPerPoint has one element per GRIB 1 message of a step, and includes the bitmap of a sea parameter. */
const LAYER_REQUESTS: Record<GribLayer, { model: Model; keywords: string; bitsPerPoint: readonly number[] }> = {
  wind: { model: GFS, keywords: 'WIND', bitsPerPoint: [13, 13] },
  gust: { model: GFS, keywords: 'GUST', bitsPerPoint: [12] },
  pressure: { model: GFS, keywords: 'PRMSL', bitsPerPoint: [10] },
  waves: { model: GFS, keywords: 'WAVES', bitsPerPoint: [11] },
  rain: { model: GFS, keywords: 'RAIN', bitsPerPoint: [10] },
  current: { model: RTOFS, keywords: 'CUR', bitsPerPoint: [10, 10] },
};
const MESSAGE_HEADER_BYTE_COUNT = 84;
/** Mail programs wrap longer lines, which breaks a request. Saildocs joins a line that ends in "=" to the next. */
const MAX_LINE_LENGTH = 68;

export interface SaildocsSelection {
  readonly area: Bounds;
  readonly resolutionDeg: (typeof SAILDOCS_OPTIONS.resolutionsDeg)[number];
  readonly dayCount: number;
  readonly stepHours: (typeof SAILDOCS_OPTIONS.stepsHours)[number];
  readonly layers: readonly GribLayer[];
}

export interface SaildocsRequest {
  readonly recipient: string;
  readonly subject: string;
  /** One command per model; currents arrive in a file of their own. */
  readonly body: string;
  readonly mailtoUrl: string;
  /** The selected area extended to whole degrees, and narrowed about its centre to under maxWidthDeg. */
  readonly area: Bounds;
  readonly estimatedByteCount: number;
}

function alignArea({ west, south, east, north }: Bounds, resolutionDeg: number): Bounds {
  const unitDeg = Math.max(1, resolutionDeg);
  const roundDown = (angleDeg: number): number => Math.floor(angleDeg / unitDeg) * unitDeg + 0;
  const roundUp = (angleDeg: number): number => Math.ceil(angleDeg / unitDeg) * unitDeg + 0;
  const fullWidthDeg = Math.max(unitDeg, roundUp(east) - roundDown(west));
  const widthDeg = Math.min(fullWidthDeg, SAILDOCS_OPTIONS.maxWidthDeg - unitDeg);
  const alignedWest = normalizeLongitudeDeg(roundDown(west + (fullWidthDeg - widthDeg) / 2));
  const alignedSouth = Math.min(90 - unitDeg, roundDown(south));
  return {
    west: alignedWest,
    south: alignedSouth,
    east: alignedWest + widthDeg,
    north: Math.max(alignedSouth + unitDeg, roundUp(north)),
  };
}

function formatArea({ west, south, east, north }: Bounds): string {
  const formatLat = (lat: number): string => `${Math.abs(lat)}${lat < 0 ? 'S' : 'N'}`;
  const formatLon = (lon: number): string => `${Math.abs(lon)}${lon > 0 ? 'E' : 'W'}`;
  return [formatLat(south), formatLat(north), formatLon(west), formatLon(east > 180 ? east - 360 : east)].join(',');
}

function formatHours(stepHours: number, lastHour: number): string {
  if (lastHour === stepHours) return `0,${lastHour}`;
  return `0,${stepHours}${lastHour === 2 * stepHours ? ',' : '..'}${lastHour}`;
}

function validateSelection({ area, dayCount, layers }: SaildocsSelection): void {
  if (layers.length === 0) throw new RangeError('layers must not be empty');
  if (!Number.isInteger(dayCount) || dayCount < 1 || dayCount > SAILDOCS_OPTIONS.maxDayCount) {
    throw new RangeError(`dayCount must be an integer from 1 to ${SAILDOCS_OPTIONS.maxDayCount}, received ${dayCount}`);
  }
  if (!(area.west <= area.east && area.south >= -90 && area.south <= area.north && area.north <= 90)) {
    throw new RangeError(`area needs west <= east and -90 <= south <= north <= 90, received ${JSON.stringify(area)}`);
  }
}

export function buildSaildocsRequest(selection: SaildocsSelection): SaildocsRequest {
  validateSelection(selection);
  const { resolutionDeg, dayCount, stepHours } = selection;
  const area = alignArea(selection.area, resolutionDeg);
  const pointCount = ((area.east - area.west) / resolutionDeg + 1) * ((area.north - area.south) / resolutionDeg + 1);
  const layerRequests = [...new Set(selection.layers)].map((layer) => LAYER_REQUESTS[layer]);
  const commands: string[] = [];
  let estimatedByteCount = 0;
  for (const model of [GFS, RTOFS]) {
    const requests = layerRequests.filter((request) => request.model === model);
    if (requests.length === 0) continue;
    const lastHour = Math.min(dayCount * 24, model.maxForecastHour);
    const hours = formatHours(stepHours, lastHour);
    const prefix = `send ${model.name}:${formatArea(area)}|${resolutionDeg},${resolutionDeg}|${hours}|`;
    const keywords = requests.map((request) => request.keywords).join(',');
    commands.push(prefix + (prefix.length + keywords.length > MAX_LINE_LENGTH ? '=\n' : '') + keywords);
    for (const bitCount of requests.flatMap((request) => request.bitsPerPoint)) {
      const messageByteCount = MESSAGE_HEADER_BYTE_COUNT + Math.ceil((pointCount * bitCount) / 8);
      estimatedByteCount += (lastHour / stepHours + 1) * messageByteCount;
    }
  }
  const recipient = 'query@saildocs.com';
  const subject = 'GRIB';
  const body = commands.join('\n');
  const mailtoUrl = `mailto:${recipient}?subject=${subject}&body=${encodeURIComponent(body.replace(/\n/g, '\r\n'))}`;
  return { recipient, subject, body, mailtoUrl, area, estimatedByteCount };
}
