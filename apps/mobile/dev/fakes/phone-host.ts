import type { ComponentType } from 'react';
import type { StoreApi } from 'zustand/vanilla';
import type { AlarmSound } from '../../src/platform/alarm-player';
import type { Camera } from '../../src/platform/camera';
import type { Fetch } from '../../src/platform/http/send-request';
import type { Platform } from '../../src/platform/platform';
import type { PhoneState } from './phone-state';
import type { VirtualTime } from './virtual-time';

export interface BlobStorage {
  getBlob(path: string): Promise<Blob | undefined>;
  setBlob(path: string, blob: Blob): Promise<unknown>;
  deleteBlob(path: string): Promise<unknown>;
  listPaths(): Promise<string[]>;
}

/** What the simulated phone takes from the browser page or the test that hosts it. */
export interface PhoneHost extends Pick<Platform, 'logger' | 'sqlDriver' | 'tileMap'>, Pick<Camera, 'VideoView'> {
  readonly startTimeMs: number;
  /** The development server; null makes every request fail. */
  readonly serverUrl: string | null;
  readonly fetch: Fetch;
  readonly blobStorage: BlobStorage;
  readonly AdBanner: ComponentType;
  /** Resolves in a later task of the real event loop. */
  yieldControl(): Promise<void>;
  /** Resolves when pending changes are on the screen. */
  waitForRender(): Promise<void>;
  /** Runs task with no frames drawn, so that fast-forwarding does not render every simulated second. */
  suspendRendering(task: () => Promise<void>): Promise<void>;
  setSound(sound: AlarmSound | null): void;
  /** mimePattern is an `accept` attribute. */
  pickFile(mimePattern: string): Promise<File | null>;
  saveFile(file: File): void;
  readDurationMs(video: Blob): Promise<number | null>;
  /** Converts a photo, or the first frame of a video, to a JPEG. */
  convertToJpeg(media: Blob, options: { maximumSizePx: number; quality: number }): Promise<Blob>;
}

export interface FakeContext {
  readonly host: PhoneHost;
  readonly state: StoreApi<PhoneState>;
  readonly time: VirtualTime;
}
