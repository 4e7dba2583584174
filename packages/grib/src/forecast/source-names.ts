/** WMO common code table C-11. */
const CENTRE_NAMES: Partial<Record<number, string>> = {
  1: 'Bureau of Meteorology',
  7: 'NOAA',
  8: 'US National Weather Service',
  9: 'US National Weather Service',
  34: 'JMA',
  54: 'Environment Canada',
  58: 'US Navy',
  74: 'Met Office',
  78: 'DWD',
  82: 'SMHI',
  84: 'Météo-France',
  85: 'Météo-France',
  86: 'FMI',
  88: 'MET Norway',
  94: 'DMI',
  98: 'ECMWF',
  99: 'KNMI',
  214: 'AEMET',
  233: 'Met Éireann',
};

/** Keyed by centre.processId. */
const MODEL_NAMES: Partial<Record<string, string>> = {
  '7.10': 'WW3',
  '7.11': 'GFS-Wave',
  '7.80': 'GEFS',
  '7.81': 'GFS',
  '7.83': 'HRRR',
  '7.84': 'NAM',
  '7.85': 'RTOFS',
  '7.88': 'WW3',
  '7.96': 'GFS',
  '7.107': 'GEFS',
  '78.1': 'ICON',
  '78.2': 'ICON-EU',
  '78.11': 'ICON-D2',
  '78.199': 'GWAM',
  '78.202': 'EWAM',
  '85.204': 'AROME',
  '85.211': 'ARPEGE',
};

/** Returns the model's name, or the centre's when the model is unknown, or undefined when both are. */
export function findSourceName(centre: number, processId: number): string | undefined {
  return MODEL_NAMES[`${centre}.${processId}`] ?? CENTRE_NAMES[centre];
}
