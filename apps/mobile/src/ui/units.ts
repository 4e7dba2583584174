import { createContext, useContext } from 'react';
import { createUnitFormatter, DEFAULT_UNIT_PREFERENCES, type UnitFormatter } from '../format/unit-formatter';

export const UnitsContext = createContext(createUnitFormatter(DEFAULT_UNIT_PREFERENCES));

export function useUnits(): UnitFormatter {
  return useContext(UnitsContext);
}
