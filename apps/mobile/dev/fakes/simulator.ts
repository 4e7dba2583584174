import type { NotificationResponse } from '../../src/platform/notification-scheduler';
import type { PermissionName } from '../../src/platform/permissions';
import type { SqlValue } from '../../src/platform/sql-driver';
import type { Unsubscribe } from '../../src/platform/subscription';
import { createBlobUri } from './blob-uris';
import type { FixInput } from './fake-location-provider';
import type { AppState, PhoneState, ScenarioName } from './phone-state';
import { parseRecordedLog, playRecordedLog } from './recorded-log';
import type { SimulatedPhone } from './simulated-phone';

/** The controls of a simulated phone: `window.simulator`. Each promise resolves once the app has handled the event. */
export interface Simulator {
  runScenario(name: ScenarioName): Promise<void>;
  /** Stops the scenario and delivers one fix. */
  emitFix(fix: FixInput): Promise<void>;
  /** Stops the scenario and replays the rows of a CSV file from now on. */
  playLog(csvText: string): Promise<void>;
  advanceTime(durationMs: number): Promise<void>;
  setAppState(appState: AppState): Promise<void>;
  setPermission(name: PermissionName, isGranted: boolean): Promise<void>;
  setNetworkOnline(isOnline: boolean): Promise<void>;
  setBatteryLevel(batteryLevel: number): Promise<void>;
  setVolume(volume: number): Promise<void>;
  setPressure(pressureHpa: number | null): Promise<void>;
  setFreeDiskSpace(freeBytes: number): Promise<void>;
  /** Sets any other part of the phone's state. */
  setPhoneState(changes: Partial<Omit<PhoneState, 'appState'>>): Promise<void>;
  /** Sends text from the boat's Wi-Fi gateway. */
  emitNmea(text: string): Promise<void>;
  openUrl(url: string): Promise<void>;
  /** "Open with". */
  openFile(file: File): Promise<void>;
  respondToNotification(response: NotificationResponse): Promise<void>;
  /** Runs SQL on the phone's database, past the app: restart the app after writing. */
  executeSql(sql: string, params?: SqlValue[]): Promise<SqlValue[][]>;
  getAlarmOutput(): { isPlaying: boolean };
  getNotifications(): { title: string; body: string }[];
  getPhoneState(): PhoneState;
}

export function createSimulator(phone: SimulatedPhone): Simulator {
  const { hardware, host, state, time } = phone;
  let stopLog: Unsubscribe | undefined;

  function createControl<Args extends unknown[]>(action: (...args: Args) => unknown): (...args: Args) => Promise<void> {
    return async (...args) => {
      await phone.waitUntilIdle();
      await action(...args);
      await phone.waitUntilIdle();
      await host.waitForRender();
    };
  }

  function setScenario(name: ScenarioName | null): void {
    stopLog?.();
    const { lat, lon } = state.getState().boat;
    state.setState({ scenario: name && { name, origin: { lat, lon } } });
  }

  const setPhoneState = createControl((changes: Partial<PhoneState>) => state.setState(changes));
  return {
    setPhoneState,
    runScenario: createControl(setScenario),
    emitFix: createControl((fix) => {
      setScenario(null);
      hardware.gps.reportFix(fix);
    }),
    playLog: createControl((csvText) => {
      const fixes = parseRecordedLog(csvText);
      setScenario(null);
      stopLog = playRecordedLog(fixes, time, hardware.gps.reportFix);
    }),
    advanceTime: createControl((durationMs) =>
      host.suspendRendering(async () => {
        const endMs = time.getTimeMs() + durationMs;
        while (time.runNextTimers(endMs)) await phone.waitUntilIdle();
      }),
    ),
    setAppState: createControl(phone.changeAppState),
    setPermission: (name, isGranted) =>
      setPhoneState({ permissions: { ...state.getState().permissions, [name]: isGranted } }),
    setNetworkOnline: (isOnline) => setPhoneState({ isOnline }),
    setBatteryLevel: (batteryLevel) => setPhoneState({ batteryLevel }),
    setVolume: (volume) => setPhoneState({ volume }),
    setPressure: (pressureHpa) => setPhoneState({ pressureHpa }),
    setFreeDiskSpace: (freeBytes) => setPhoneState({ freeBytes }),
    emitNmea: createControl(hardware.gateway.sendText),
    openUrl: createControl(hardware.system.openUrl),
    openFile: createControl((file) => hardware.system.openUrl(createBlobUri(file))),
    respondToNotification: createControl(hardware.notifications.respondToNotification),
    executeSql: (sql, params = []) => host.sqlDriver.executeStatement(sql, params),
    getAlarmOutput: () => ({ isPlaying: hardware.speaker.output.getState().sound !== null }),
    getNotifications: () => state.getState().deliveredNotifications.map(({ title, body }) => ({ title, body })),
    getPhoneState: state.getState,
  };
}
