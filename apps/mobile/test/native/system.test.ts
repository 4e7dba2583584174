import { EventEmitter } from 'node:events';
import { afterEach, expect, test, vi } from 'vitest';
import { createAndroidSystemSettings } from '../../src/platform/native/android/system-settings';
import { createNativeClock } from '../../src/platform/native/clock';
import { createNativeDevice } from '../../src/platform/native/device';
import { createForegroundState } from '../../src/platform/native/foreground-state';
import { createIosSystemSettings } from '../../src/platform/native/ios/system-settings';
import { createNativePeriodicTask } from '../../src/platform/native/periodic-task';
import { createNativePermissionProvider } from '../../src/platform/native/permissions';
import { createNativePressureSensor } from '../../src/platform/native/pressure-sensor';
import { createNativeSecretStore } from '../../src/platform/native/secret-store';
import { createNativeSqlDriver } from '../../src/platform/native/sql-driver';
import { reportUncaughtErrorsAsNonFatal } from '../../src/platform/native/uncaught-errors';
import { createNativeTcpClient } from '../../src/platform/native/tcp-client';
import { createAsyncStubs, createListenerStub, createLoggerStub, emitEvent } from './library-stubs';

afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllEnvs();
});

test('the Android clock uses background timers and repeats the wake lock request', () => {
  const backgroundTimer = { ...createAsyncStubs('start', 'stop', 'clearTimeout'), setTimeout: vi.fn(() => 7) };
  const clock = createNativeClock(backgroundTimer);
  clock.startTimer(vi.fn(), 999.5)();
  [true, true, false].forEach(clock.setWakeLock);
  expect(backgroundTimer.setTimeout).toHaveBeenCalledWith(expect.any(Function), 1000);
  expect(backgroundTimer.clearTimeout).toHaveBeenCalledWith(7);
  expect(backgroundTimer.start).toHaveBeenCalledTimes(2);
  expect(backgroundTimer.stop).toHaveBeenCalledOnce();
});

test('the clock caches the zone for 10 s', () => {
  vi.useFakeTimers();
  const clock = createNativeClock(null);
  vi.stubEnv('TZ', 'Europe/London');
  clock.getTimeZone();
  vi.stubEnv('TZ', 'Europe/Paris');
  expect(clock.getTimeZone()).toBe('Europe/London');
  vi.advanceTimersByTime(10_000);
  expect(clock.getTimeZone()).toBe('Europe/Paris');
});

test('the app stays in the foreground under a permission prompt, and "while using" is no background grant', async () => {
  const appState = { currentState: 'active', addEventListener: createListenerStub() };
  const setAppState = (currentState) => emitEvent(Object.assign(appState, { currentState }).addEventListener, 'change');
  const foregroundState = createForegroundState(appState);
  const listener = vi.fn();
  foregroundState.subscribeToForeground(listener);
  const requestBackgroundPermissions = async () => {
    ['background', 'active'].forEach(setAppState);
    return { status: 'granted', scope: 'whenInUse' };
  };
  const provider = createNativePermissionProvider({
    foregroundState,
    nextLocation: { Location: { requestBackgroundPermissions } },
  });
  expect(await provider.requestPermission('backgroundLocation')).toBe('denied');
  ['inactive', 'background'].forEach(setAppState);
  expect(listener).toHaveBeenCalledExactlyOnceWith(false);
});

test.each([
  { os: 'android', batteryLevel: Math.fround(0.15), expectedLevel: 0.15, isRestricted: true },
  { os: 'ios', batteryLevel: -1, expectedLevel: null, isRestricted: false },
])('getStatus converts the conditions of $os', async ({ os, batteryLevel, expectedLevel, isRestricted }) => {
  const battery = {
    BatteryState: { CHARGING: 2, FULL: 3 },
    getPowerStateAsync: async () => ({ batteryLevel, batteryState: 3, lowPowerMode: true }),
    isBatteryOptimizationEnabledAsync: async () => true,
  };
  const nextLocation = {
    LocationAccuracy: { REDUCED: 'reduced' },
    Location: {
      getForegroundPermissions: async () => ({ accuracy: 'reduced' }),
      hasLocationServicesEnabled: () => true,
    },
  };
  const notifications = { getExactAlarmPermissionsAsync: async () => ({ granted: false }) };
  const notifyKit = { default: { isChannelBlocked: async (channelId) => channelId === 'warning' } };
  const systemSettings =
    os === 'ios' ? createIosSystemSettings({}) : createAndroidSystemSettings({ battery, notifications, notifyKit });
  expect(await createNativeDevice({ battery, nextLocation, systemSettings, foregroundState: {} }).getStatus()).toEqual({
    batteryLevel: expectedLevel,
    isCharging: true,
    isLowPowerMode: true,
    isBatteryOptimized: isRestricted,
    canScheduleExactAlarms: !isRestricted,
    isAlarmChannelBlocked: isRestricted,
    isLocationServiceEnabled: true,
    isLocationPrecise: false,
  });
});

test('the periodic task survives termination, and finishes after a failure or a timeout', async () => {
  const backgroundFetch = createAsyncStubs('configure', 'registerHeadlessTask', 'finish');
  const task = createNativePeriodicTask(() => ({ default: backgroundFetch }), createLoggerStub());
  const handler = vi.fn().mockRejectedValue(new Error('sensor failed'));
  task.setHandler(handler);
  await task.setEnabled(true);
  expect(backgroundFetch.configure.mock.lastCall[0]).toEqual({
    minimumFetchInterval: 15,
    stopOnTerminate: false,
    startOnBoot: true,
    enableHeadless: true,
  });
  const [runHeadlessTask] = backgroundFetch.registerHeadlessTask.mock.lastCall;
  await runHeadlessTask({ taskId: 'failed', timeout: false });
  await runHeadlessTask({ taskId: 'expired', timeout: true });
  expect(backgroundFetch.finish.mock.calls).toEqual([['failed'], ['expired']]);
  expect(handler).toHaveBeenCalledOnce();
});

test('the pressure sensor removes its listener once', () => {
  const Barometer = { addListener: createListenerStub() };
  const listener = vi.fn();
  const unsubscribe = createNativePressureSensor(() => ({ Barometer })).subscribeToPressure(listener);
  Barometer.addListener.mock.lastCall[0]({ pressure: 1013.2 });
  unsubscribe();
  unsubscribe();
  expect(listener).toHaveBeenCalledWith(1013.2);
  expect(Barometer.addListener.mock.results[0].value.remove).toHaveBeenCalledOnce();
});

test('secrets stay readable while the phone is locked', async () => {
  const secureStore = { ...createAsyncStubs('setItemAsync'), AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1 };
  await createNativeSecretStore(secureStore).setSecret('token', 'value');
  expect(secureStore.setItemAsync).toHaveBeenCalledWith('token', 'value', { keychainAccessible: 1 });
});

test('the SQL driver retries a failed open and finalizes a failed statement', async () => {
  const statement = {
    finalizeAsync: vi.fn(),
    executeForRawResultAsync: vi.fn(async (params) => ({ getAllAsync: async () => [params] })),
  };
  const openDatabaseSync = vi.fn(() => ({ prepareAsync: async () => statement }));
  openDatabaseSync.mockImplementationOnce(() => {
    throw new Error('cannot open');
  });
  statement.executeForRawResultAsync.mockRejectedValueOnce(new Error('disk full'));
  const { executeStatement } = createNativeSqlDriver({ openDatabaseSync });
  await expect(executeStatement('SELECT ?', [1])).rejects.toThrow('cannot open');
  await expect(executeStatement('SELECT ?', [1])).rejects.toThrow('disk full');
  expect(await executeStatement('SELECT ?', [1])).toEqual([[1]]);
  expect(openDatabaseSync).toHaveBeenCalledTimes(2);
  expect(statement.finalizeAsync).toHaveBeenCalledTimes(2);
});

test.each([
  { isClosedByCaller: false, expectedCloseCount: 1 },
  { isClosedByCaller: true, expectedCloseCount: 0 },
])(
  'the TCP client binds to Wi-Fi and calls onClose $expectedCloseCount times',
  ({ isClosedByCaller, expectedCloseCount }) => {
    const socket = Object.assign(new EventEmitter(), { destroy: vi.fn() });
    const createConnection = vi.fn(() => socket);
    const listener = createAsyncStubs('onData', 'onClose');
    const address = { host: 'gateway.test', port: 10110 };
    const closeSocket = createNativeTcpClient(() => ({ createConnection })).openSocket(address, listener);
    socket.emit('data', Uint8Array.of(36));
    if (isClosedByCaller) closeSocket();
    socket.emit('error', new Error('reset'));
    socket.emit('close');
    expect(createConnection.mock.lastCall[0]).toEqual({ ...address, interface: 'wifi', connectTimeout: 5000 });
    expect(listener.onData).toHaveBeenCalledWith(Uint8Array.of(36));
    expect(listener.onClose).toHaveBeenCalledTimes(expectedCloseCount);
  },
);

test('a fatal exception in an event handler is reported as non-fatal', () => {
  const defaultHandler = vi.fn();
  const setGlobalHandler = vi.fn();
  reportUncaughtErrorsAsNonFatal({ getGlobalHandler: () => defaultHandler, setGlobalHandler });
  const error = new Error('onPress failed');
  setGlobalHandler.mock.lastCall[0](error, true);
  expect(defaultHandler.mock.calls).toEqual([[error, false]]);
});
