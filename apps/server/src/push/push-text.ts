import type { Device, PushData, PushEndReason } from '@skipper/api';
import { METERS_PER_LENGTH_UNIT } from '@skipper/geo';
import type { BoatReport } from '../sessions/session-rows';

interface PushTextInput {
  readonly data: PushData;
  readonly vesselName: string | null;
  readonly report: BoatReport | null;
  /** The cause cleared before the push was sent, as it can when the boat was offline. */
  readonly hasCleared: boolean;
  readonly lengthUnit: Device['lengthUnit'];
}

const END_TEXTS: Record<PushEndReason, string> = {
  ended: 'The anchor watch was ended on board.',
  expired: 'The boat phone has been silent for a week, so the anchor watch was closed.',
  account_deleted: "The anchor watch is gone: the skipper's data was deleted.",
  receiver_removed: 'The skipper removed this phone from the anchor watch.',
};

/** Returns the text under a push's title. */
export function formatPushBody({ data, vesselName, report, hasCleared, lengthUnit }: PushTextInput): string {
  const boat = vesselName ?? 'The boat';
  const { batteryLevel = null, depthM = null, windSpeedKn = null } = hasCleared || !report ? {} : report;
  const formatLength = (lengthM: number, decimalCount: number): string =>
    `${(lengthM / METERS_PER_LENGTH_UNIT[lengthUnit]).toFixed(decimalCount)} ${lengthUnit}`;
  const [is, has] = hasCleared ? ['was', 'had'] : ['is', 'has'];

  switch (data.type) {
    case 'anchor_drag':
    case 'drag_warning':
      return data.distanceM === null
        ? `${boat} ${is} moving away from the anchor.`
        : `${boat} ${is} ${formatLength(data.distanceM, 0)} from the anchor.`;
    case 'gps_lost':
      return `${boat} ${has} no good GPS fix${hasCleared ? ' for a while' : ', so dragging cannot be detected'}.`;
    case 'shallow_water':
      return `${boat} ${is} in shallow water${depthM === null ? '' : `: ${formatLength(depthM, 1)}`}.`;
    case 'high_wind':
      return `${boat} ${is} in strong wind${windSpeedKn === null ? '' : `: ${Math.round(windSpeedKn)} kn`}.`;
    case 'instruments_lost':
      return `${boat} ${has} no instrument data for the depth or wind alarm.`;
    case 'low_battery':
      return batteryLevel === null
        ? `${boat} ${has} a low phone battery on board.`
        : `${boat} has ${Math.round(batteryLevel * 100)}% phone battery left. The watch stops when it runs out.`;
    case 'boat_silent':
      return `${boat} has sent no update for 3 minutes. Dragging would not be reported.`;
    case 'test':
      return `${boat} can reach this phone. This is only a test.`;
    case 'watch_started':
      return `${boat} is sharing a new anchor watch. This phone will get its alerts.`;
    case 'watch_ended':
      return `${END_TEXTS[data.endReason ?? 'ended']} This phone gets no more alerts from it.`;
  }
}
