import { SECOND_MS, type Fix, type Position } from '@skipper/geo';
import { createNanoEvents } from 'nanoevents';
import type { LocationMode, LocationProvider } from '../../src/platform/location-provider';
import { advanceBoat } from './boat-scenarios';
import type { FakeContext } from './phone-host';

const STOPPED_MODE: LocationMode = { isWatchingPosition: false, backgroundSession: null };

/** timestampMs is the present time, and later than that of the last fix, unless given. */
export type FixInput = Position & Pick<Fix, 'accuracyM'> & Partial<Fix>;

interface FakeGps {
  readonly provider: LocationProvider;
  getMode(): LocationMode;
  resetMode(): void;
  /** Moves the boat, and delivers the fix if a real phone would. */
  reportFix(input: FixInput): void;
}

export function createFakeLocationProvider(
  { state, time }: FakeContext,
  getAlarmCircle: () => (Position & { radiusM: number }) | null,
): FakeGps {
  const events = createNanoEvents<{ fix: (fix: Fix) => void }>();
  let mode = STOPPED_MODE;
  let lastReportMs = 0;

  const isBackgroundSessionActive = (): boolean =>
    mode.backgroundSession !== null && state.getState().permissions.backgroundLocation === true;

  function reportFix({ timestampMs, ...input }: FixInput): void {
    const boat = { cogDeg: null, sogKn: null, headingDeg: null, ...input };
    state.setState({ boat });
    const { appState, isLocationServiceEnabled, permissions, wallClockOffsetMs } = state.getState();
    if (!mode.isWatchingPosition || !permissions.location || !isLocationServiceEnabled) return;
    if (appState !== 'foreground' && !isBackgroundSessionActive()) return;
    lastReportMs = Math.max(time.getTimeMs(), lastReportMs + 1);
    events.emit('fix', { ...boat, timestampMs: timestampMs ?? lastReportMs + wallClockOffsetMs });
  }

  function runScenarioStep(): void {
    time.startTimer(runScenarioStep, SECOND_MS);
    const { boat, scenario } = state.getState();
    if (!scenario || scenario.name === 'no-fix') return;
    const { name, origin } = scenario;
    reportFix(advanceBoat(boat, { name, origin, circle: getAlarmCircle(), timeS: time.getTimeMs() / SECOND_MS }));
  }

  time.startTimer(runScenarioStep, SECOND_MS);
  return {
    reportFix,
    getMode: () => mode,
    resetMode: () => void (mode = STOPPED_MODE),
    provider: {
      async setMode(nextMode) {
        const { appState, boat, os, scenario } = state.getState();
        const isStartingWatch = nextMode.isWatchingPosition && !mode.isWatchingPosition;
        // Android starts a foreground service only from the foreground.
        const isRefused = os === 'android' && appState !== 'foreground' && mode.backgroundSession === null;
        mode = isRefused ? { ...nextMode, backgroundSession: null } : nextMode;
        if (isStartingWatch && scenario?.name !== 'no-fix') reportFix(boat);
      },
      isBackgroundSessionActive: async () => isBackgroundSessionActive(),
      subscribeToFixes: (listener) => events.on('fix', listener),
      subscribeToHeading(listener) {
        listener(state.getState().boat.headingDeg);
        return events.on('fix', (fix) => listener(fix.headingDeg));
      },
    },
  };
}
