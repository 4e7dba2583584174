import { formatStopwatch, InputError, MINUTE_MS, SECOND_MS } from '@skipper/geo';
import type { MediaRequest, PickedMedia } from '../../platform/camera';
import type { Platform } from '../../platform/platform';
import type { CoreServices } from '../create-core-services';
import type { MediaSource } from './media-store';

const MAXIMUM_VIDEO_DURATION_MS = MINUTE_MS;
/** A camera that stops at the limit overshoots it by some frames. */
const DURATION_TOLERANCE_MS = SECOND_MS;
const PHOTO_OPTIONS = { maximumSizePx: 2048, quality: 0.8 };
const THUMBNAIL_OPTIONS = { maximumSizePx: 720, quality: 0.7 };
const VIDEO_OPTIONS = { maximumSizePx: 1280 };

export type PickRequest = Pick<MediaRequest, 'kind' | 'source'>;

/** Asks for the camera permission when request needs it. Returns null when the user cancels. */
export async function pickMedia(
  { permissions, platform }: Pick<CoreServices, 'permissions' | 'platform'>,
  request: PickRequest,
): Promise<PickedMedia | null> {
  if (request.source === 'camera' && !(await permissions.requestPermission('camera'))) {
    throw new InputError('The camera is not allowed. Allow it in the phone’s settings, or choose from the library.');
  }
  return platform.camera.pickMedia({ ...request, maximumDurationMs: MAXIMUM_VIDEO_DURATION_MS });
}

/** Returns temporary files for MediaStore.addMedia. Throws InputError for a long video or an unreadable file. */
export async function compressMedia(
  { camera, logger }: Pick<Platform, 'camera' | 'logger'>,
  { kind, uri, durationMs }: PickedMedia,
): Promise<MediaSource> {
  if (durationMs !== null && durationMs > MAXIMUM_VIDEO_DURATION_MS + DURATION_TOLERANCE_MS) {
    throw new InputError(`This video lasts ${formatStopwatch(durationMs)}. Trim it to 60 s and try again.`);
  }
  try {
    const isPhoto = kind === 'photo';
    const compressedUri = await (isPhoto
      ? camera.compressPhoto(uri, PHOTO_OPTIONS)
      : camera.compressVideo(uri, VIDEO_OPTIONS));
    const frameUri = isPhoto ? compressedUri : await camera.createVideoThumbnail(compressedUri);
    return {
      type: kind,
      uri: compressedUri,
      thumbnailUri: await camera.compressPhoto(frameUri, THUMBNAIL_OPTIONS),
      durationMs,
    };
  } catch (error) {
    logger.logError(`compressMedia failed: kind=${kind}`, error);
    throw new InputError(`Couldn’t read this ${kind}. Try another one.`);
  }
}
