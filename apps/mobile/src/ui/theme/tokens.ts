export const TOUCH_TARGET_DP = { minimum: 56, primary: 72, emergency: 96 } as const;
export const SPACING_DP = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const CORNER_RADIUS_DP = { control: 16, card: 20, sheet: 28, pill: 999 } as const;
export const ICON_SIZE_DP = { inline: 16, control: 24, emergency: 40 } as const;
export const STROKE_WIDTH_DP = { grid: 1, threshold: 1.5, icon: 2, series: 3 } as const;
export const FONT_FAMILY = 'Inter';
export const FONT_SIZE = { caption: 14, body: 17, heading: 20, title: 24 } as const;
export const READOUT_FONT_SIZE = { compact: 24, small: 32, medium: 48, large: 96 } as const;
export const FONT_WEIGHT = { regular: '500', strong: '600', bold: '700' } as const;
export const MAXIMUM_FORM_WIDTH_DP = 560;

export type Spacing = keyof typeof SPACING_DP;
