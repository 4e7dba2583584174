import type { FormattedQuantity, UnitFormatter } from '../../format/unit-formatter';

/** Formats at the resolution of a barometer: 0.1 hPa, 0.1 mmHg or 0.01 inHg. */
export function formatPrecisePressure(units: UnitFormatter, pressureHpa: number | undefined): FormattedQuantity {
  return units.formatPressure(pressureHpa, { fractionDigits: units.preferences.pressure === 'inHg' ? 2 : 1 });
}

/** '−3.2 hPa in 3 h' */
export function formatPressureChange(units: UnitFormatter, changeHpa: number): string {
  return `${changeHpa > 0 ? '+' : ''}${formatPrecisePressure(units, changeHpa).text} in 3 h`;
}
