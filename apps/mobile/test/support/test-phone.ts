import { setImmediate } from 'node:timers/promises';
import initializeSqlite from '@sqlite.org/sqlite-wasm';
import { createWasmSqlDriver } from '../../dev/fakes/fake-sql-driver';
import type { PhoneHost } from '../../dev/fakes/phone-host';
import type { PhoneState } from '../../dev/fakes/phone-state';
import { createSimulatedPhone } from '../../dev/fakes/simulated-phone';
import { createSimulator } from '../../dev/fakes/simulator';

const sqlite = initializeSqlite();

export type TestPhone = Awaited<ReturnType<typeof startTestPhone>>;

export function createMemorySqlDriver() {
  return createWasmSqlDriver(sqlite.then(({ oo1 }) => new oo1.DB(':memory:')));
}

/** Starts the app's real services, with no screens, on a simulated phone with an in-memory SQLite database. */
export async function startTestPhone(
  options: { time?: string; state?: Partial<PhoneState>; host?: Partial<PhoneHost> } = {},
) {
  const blobs = new Map<string, Blob>();
  /** Each picker takes the first of these, and is cancelled when there is none. */
  const filesToPick: File[] = [];
  const sharedFiles: File[] = [];
  const loggedErrors: { message: string; error: unknown }[] = [];
  const host: PhoneHost = {
    startTimeMs: Date.parse(options.time ?? '2027-06-09T18:42:00Z'),
    sqlDriver: options.host?.sqlDriver ?? createMemorySqlDriver(),
    blobStorage: {
      getBlob: async (path) => blobs.get(path),
      setBlob: async (path, blob) => blobs.set(path, blob),
      deleteBlob: async (path) => blobs.delete(path),
      listPaths: async () => [...blobs.keys()],
    },
    logger: { logError: (message, error) => loggedErrors.push({ message, error }) },
    serverUrl: null,
    fetch,
    tileMap: null,
    AdBanner: () => null,
    VideoView: () => null,
    yieldControl: () => setImmediate(),
    waitForRender: async () => {},
    suspendRendering: (task) => task(),
    setSound: () => {},
    pickFile: async () => filesToPick.shift() ?? null,
    saveFile: (file) => sharedFiles.push(file),
    readDurationMs: async () => 10_000,
    convertToJpeg: async (media) => media,
    ...options.host,
  };
  const phone = createSimulatedPhone(host, options.state ?? {});
  const simulator = createSimulator(phone);
  const testPhone = {
    ...phone,
    simulator,
    filesToPick,
    sharedFiles,
    loggedErrors,
    /** The services of the present process. */
    get services() {
      return phone.getServices();
    },
    async restartApp() {
      await simulator.setAppState('terminated');
      await simulator.setAppState('foreground');
    },
  };
  await simulator.setAppState('foreground');
  return testPhone;
}
