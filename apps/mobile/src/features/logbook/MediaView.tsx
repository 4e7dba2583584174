import Play from 'lucide-react-native/icons/play';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AudioPlayer } from '../../components/logbook/AudioPlayer';
import { PictureFrame, StoredImage } from '../../components/logbook/Picture';
import { useMediaUri } from '../../components/logbook/use-media-uri';
import { useServices } from '../../hooks/use-services';
import { useIsVisible } from '../../hooks/use-visibility';
import { getMediaType, getThumbnailName } from '../../services/media/media-paths';
import { IconButton } from '../../ui/controls/Button';
import { Column } from '../../ui/layout/Stack';
import { useWindowLayout } from '../../ui/layout/WindowLayout';

const PICTURE_ASPECT_RATIO = 4 / 3;

function StoredVideo({ mediaName }: { mediaName: string }): ReactNode {
  const { VideoView } = useServices().platform.camera;
  const { value: uri } = useMediaUri(mediaName);
  const [isPlaying, setIsPlaying] = useState(false);
  const isVisible = useIsVisible();
  if (isPlaying && !isVisible) setIsPlaying(false);
  if (isPlaying && uri) return <VideoView uri={uri} />;
  return (
    <>
      <StoredImage fileName={getThumbnailName(mediaName)} label="Video" resizeMode="contain" />
      <Column align="center" justify="center" style={StyleSheet.absoluteFill}>
        <IconButton variant="primary" icon={Play} label="Play video" onPress={() => setIsPlaying(true)} />
      </Column>
    </>
  );
}

/** A photo, a video or a recording at full size. */
export function MediaView({
  mediaName,
  durationMs,
  waveform = null,
}: {
  mediaName: string;
  durationMs: number | null;
  waveform?: string | null;
}): ReactNode {
  const { contentWidthDp } = useWindowLayout();
  const mediaType = getMediaType(mediaName);
  if (mediaType === 'audio') return <AudioPlayer mediaName={mediaName} durationMs={durationMs} waveform={waveform} />;
  return (
    <PictureFrame key={mediaName} label={mediaType} heightDp={contentWidthDp / PICTURE_ASPECT_RATIO}>
      {mediaType === 'video' ? (
        <StoredVideo mediaName={mediaName} />
      ) : (
        <StoredImage fileName={mediaName} label="Photo" resizeMode="contain" />
      )}
    </PictureFrame>
  );
}
