/** Width and height of the network's input, in pixels. */
export const INPUT_SIZE = 96;
export const RGB_CHANNEL_COUNT = 3;

export const SKY_PHOTO_LIMITS = {
  /** JPEG decoding cannot yield. With the longer side scaled to this size, it takes under 50 ms on Hermes. */
  recommendedLongSidePx: 128,
  maxMegapixelCount: 4,
  maxByteCount: 4_000_000,
} as const;

export interface SkyPhotoOptions {
  /** Awaited between steps of the work, so that the caller's event loop can run. */
  readonly yieldControl?: () => Promise<void>;
}

export class SkyPhotoError extends Error {
  override readonly name = 'SkyPhotoError';
  readonly code: 'unreadable' | 'too-large';

  constructor(code: SkyPhotoError['code'], message: string) {
    super(message);
    this.code = code;
  }
}
