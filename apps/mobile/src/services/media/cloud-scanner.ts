import type { SkyInterpretation, SkyType } from '@skipper/clouds';
import { createStore } from 'zustand/vanilla';
import type { Orm } from '../../db/database';
import type { PickedMedia } from '../../platform/camera';
import type { BaseServices } from '../create-base-services';
import { createEntry, getFixPosition, insertEntry, type NewLogEntry } from '../logbook/entry-repository';
import type { ReadonlyStore } from '../runtime/store';
import { compressMedia, pickMedia, type PickRequest } from './media-picker';
import type { MediaStore } from './media-store';

const MODEL_INPUT_QUALITY = 0.9;

export interface SkyScan {
  /** A temporary file; null when it is unreadable. */
  readonly photo: PickedMedia | null;
  readonly interpretation: SkyInterpretation;
  readonly chosenType: SkyType | null;
  /** The time and position of the scan. */
  readonly entry: NewLogEntry;
  readonly isSaved: boolean;
}

export interface CloudScanner {
  /** The latest scan. */
  readonly store: ReadonlyStore<SkyScan | null>;
  scanSky(source: PickRequest['source']): Promise<void>;
  chooseType(skyType: SkyType): void;
  /** Writes the latest scan to the logbook, with its photo for a Premium user. */
  saveScan(description: { readonly title: string; readonly text: string }): Promise<void>;
}

export function createCloudScanner(dependencies: BaseServices & { media: MediaStore }): CloudScanner {
  const { account, database, location, media, platform } = dependencies;
  const { camera, clock, fileStore } = platform;
  const store = createStore<SkyScan | null>(() => null);
  const updateScan = (changes: Partial<SkyScan>): void =>
    store.setState((scan) => scan && { ...scan, ...changes }, true);

  async function classifyPhoto({ uri }: PickedMedia): Promise<SkyInterpretation> {
    const { interpretSkyPhoto, SKY_PHOTO_LIMITS } = await import('@skipper/clouds');
    const options = { maximumSizePx: SKY_PHOTO_LIMITS.recommendedLongSidePx, quality: MODEL_INPUT_QUALITY };
    const inputUri = await camera.compressPhoto(uri, options).catch(() => null);
    if (inputUri === null) return { outcome: 'unreadable' };
    const inputPath = 'cache/sky-scan.jpg';
    await fileStore.importFile(inputUri, inputPath);
    return interpretSkyPhoto(await fileStore.readBytes(inputPath), { yieldControl: clock.yieldControl });
  }

  return {
    store,
    async scanSky(source) {
      const photo = await pickMedia(dependencies, { kind: 'photo', source });
      if (!photo) return;
      store.setState(null, true);
      const entry = createEntry(platform, { type: 'cloud', ...getFixPosition(location.getCurrentFix(), clock) });
      const interpretation = await classifyPhoto(photo);
      const isReadable = interpretation.outcome !== 'unreadable';
      store.setState(
        { photo: isReadable ? photo : null, interpretation, entry, chosenType: null, isSaved: false },
        true,
      );
    },
    chooseType: (chosenType) => updateScan({ chosenType }),
    async saveScan(description) {
      const scan = store.getState();
      if (!scan?.photo || scan.isSaved) return;
      const saveRow = (orm: Orm, mediaName?: string): Promise<void> =>
        insertEntry(orm, { ...scan.entry, ...description, mediaName });
      if (account.store.getState().isPremium) await media.addMedia(await compressMedia(platform, scan.photo), saveRow);
      else await database.runTransaction(saveRow);
      updateScan({ isSaved: true });
    },
  };
}
