import * as v from 'valibot';
import type { Setting, SettingsService } from '../settings/settings-service';

const displaySchema = v.object({ showsBarbs: v.boolean(), showsIsobars: v.boolean() });
const requestSchema = v.object({
  dayCount: v.picklist([1, 3, 5, 7, 10]),
  resolutionDeg: v.picklist([0.25, 0.5, 1, 2]),
  stepHours: v.picklist([3, 6, 12, 24]),
  layers: v.array(v.picklist(['wind', 'gust', 'pressure', 'waves', 'rain', 'current'])),
});

export const REQUEST_DAY_COUNTS = requestSchema.entries.dayCount.options;

export type GribDisplayOptions = v.InferOutput<typeof displaySchema>;

export interface GribSettings {
  readonly display: Setting<GribDisplayOptions>;
  readonly request: Setting<v.InferOutput<typeof requestSchema>>;
}

export function createGribSettings({ defineSetting }: SettingsService): GribSettings {
  return {
    display: defineSetting({
      key: 'gribDisplay',
      scope: 'user',
      schema: displaySchema,
      defaultValue: { showsBarbs: false, showsIsobars: true },
    }),
    request: defineSetting({
      key: 'gribRequest',
      scope: 'user',
      schema: requestSchema,
      defaultValue: { dayCount: 3, resolutionDeg: 1, stepHours: 6, layers: ['wind', 'pressure'] },
    }),
  };
}
