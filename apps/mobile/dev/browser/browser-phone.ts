import { createStore, type StoreApi } from 'zustand/vanilla';
import type { PhoneHost } from '../fakes/phone-host';
import type { PhoneState } from '../fakes/phone-state';
import { createSimulatedPhone, type SimulatedPhone } from '../fakes/simulated-phone';
import { convertToJpeg, pickFile, readDurationMs, saveFile, setSound, VideoView } from './browser-media';
import { suspendRendering, waitForRender, yieldControl } from './browser-scheduling';
import { createCacheBlobStorage, createWorkerSqlDriver } from './browser-storage';
import { SampleAdBanner } from './SampleAdBanner';

const CLOCK_STEP_MS = 50;

/** The value in localStorage under `phone-DEVICE`. */
interface StoredPhone {
  readonly state?: Partial<PhoneState>;
  readonly timeRate?: number;
  readonly virtualTimeMs?: number;
  readonly realTimeMs?: number;
}

export interface BrowserPhone extends SimulatedPhone {
  readonly deviceName: string;
  /** Virtual seconds per real second; 0 pauses. */
  readonly timeRate: StoreApi<number>;
}

async function createBrowserHost(storageName: string, startTimeMs: number): Promise<PhoneHost> {
  const styleUrl: string | undefined = import.meta.env.MAP_STYLE_URL;
  return {
    startTimeMs,
    fetch: (url, init) => fetch(url, init),
    convertToJpeg,
    pickFile,
    readDurationMs,
    saveFile,
    setSound,
    suspendRendering,
    VideoView,
    waitForRender,
    yieldControl,
    AdBanner: SampleAdBanner,
    blobStorage: createCacheBlobStorage(storageName),
    logger: { logError: console.warn },
    serverUrl: '/api',
    sqlDriver: createWorkerSqlDriver(storageName),
    tileMap: styleUrl ? (await import('./browser-tile-map')).createBrowserTileMap(styleUrl) : null,
  };
}

/** Creates a phone whose clock runs by itself and whose state survives a reload. */
export async function createBrowserPhone(deviceName: string): Promise<BrowserPhone> {
  const storageName = `phone-${encodeURIComponent(deviceName)}`;
  const stored = JSON.parse(localStorage.getItem(storageName) ?? '{}') as StoredPhone;
  const timeRate = createStore(() => stored.timeRate ?? 1);
  let realTimeMs = Date.now();
  const closedDurationMs = stored.timeRate === 0 ? 0 : realTimeMs - (stored.realTimeMs ?? realTimeMs);
  const host = await createBrowserHost(storageName, (stored.virtualTimeMs ?? realTimeMs) + closedDurationMs);
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const phone = createSimulatedPhone(host, { timeZone, ...stored.state });

  setInterval(() => {
    const endMs = phone.time.getTimeMs() + (Date.now() - realTimeMs) * timeRate.getState();
    realTimeMs = Date.now();
    while (phone.time.runNextTimers(endMs));
  }, CLOCK_STEP_MS);

  addEventListener('pagehide', () => {
    const clock = { timeRate: timeRate.getState(), virtualTimeMs: phone.time.getTimeMs(), realTimeMs };
    localStorage.setItem(
      storageName,
      JSON.stringify({ ...clock, state: phone.state.getState() } satisfies StoredPhone),
    );
  });
  return Object.assign(phone, { deviceName, timeRate });
}
