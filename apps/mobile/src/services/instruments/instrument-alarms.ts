import { MINUTE_MS, SECOND_MS } from '@skipper/geo';
import * as v from 'valibot';
import type { Unsubscribe } from '../../platform/subscription';
import { ALARM_PRIORITY } from '../alarms/alarm-state';
import { ANCHOR_ALARM_IDS } from '../anchor/anchor-alarms';
import type { AnchorMonitor } from '../anchor/anchor-monitor';
import { getArmedWatch } from '../anchor/anchor-state';
import type { CoreServices } from '../create-core-services';
import { createDebouncer } from '../runtime/debouncer';
import type { Setting } from '../settings/settings-service';
import type { InstrumentService } from './instrument-service';

const { shallowWater: SHALLOW_ID, highWind: WIND_ID, instrumentsLost: LOST_ID } = ANCHOR_ALARM_IDS;

const limitsSchema = v.object({ minimumDepthM: v.nullable(v.number()), maximumWindKn: v.nullable(v.number()) });

/** null switches that alarm off. */
export type InstrumentLimits = v.InferOutput<typeof limitsSchema>;

type Dependencies = Pick<CoreServices, 'alarms' | 'preferences' | 'settings' | 'ticker'> & {
  anchor: AnchorMonitor;
  instruments: InstrumentService;
};

function startChecking(
  { alarms, instruments, preferences, ticker }: Dependencies,
  limits: InstrumentLimits,
): Unsubscribe {
  const { minimumDepthM, maximumWindKn } = limits;
  // A fish under the transducer is no shoal, and one squall is one alarm.
  const debounceShallow = createDebouncer({ riseDelayMs: 5 * SECOND_MS, fallDelayMs: MINUTE_MS });
  const debounceWind = createDebouncer({ riseDelayMs: 3 * SECOND_MS, fallDelayMs: 10 * MINUTE_MS });
  const debounceLoss = createDebouncer({ riseDelayMs: 30 * SECOND_MS, fallDelayMs: 0 });

  return ticker.subscribeToTicks(({ monotonicTimeMs }) => {
    const { depthM, windSpeedKn } = instruments.getCurrentReadings();
    const { formatLength, formatSpeed } = preferences.getUnitFormatter();
    const missingNames = [
      minimumDepthM !== null && depthM === null && 'depth',
      maximumWindKn !== null && windSpeedKn === null && 'wind',
    ].filter(Boolean);

    if (debounceShallow((depthM ?? NaN) < (minimumDepthM ?? NaN), monotonicTimeMs)) {
      const body = `Depth ${formatLength(depthM).text} · limit ${formatLength(minimumDepthM).text}`;
      alarms.raiseAlarm({
        id: SHALLOW_ID,
        title: 'Shallow water',
        body,
        sound: 'alarm',
        priority: ALARM_PRIORITY.danger,
      });
    } else alarms.clearAlarmCause(SHALLOW_ID);

    if (debounceWind((windSpeedKn ?? NaN) > (maximumWindKn ?? NaN), monotonicTimeMs)) {
      const body = `Wind ${formatSpeed(windSpeedKn).text} · limit ${formatSpeed(maximumWindKn).text}`;
      alarms.raiseAlarm({ id: WIND_ID, title: 'High wind', body, sound: 'warning', priority: ALARM_PRIORITY.caution });
    } else alarms.clearAlarmCause(WIND_ID);

    if (debounceLoss(missingNames.length > 0, monotonicTimeMs)) {
      const body = `No ${missingNames.join(' or ')} from the instruments, so that alarm cannot ring.`;
      alarms.raiseAlarm({
        id: LOST_ID,
        title: 'Instrument data lost',
        body,
        sound: 'warning',
        priority: ALARM_PRIORITY.caution,
      });
    } else alarms.clearAlarmCause(LOST_ID);
  });
}

/** Checks the limits while the anchor watch is armed and the instruments are switched on. Returns their setting. */
export function createInstrumentAlarms(dependencies: Dependencies): Setting<InstrumentLimits> {
  const { alarms, anchor, instruments, settings } = dependencies;
  const limits = settings.defineSetting({
    key: 'instrumentLimits',
    scope: 'user',
    schema: limitsSchema,
    defaultValue: { minimumDepthM: null, maximumWindKn: null },
  });
  let stopChecking: Unsubscribe | undefined;

  function restartChecking(): void {
    stopChecking?.();
    for (const id of [SHALLOW_ID, WIND_ID, LOST_ID]) alarms.clearAlarmCause(id);
    if (getArmedWatch(anchor.store.getState()) && instruments.gateway.getState().isEnabled) {
      stopChecking = startChecking(dependencies, limits.getState());
    }
  }

  anchor.subscribeToEvents(restartChecking);
  instruments.gateway.subscribe(restartChecking);
  limits.subscribe(restartChecking);
  return limits;
}
