import type { Camera } from '../../src/platform/camera';
import { createBlobUri, resolveBlobUri } from './blob-uris';
import type { FakeContext } from './phone-host';

export function createFakeCamera({ host }: FakeContext): Camera {
  const compressPhoto: Camera['compressPhoto'] = async (uri, options) =>
    createBlobUri(await host.convertToJpeg(resolveBlobUri(uri), options));
  return {
    compressPhoto,
    VideoView: host.VideoView,
    async pickMedia({ kind }) {
      const file = await host.pickFile(kind === 'photo' ? 'image/*' : 'video/*');
      if (!file) return null;
      return { kind, uri: createBlobUri(file), durationMs: kind === 'video' ? await host.readDurationMs(file) : null };
    },
    getPendingMedia: async () => null,
    compressVideo: async (uri) => uri,
    createVideoThumbnail: (uri) => compressPhoto(uri, { maximumSizePx: 640, quality: 0.8 }),
  };
}
