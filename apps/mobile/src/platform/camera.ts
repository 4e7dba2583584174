import type { ComponentType } from 'react';

export interface MediaRequest {
  readonly source: 'camera' | 'library';
  readonly kind: 'photo' | 'video';
  /** A hint to the camera app, which may ignore it. */
  readonly maximumDurationMs?: number;
}

export interface PickedMedia {
  readonly uri: string;
  readonly kind: 'photo' | 'video';
  readonly durationMs: number | null;
}

/** Every returned URI names a temporary file. */
export interface Camera {
  /** null when cancelled. The `camera` source requires the camera permission. */
  pickMedia(request: MediaRequest): Promise<PickedMedia | null>;
  /** The result of a pickMedia call during which Android destroyed the activity, once. */
  getPendingMedia(): Promise<PickedMedia | null>;
  /** Returns a JPEG with upright pixels whose longer side is at most maximumSizePx; quality is 0 to 1. */
  compressPhoto(uri: string, options: { readonly maximumSizePx: number; readonly quality: number }): Promise<string>;
  compressVideo(uri: string, options: { readonly maximumSizePx: number }): Promise<string>;
  /** Returns a JPEG of the first frame. */
  createVideoThumbnail(uri: string): Promise<string>;
  /** Fills its parent and plays at once, with the system's controls. It must not interrupt an alarm. */
  readonly VideoView: ComponentType<{ readonly uri: string }>;
}
