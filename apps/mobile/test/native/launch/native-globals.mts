import { randomUUID } from 'node:crypto';
import { createStub, createStubRegistry, ExpoEventEmitter } from './native-stubs.mts';

const WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };
const defineConstants = (constants) => ({ getConstants: () => constants });
const grantPermission = async () => ({ status: 'granted', granted: true, scope: 'always', accuracy: 'full' });

function createSqliteModule(database) {
  class NativeDatabase {
    initSync() {}
    prepareAsync = async (statement, sql) => (statement.sql = sql);
  }
  class NativeStatement {
    async runAsync(_, params) {
      this.rows = database.selectArrays(this.sql, Object.values(params));
      return { firstRowValues: this.rows.shift() ?? [] };
    }
    getAllAsync = async () => this.rows;
    getColumnNamesAsync = async () => [];
    async finalizeAsync() {}
  }
  return { defaultDatabaseDirectory: '/', NativeDatabase, NativeStatement };
}

function createFileSystemModule(fileBytes) {
  class FileSystemFile {
    exists = true;
    size = fileBytes.length;
    constructor(uri) {
      this.uri = uri;
    }
    validatePath() {}
    bytes = async () => fileBytes;
  }
  return {
    ...Object.fromEntries(['bundle', 'cache', 'document'].map((name) => [`${name}Directory`, `file:///${name}/`])),
    availableDiskSpace: 1e10,
    info: () => ({ exists: false }),
    FileSystemFile,
    FileSystemDirectory: FileSystemFile,
  };
}

function createExpoModules(database, fileBytes) {
  const modules = {
    ExpoGo: null,
    ExponentConstants: { manifest: null },
    ExponentImagePicker: { getCameraPermissionsAsync: grantPermission },
    ExpoAudio: { getRecordingPermissionsAsync: grantPermission },
    ExpoCrypto: { randomUUID },
    ExpoNotificationPermissionsModule: {
      getPermissionsAsync: grantPermission,
      getExactAlarmPermissionsAsync: grantPermission,
    },
    ExpoNotificationsEmitter: { getLastNotificationResponse: () => null },
    ExpoSQLite: createSqliteModule(database),
    ExpoTaskManager: { addListener() {} },
    FileSystem: createFileSystemModule(fileBytes),
    LocationModuleNext: {
      getForegroundPermissions: grantPermission,
      getBackgroundPermissions: grantPermission,
      watchPosition: () => createStub('PositionWatchHandle', { withInterval: () => ({ restart: () => true }) }),
    },
  };
  return createStubRegistry(modules, () => new ExpoEventEmitter());
}

/** Returns the globals that a phone's native code defines before it evaluates the bundle. Every file has fileBytes. */
export function createNativeGlobals({ database, fileBytes, fabric }) {
  const emitTimeout = (timerId) => globals.__rctDeviceEventEmitter.emit('backgroundTimer.timeout', timerId);
  const globals = {
    ...{ atob, btoa, clearInterval, clearTimeout, setInterval, setTimeout, TextDecoder, TextEncoder },
    requestAnimationFrame: (callback) => setTimeout(callback, 16, performance.now()),
    cancelAnimationFrame: clearTimeout,
    HermesInternal: { hasPromise: () => true },
    RN$Bridgeless: true,
    RN$registerCallableModule() {},
    RN$LegacyInterop_UIManager_getConstants: () => ({}),
    RN$LegacyInterop_UIManager_getConstantsForViewManager: () => ({}),
    nativeFabricUIManager: fabric.manager,
    __nativeComponentRegistry__hasComponent: () => true,
    __reanimatedModuleProxy: new Proxy({}, { get: () => () => [] }),
    __workletsModuleProxy: new Proxy({}, { get: () => () => ({}) }),
    nativeModuleProxy: createStubRegistry({
      EXDevLauncher: null,
      ExpoGo: null,
      NativeReactNativeFeatureFlagsCxx: null,
      NativeUnimoduleProxy: null,
      AppState: defineConstants({ initialAppState: 'active' }),
      Appearance: { getColorScheme: () => 'light' },
      DeviceInfo: defineConstants({ Dimensions: { window: WINDOW, screen: WINDOW } }),
      NativeDOMCxx: fabric.dom,
      NativeMicrotasksCxx: { queueMicrotask },
      NativePerformanceCxx: { now: () => performance.now() },
      PlatformConstants: defineConstants({ reactNativeVersion: { major: 0, minor: 88 }, Version: 36 }),
      RNBackgroundTimer: { setTimeout: (timerId, delayMs) => setTimeout(emitTimeout, delayMs, timerId) },
      RNCSafeAreaContext: defineConstants({
        initialWindowMetrics: { frame: WINDOW, insets: { top: 40, right: 0, bottom: 30, left: 0 } },
      }),
      RNSound: {
        prepare: (fileName, key, options, callback) => setImmediate(callback, null, {}),
        getSystemVolume: (callback) => callback(1),
      },
      SourceCode: defineConstants({ scriptURL: 'file:///bundle/index.js' }),
      VolumeManager: { getVolume: async () => ({ alarm: 0.5 }) },
    }),
    expo: {
      ...Object.fromEntries(
        ['EventEmitter', 'NativeModule', 'SharedObject', 'SharedRef'].map((name) => [name, ExpoEventEmitter]),
      ),
      getViewConfig: () => ({ validAttributes: {}, directEventTypes: {} }),
      modules: createExpoModules(database, fileBytes),
    },
  };
  return globals;
}
