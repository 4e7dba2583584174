import { formatNumber } from '@skipper/geo';
import type { GribLayer, GribQuantity } from '@skipper/grib';
import { formatWindSpeed } from '../../components/weather/weather-text';
import { createQuantity, type FormattedQuantity, type UnitFormatter } from '../../format/unit-formatter';
import { WIND_SCALE_LOWER_BOUNDS_KN, type Theme } from '../../ui/theme/theme';

interface LayerStyle {
  readonly title: string;
  readonly quantity: GribQuantity;
  readonly directionQuantity?: GribQuantity;
  /** The lower bound of each colour band, in the stored unit. */
  readonly lowerBounds: readonly number[];
  formatValue(units: UnitFormatter, value: number | null): FormattedQuantity;
}

const WIND_STYLE = {
  directionQuantity: 'windFromDeg',
  lowerBounds: WIND_SCALE_LOWER_BOUNDS_KN,
  formatValue: formatWindSpeed,
} as const;

export const LAYER_STYLES: Readonly<Record<GribLayer, LayerStyle>> = {
  wind: { ...WIND_STYLE, title: 'Wind', quantity: 'windSpeedKn' },
  gust: { ...WIND_STYLE, title: 'Gusts', quantity: 'gustKn' },
  pressure: {
    title: 'Pressure',
    quantity: 'pressureHpa',
    lowerBounds: [0, 984, 996, 1004, 1012, 1020, 1028],
    formatValue: (units, pressureHpa) => units.formatPressure(pressureHpa),
  },
  waves: {
    title: 'Waves',
    quantity: 'waveHeightM',
    directionQuantity: 'waveFromDeg',
    lowerBounds: [0, 0.5, 1, 2, 3, 4, 6],
    formatValue: (units, heightM) => units.formatLength(heightM),
  },
  rain: {
    title: 'Rain',
    quantity: 'rainMmPerHour',
    lowerBounds: [0, 0.1, 0.5, 1, 2, 5, 10],
    formatValue: (_, rate) => createQuantity(rate === null ? null : formatNumber(rate, 1), 'mm/h'),
  },
  current: {
    title: 'Current',
    quantity: 'currentSpeedKn',
    directionQuantity: 'currentToDeg',
    lowerBounds: [0, 0.2, 0.5, 1, 1.5, 2, 3],
    formatValue: (units, speedKn) => units.formatSpeed(speedKn),
  },
};

/** The strongest colour marks the worst weather, which for pressure is the lowest band. */
export function getLayerColors({ windColors }: Theme, layer: GribLayer): readonly string[] {
  return layer === 'pressure' ? [...windColors].reverse() : windColors;
}
