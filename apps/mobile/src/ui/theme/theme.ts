import { clampNumber } from '@skipper/geo';
import { createContext, useContext } from 'react';
import palettes from './palettes.json';

export type ThemeName = keyof typeof palettes.colors;
export type ColorName = keyof typeof palettes.colors.day;
export type Tone = 'neutral' | 'accent' | 'ok' | 'warning' | 'alarm';

export interface Theme {
  readonly name: ThemeName;
  /** Night uses the red channel only; controls are outlined, and a solid fill means an alarm. */
  readonly isNight: boolean;
  readonly colors: Readonly<Record<ColorName, string>>;
  /** One colour for each of WIND_SCALE_LOWER_BOUNDS_KN. */
  readonly windColors: readonly string[];
  readonly fontScale: number;
}

const MAXIMUM_FONT_SCALE = 2;

export const WIND_SCALE_LOWER_BOUNDS_KN: readonly number[] = palettes.windScale.lowerBoundsKn;

export const TONE_COLORS: Readonly<Record<Tone, { foreground: ColorName; background: ColorName }>> = {
  neutral: { foreground: 'text', background: 'surface' },
  accent: { foreground: 'accent', background: 'accentSurface' },
  ok: { foreground: 'ok', background: 'okSurface' },
  warning: { foreground: 'warning', background: 'warningSurface' },
  alarm: { foreground: 'alarm', background: 'alarmSurface' },
};

export function createTheme(name: ThemeName, systemFontScale: number): Theme {
  return {
    name,
    isNight: name === 'night',
    colors: palettes.colors[name],
    windColors: palettes.windScale[name],
    fontScale: clampNumber(systemFontScale, 1, MAXIMUM_FONT_SCALE),
  };
}

/** The theme for content on the dark `instrument` surface. */
export function createInstrumentTheme(theme: Theme): Theme {
  const { instrument, onInstrument, onInstrumentSecondary, instrumentAccent, instrumentOk } = theme.colors;
  const colors = {
    ...palettes.colors[theme.isNight ? 'night' : 'dark'],
    background: instrument,
    text: onInstrument,
    textSecondary: onInstrumentSecondary,
    accent: instrumentAccent,
    ok: instrumentOk,
  };
  return { ...theme, colors };
}

/** The theme of a ringing alarm: two colours, with `alarmFill` as the ground. */
export function createAlarmTheme(theme: Theme): Theme {
  const { alarmFill, onAlarmFill } = theme.colors;
  const isGround = (name: string): boolean => /^(background|onAccent|alarmFill|map)|surface/i.test(name);
  const entries = Object.keys(theme.colors).map((name) => [name, isGround(name) ? alarmFill : onAlarmFill]);
  return { ...theme, isNight: false, colors: Object.fromEntries(entries) as Theme['colors'] };
}

export const ThemeContext = createContext(createTheme('day', 1));

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
