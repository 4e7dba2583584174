import { MAXIMUM_RADIUS_M } from '@skipper/anchor';
import { addDays, computeDistanceM, getIsoDate, HOUR_MS, parseLocalTimeMs, type Position } from '@skipper/geo';
import * as v from 'valibot';
import type { AnchorWatch } from '../anchor/anchor-repository';
import type { BaseServices } from '../create-base-services';
import type { ReadonlyStore } from '../runtime/store';
import type { Setting } from '../settings/settings-service';

const DEFAULT_DEPARTURE_TIME = '09:00';
const MINIMUM_DEFAULT_STAY_MS = 4 * HOUR_MS;
/** A depth measured longer than this before the anchor was dropped belongs to another anchorage. */
const MAXIMUM_SOUNDING_LEAD_MS = HOUR_MS;

const staySchema = v.object({
  /** Where sounding and rodeM were entered. */
  position: v.nullable(v.object({ lat: v.number(), lon: v.number() })),
  sounding: v.nullable(
    v.object({
      depthM: v.number(),
      measuredAtMs: v.number(),
      /** Absent for an entered depth. */
      sounder: v.optional(v.object({ hasOffset: v.boolean() })),
    }),
  ),
  rodeM: v.nullable(v.number()),
});

type Stay = v.InferOutput<typeof staySchema>;
type StayValues = Omit<Stay, 'position'>;
/** A depth from the waterline, which is valid only at measuredAtMs. */
export type Sounding = NonNullable<Stay['sounding']>;

const EMPTY_STAY: Stay = { position: null, sounding: null, rodeM: null };

/** The inputs of the outlook for the present anchorage. Ending the anchor watch clears them. */
export interface StayService {
  /** Read it through resolveStay. */
  readonly store: ReadonlyStore<Stay>;
  /** Read it through resolveDepartureMs. */
  readonly departAtMs: Setting<number | null>;
  readonly marginM: Setting<number>;
  updateStay(changes: Partial<StayValues>): void;
}

/** Returns the values that apply at position. The watch's rode takes precedence. */
export function resolveStay(stay: Stay, watch: AnchorWatch | null, position: Position | null): StayValues {
  const hasMoved = stay.position && position && computeDistanceM(stay.position, position) > MAXIMUM_RADIUS_M;
  const { sounding, rodeM } = hasMoved ? EMPTY_STAY : stay;
  const predatesWatch = sounding && watch && sounding.measuredAtMs < watch.droppedAtMs - MAXIMUM_SOUNDING_LEAD_MS;
  return { sounding: predatesWatch ? null : sounding, rodeM: watch?.rodeM ?? (predatesWatch ? null : rodeM) };
}

/** Returns departAtMs while it is in the future, and otherwise the default time of the next morning. */
export function resolveDepartureMs(departAtMs: number | null, nowMs: number, timeZone: string): number {
  if (departAtMs !== null && departAtMs > nowMs) return departAtMs;
  const isoDate = getIsoDate(nowMs, timeZone);
  return [0, 1, 2]
    .map((dayCount) => parseLocalTimeMs(DEFAULT_DEPARTURE_TIME, addDays(isoDate, dayCount), timeZone))
    .find((timestampMs) => timestampMs >= nowMs + MINIMUM_DEFAULT_STAY_MS)!;
}

export function createStayService({
  anchor,
  location,
  settings,
}: Pick<BaseServices, 'anchor' | 'location' | 'settings'>): StayService {
  const options = { scope: 'device', description: 'outlook' } as const;
  const store = settings.defineSetting({ ...options, key: 'stay', schema: staySchema, defaultValue: EMPTY_STAY });
  const departAtMs = settings.defineSetting({
    ...options,
    key: 'stayDepartAtMs',
    schema: v.nullable(v.number()),
    defaultValue: null,
  });

  anchor.store.subscribe(({ watch }, previous) => {
    if (watch || !previous.watch) return;
    if (store.getState().sounding || store.getState().rodeM !== null) store.setValue(EMPTY_STAY);
    if (departAtMs.getState() !== null) departAtMs.setValue(null);
  });

  return {
    store,
    departAtMs,
    marginM: settings.defineSetting({
      key: 'stayMarginM',
      scope: 'user',
      schema: v.pipe(v.number(), v.minValue(0)),
      defaultValue: 1,
    }),
    updateStay(changes) {
      const { watch } = anchor.store.getState();
      const position = watch ?? location.store.getState();
      store.setValue({
        ...resolveStay(store.getState(), watch, position),
        ...changes,
        position: position && { lat: position.lat, lon: position.lon },
      });
    },
  };
}
