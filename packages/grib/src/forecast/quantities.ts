import { KNOTS_PER_SPEED_UNIT } from '@skipper/geo';
import { computeDirectionsDeg } from '../grid/sample-grid';
import type { TimelineName } from './build-timelines';
import type { Components } from './timeline';

const HECTOPASCALS_PER_PASCAL = 0.01;

interface QuantityDefinition {
  readonly timeline: TimelineName;
  readonly convertComponents: (components: Components) => Float32Array;
}

/** Packing error can make a zero slightly negative. */
function defineScalar(timeline: TimelineName, factor = 1): QuantityDefinition {
  return { timeline, convertComponents: ([values]) => values!.map((value) => Math.max(0, value * factor)) };
}

function defineSpeed(timeline: TimelineName): QuantityDefinition {
  return {
    timeline,
    convertComponents: ([east, north]) =>
      east!.map((value, index) => Math.hypot(value, north![index]!) * KNOTS_PER_SPEED_UNIT['m/s']),
  };
}

function defineDirection(timeline: TimelineName, offsetDeg = 0): QuantityDefinition {
  return { timeline, convertComponents: ([east, north]) => computeDirectionsDeg(east!, north!, offsetDeg) };
}

export const QUANTITIES = {
  windSpeedKn: defineSpeed('wind'),
  windFromDeg: defineDirection('wind', 180),
  gustKn: defineScalar('windGust', KNOTS_PER_SPEED_UNIT['m/s']),
  pressureHpa: defineScalar('pressureMsl', HECTOPASCALS_PER_PASCAL),
  waveHeightM: defineScalar('waveHeight'),
  wavePeriodS: defineScalar('wavePeriod'),
  waveFromDeg: defineDirection('waveDirection'),
  swellHeightM: defineScalar('swellHeight'),
  windWaveHeightM: defineScalar('windWaveHeight'),
  rainMmPerHour: defineScalar('rain'),
  currentSpeedKn: defineSpeed('current'),
  currentToDeg: defineDirection('current'),
};

export type GribQuantity = keyof typeof QUANTITIES;

export type GribLayer = 'wind' | 'gust' | 'pressure' | 'waves' | 'rain' | 'current';

export const LAYER_QUANTITIES: Record<GribLayer, { value: GribQuantity; direction?: GribQuantity }> = {
  wind: { value: 'windSpeedKn', direction: 'windFromDeg' },
  gust: { value: 'gustKn' },
  pressure: { value: 'pressureHpa' },
  waves: { value: 'waveHeightM', direction: 'waveFromDeg' },
  rain: { value: 'rainMmPerHour' },
  current: { value: 'currentSpeedKn', direction: 'currentToDeg' },
};
