import type { Bounds, Position } from '@skipper/geo';
import type { GribConditions, GribForecast, GribLayer, GribLayerSamples, GribTaskOptions } from '@skipper/grib';
import type { GribDisplayOptions } from '../../../services/grib/grib-settings';
import type { Viewport } from '../../../ui/map/viewport';
import { LAYER_STYLES } from '../layer-styles';
import { computeIsobars, type Isobars } from './isobars';
import { createScreenLattice, formatBandPaths, type ScreenLattice } from './screen-lattice';
import { formatArrow, formatBarb, formatCalmSymbol } from './vector-symbols';

const MINIMUM_SAMPLE_SPACING_DP = 9;
/** Bounds the work per frame on a tablet. */
const MAXIMUM_SAMPLE_COUNT = 2500;
const SYMBOL_SPACING_DP = 40;
/** Below this share of a layer's highest colour bound, the direction is meaningless. */
const CALM_SHARE = 0.01;

interface FrameRequest extends GribDisplayOptions {
  readonly area: Bounds;
  readonly layer: GribLayer;
  readonly timeMs: number;
  readonly viewport: Viewport;
}

/** One time of one layer as SVG paths, in the coordinates of viewport. */
export interface MapFrame extends Pick<FrameRequest, 'layer' | 'viewport'> {
  readonly bandPaths: readonly string[];
  readonly symbolPath: string;
  readonly isobars: Isobars | null;
}

/** Returns options whose progress maps to the index-th of count equal parts. */
function createPartOptions(options: GribTaskOptions, index: number, count: number): GribTaskOptions {
  return { ...options, onProgress: (fraction) => options.onProgress?.((index + fraction) / count) };
}

function formatSymbolPath(
  lattice: ScreenLattice,
  { values, directionsDeg }: GribLayerSamples,
  stride: number,
  { layer, showsBarbs }: FrameRequest,
): string {
  const { columnCount, rowCount } = lattice;
  const { lowerBounds, directionQuantity } = LAYER_STYLES[layer];
  const fullScale = lowerBounds.at(-1) ?? 1;
  let path = '';
  for (let row = stride >> 1; row < rowCount - 1; row += stride) {
    for (let column = stride >> 1; column < columnCount - 1; column += stride) {
      const value = values[row * columnCount + column] ?? NaN;
      const directionDeg = directionsDeg?.[row * columnCount + column] ?? NaN;
      if (Number.isNaN(value + directionDeg)) continue;
      const point = lattice.getPoint(column, row);
      const share = Math.min(value / fullScale, 1);
      if (share < CALM_SHARE) path += formatCalmSymbol(point);
      else if (showsBarbs && directionQuantity === 'windFromDeg')
        path += formatBarb(point, directionDeg, value, lattice.lats[row] ?? 0);
      else path += formatArrow(point, directionDeg + (directionQuantity === 'currentToDeg' ? 0 : 180), 12 + 18 * share);
    }
  }
  return path;
}

async function computeMapFrame(
  forecast: GribForecast,
  request: FrameRequest,
  options: GribTaskOptions = {},
): Promise<MapFrame> {
  const { area, layer, timeMs, viewport, showsIsobars } = request;
  const spacingDp = Math.max(
    MINIMUM_SAMPLE_SPACING_DP,
    Math.sqrt((viewport.widthDp * viewport.heightDp) / MAXIMUM_SAMPLE_COUNT),
  );
  const lattice = createScreenLattice(viewport, area, spacingDp);
  if (!lattice) return { layer, viewport, bandPaths: [], symbolPath: '', isobars: null };

  const layers: GribLayer[] = [layer];
  if (layer === 'gust') layers.push('wind');
  if (layer !== 'pressure' && showsIsobars && forecast.getLayerTimesMs('pressure').length > 0) layers.push('pressure');
  const samples: Partial<Record<GribLayer, GribLayerSamples>> = {};
  for (const [index, name] of layers.entries()) {
    samples[name] = await forecast.sampleLayer(name, lattice, timeMs, createPartOptions(options, index, layers.length));
  }
  const values = samples[layer]?.values ?? new Float32Array();
  const directionsDeg = (samples.wind ?? samples[layer])?.directionsDeg ?? null;
  await options.yieldControl?.();
  const bandPaths = formatBandPaths(lattice, values, LAYER_STYLES[layer].lowerBounds);
  const symbolPath = formatSymbolPath(
    lattice,
    { values, directionsDeg },
    Math.round(SYMBOL_SPACING_DP / spacingDp),
    request,
  );
  await options.yieldControl?.();
  const isobars = samples.pressure ? computeIsobars(lattice, samples.pressure.values) : null;
  return { layer, viewport, bandPaths, symbolPath, isobars };
}

/** Everything that the viewer shows for one time: the frame, and each layer's value at position. */
export async function computeViewerContent(
  forecast: GribForecast,
  request: FrameRequest,
  position: Position,
  options: GribTaskOptions,
): Promise<{ frame: MapFrame; conditions: GribConditions }> {
  const quantities = Object.values(LAYER_STYLES).flatMap(({ quantity, directionQuantity = quantity }) => [
    quantity,
    directionQuantity,
  ]);
  return {
    frame: await computeMapFrame(forecast, request, createPartOptions(options, 0, 2)),
    conditions: await forecast.sampleConditions(position, request.timeMs, {
      ...createPartOptions(options, 1, 2),
      quantities,
    }),
  };
}
