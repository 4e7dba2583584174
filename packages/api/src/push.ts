import * as v from 'valibot';
import { ALERT_TYPES, END_REASONS, type AlertType } from './sessions';

export const pushDataSchema = v.object({
  /** The alert's id in GET /sessions/:code. A repeated or retried push has the same id. */
  id: v.string(),
  type: v.picklist([...ALERT_TYPES, 'watch_started', 'watch_ended']),
  code: v.string(),
  lat: v.nullable(v.number()),
  lon: v.nullable(v.number()),
  distanceM: v.nullable(v.number()),
  /** With watch_ended. */
  endReason: v.optional(v.picklist([...END_REASONS, 'account_deleted', 'receiver_removed'])),
});

export type PushData = v.InferOutput<typeof pushDataSchema>;
export type PushType = PushData['type'];
export type PushEndReason = NonNullable<PushData['endReason']>;

export const PUSH_TITLES: Readonly<Record<PushType, string>> = {
  anchor_drag: 'Anchor dragging',
  gps_lost: 'GPS lost',
  drag_warning: 'Anchor may be dragging',
  shallow_water: 'Shallow water',
  high_wind: 'High wind',
  instruments_lost: 'Instrument data lost',
  low_battery: 'Boat phone battery low',
  boat_silent: 'Boat phone silent',
  test: 'Test alert',
  watch_started: 'Watch started',
  watch_ended: 'Watch ended',
};

/** An alert rings as an alarm; the other push types are ordinary notifications. */
export function isAlertType(type: PushType): type is AlertType {
  return type !== 'watch_started' && type !== 'watch_ended';
}

/** The Android tag and iOS collapse id. It includes the type, so that a lesser alert never replaces a drag alert. */
export function getPushTag({ code, type }: Pick<PushData, 'code' | 'type'>): string {
  return `remote-${code}-${type}`;
}
