import { SECOND_MS } from '@skipper/geo';
import type { ImagePickerOptions, ImagePickerResult } from 'expo-image-picker';
import type { ReactElement } from 'react';
import type { Camera, PickedMedia } from '../camera';
import { convertToFileUri } from './file-uri';

interface CameraDependencies {
  readonly loadCompressor: () => typeof import('react-native-compressor');
  readonly loadImageManipulator: () => typeof import('expo-image-manipulator');
  readonly loadImagePicker: () => typeof import('expo-image-picker');
  readonly loadVideo: () => typeof import('expo-video');
}

function convertPickerResult(result: ImagePickerResult): PickedMedia | null {
  const asset = result.assets?.[0];
  if (!asset) return null;
  return { uri: asset.uri, kind: asset.type === 'video' ? 'video' : 'photo', durationMs: asset.duration ?? null };
}

export function createNativeCamera(dependencies: CameraDependencies): Camera {
  const { loadCompressor, loadImageManipulator, loadImagePicker, loadVideo } = dependencies;

  function VideoView({ uri }: { readonly uri: string }): ReactElement {
    const { useVideoPlayer, VideoView: NativeVideoView } = loadVideo();
    const player = useVideoPlayer(uri, (newPlayer) => {
      newPlayer.audioMixingMode = 'mixWithOthers';
      newPlayer.play();
    });
    // The system's full-screen player would cover MOB and the alarm screen.
    return <NativeVideoView player={player} style={{ flex: 1 }} nativeControls fullscreenOptions={{ enable: false }} />;
  }

  return {
    async pickMedia({ source, kind, maximumDurationMs = 0 }) {
      const { launchCameraAsync, launchImageLibraryAsync } = loadImagePicker();
      const options: ImagePickerOptions = {
        mediaTypes: [kind === 'video' ? 'videos' : 'images'],
        videoMaxDuration: Math.ceil(maximumDurationMs / SECOND_MS),
      };
      return convertPickerResult(await (source === 'camera' ? launchCameraAsync : launchImageLibraryAsync)(options));
    },
    async getPendingMedia() {
      const result = await loadImagePicker().getPendingResultAsync();
      if (result && 'code' in result) throw new Error(`The pending pickMedia call failed: code=${result.code}`);
      return result && convertPickerResult(result);
    },
    // react-native-compressor is unsuitable here: it returns the source file when its own output is larger.
    async compressPhoto(uri, { maximumSizePx, quality }) {
      const { ImageManipulator, SaveFormat } = loadImageManipulator();
      const context = ImageManipulator.manipulate(uri);
      const nativeObjects: { release(): void }[] = [context];
      try {
        let image = await context.renderAsync();
        nativeObjects.push(image);
        if (Math.max(image.width, image.height) > maximumSizePx) {
          image = await context
            .resize({ [image.width > image.height ? 'width' : 'height']: maximumSizePx })
            .renderAsync();
          nativeObjects.push(image);
        }
        return (await image.saveAsync({ format: SaveFormat.JPEG, compress: quality })).uri;
      } finally {
        nativeObjects.forEach((nativeObject) => nativeObject.release());
      }
    },
    compressVideo: async (uri, { maximumSizePx }) =>
      convertToFileUri(await loadCompressor().Video.compress(uri, { maxSize: maximumSizePx })),
    createVideoThumbnail: async (uri) => convertToFileUri((await loadCompressor().createVideoThumbnail(uri)).path),
    VideoView,
  };
}
