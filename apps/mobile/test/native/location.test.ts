import { describe, expect, test, vi } from 'vitest';
import { createAndroidLocationSession } from '../../src/platform/native/android/location-session';
import { createIosLocationSession } from '../../src/platform/native/ios/location-session';
import { createNativeLocationProvider } from '../../src/platform/native/location';
import { createAsyncStubs, createLoggerStub, flushPromises } from './library-stubs';

const BACKGROUND_MODE = { isWatchingPosition: true, backgroundSession: { title: 'Anchor watch', body: 'Armed' } };
const FOREGROUND_MODE = { isWatchingPosition: true, backgroundSession: null };
const IDLE_MODE = { isWatchingPosition: false, backgroundSession: null };

function createProvider(location, createSession) {
  const provider = createNativeLocationProvider(location, createSession, createLoggerStub());
  const fixes = [];
  provider.subscribeToFixes((fix) => fixes.push(fix));
  return { provider, fixes };
}

describe('Android', () => {
  function createFixture() {
    const handle = {
      status: vi.fn(() => ({ isSubscribed: true })),
      withInterval: vi.fn(() => handle),
      restart: vi.fn(() => true),
      dispose: vi.fn(),
    };
    const Location = {
      ...createAsyncStubs('ensureBackgroundSessionStarted', 'stopBackgroundSession'),
      getBackgroundSessionStatus: vi.fn(() => ({ state: 'NOT_RUNNING', unthrottled: false })),
      watchPosition: vi.fn(() => handle),
    };
    const nextLocation = {
      Location,
      BackgroundSessionState: { PENDING: 'PENDING' },
      LocationProfile: { OTHER_NAVIGATION: 'otherNavigation' },
    };
    const clock = { startTimer: vi.fn((callback) => callback()) };
    const createSession = (listener) =>
      createAndroidLocationSession({ clock, logger: createLoggerStub(), nextLocation }, listener);
    return { ...createProvider({}, createSession), Location, clock, handle };
  }

  test('starts the service and one watch at 1 Hz, and stops both', async () => {
    const { provider, Location, handle } = createFixture();
    await provider.setMode(BACKGROUND_MODE);
    await provider.setMode(BACKGROUND_MODE);
    expect(Location.ensureBackgroundSessionStarted).toHaveBeenCalledWith({
      notificationTitle: 'Anchor watch',
      notificationBody: 'Armed',
    });
    expect(Location.watchPosition).toHaveBeenCalledExactlyOnceWith(
      expect.objectContaining({ profile: 'otherNavigation' }),
    );
    expect(handle.withInterval).toHaveBeenCalledExactlyOnceWith(1);
    await provider.setMode(IDLE_MODE);
    expect(handle.dispose).toHaveBeenCalledOnce();
    expect(Location.stopBackgroundSession).toHaveBeenCalledOnce();
  });

  test('rejects but still delivers fixes when the service cannot start', async () => {
    const { provider, Location, fixes } = createFixture();
    Location.ensureBackgroundSessionStarted.mockRejectedValue(new Error('timed out'));
    await expect(provider.setMode(BACKGROUND_MODE)).rejects.toThrow('timed out');
    expect(await provider.isBackgroundSessionActive()).toBe(false);
    const { onPosition } = Location.watchPosition.mock.lastCall[0];
    const position = { coordinates: { latitude: 50, longitude: -1 }, heading: null, speed: 1852 / 3600, timestamp: 7 };
    onPosition({ ...position, horizontalAccuracy: null });
    onPosition({ ...position, horizontalAccuracy: 4 });
    expect(fixes).toEqual([
      { lat: 50, lon: -1, accuracyM: 4, cogDeg: null, sogKn: expect.closeTo(1), headingDeg: null, timestampMs: 7 },
    ]);
  });

  test('waits until a stopping service has stopped', async () => {
    const { provider, Location, clock } = createFixture();
    Location.getBackgroundSessionStatus.mockReturnValueOnce({ state: 'PENDING' });
    await provider.setMode(BACKGROUND_MODE);
    expect(clock.startTimer).toHaveBeenCalledBefore(Location.ensureBackgroundSessionStarted);
  });

  test('rejects a failed watch and restarts it on the next call', async () => {
    const { provider, handle } = createFixture();
    handle.restart.mockReturnValueOnce(false);
    handle.status.mockReturnValue({ isSubscribed: false });
    await expect(provider.setMode(FOREGROUND_MODE)).rejects.toThrow('restart');
    await provider.setMode(FOREGROUND_MODE);
    expect(handle.restart).toHaveBeenCalledTimes(2);
  });
});

describe('iOS', () => {
  function createFixture(isTaskStarted = false) {
    const watch = { remove: vi.fn() };
    const location = {
      Accuracy: { Balanced: 3, BestForNavigation: 6 },
      ActivityType: { OtherNavigation: 4 },
      hasStartedLocationUpdatesAsync: async () => isTaskStarted,
      startLocationUpdatesAsync: vi.fn(async () => (isTaskStarted = true)),
      stopLocationUpdatesAsync: vi.fn(async () => (isTaskStarted = false)),
      watchPositionAsync: vi.fn(async () => watch),
      watchHeadingAsync: vi.fn(async () => watch),
    };
    const taskManager = { defineTask: vi.fn() };
    const createSession = (listener) =>
      createIosLocationSession({ location, logger: createLoggerStub(), taskManager }, listener);
    return {
      ...createProvider(location, createSession),
      location,
      watch,
      runTask: taskManager.defineTask.mock.lastCall[1],
    };
  }

  test('replaces the foreground watch with a task that never pauses and has no distance filter', async () => {
    const { provider, location, watch } = createFixture();
    for (const mode of [FOREGROUND_MODE, BACKGROUND_MODE, BACKGROUND_MODE]) await provider.setMode(mode);
    expect(watch.remove).toHaveBeenCalledOnce();
    expect(location.startLocationUpdatesAsync).toHaveBeenCalledExactlyOnceWith('background-location', {
      accuracy: 6,
      activityType: 4,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
    });
  });

  test('raises the accuracy of a running task when a position is requested', async () => {
    const { provider, location } = createFixture();
    await provider.setMode({ ...BACKGROUND_MODE, isWatchingPosition: false });
    await provider.setMode(BACKGROUND_MODE);
    expect(location.startLocationUpdatesAsync.mock.calls.map(([, { accuracy }]) => accuracy)).toEqual([3, 6]);
  });

  test('stops the task of an earlier process', async () => {
    const { provider } = createFixture(true);
    await provider.setMode(IDLE_MODE);
    expect(await provider.isBackgroundSessionActive()).toBe(false);
  });

  test('treats negative values as unknown, and continues after a task error', async () => {
    const { provider, runTask, fixes } = createFixture();
    await provider.setMode(BACKGROUND_MODE);
    await runTask({ data: null, error: { code: 0 } });
    const locations = [-1, 5].map((accuracy) => ({
      coords: { latitude: 50, longitude: -1, accuracy, heading: -1, speed: -1 },
      timestamp: 7.4,
    }));
    await runTask({ data: { locations } });
    expect(fixes).toEqual([
      { lat: 50, lon: -1, accuracyM: 5, cogDeg: null, sogKn: null, headingDeg: null, timestampMs: 7 },
    ]);
  });

  test('starts a new foreground watch after an error has ended the first', async () => {
    const { provider, location } = createFixture();
    await provider.setMode(FOREGROUND_MODE);
    location.watchPositionAsync.mock.lastCall[2]('Location services are disabled');
    await provider.setMode(FOREGROUND_MODE);
    expect(location.watchPositionAsync).toHaveBeenCalledTimes(2);
  });

  test('converts headings, and removes a subscription that was still pending', async () => {
    const { provider, location, watch } = createFixture();
    const headings = [];
    const unsubscribe = provider.subscribeToHeading((headingDeg) => headings.push(headingDeg));
    for (const [trueHeading, accuracy] of [
      [-1, 3],
      [-5, 3],
      [90, 0],
    ])
      location.watchHeadingAsync.mock.lastCall[0]({ trueHeading, accuracy });
    unsubscribe();
    unsubscribe();
    await flushPromises();
    expect(headings).toEqual([null, 355, null]);
    expect(watch.remove).toHaveBeenCalledOnce();
  });
});
