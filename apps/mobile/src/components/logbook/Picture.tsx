import Eye from 'lucide-react-native/icons/eye';
import { useState, type ReactNode } from 'react';
import { Image, View } from 'react-native';
import { Button } from '../../ui/controls/Button';
import { Banner } from '../../ui/feedback/Banner';
import { useTheme } from '../../ui/theme/theme';
import { CORNER_RADIUS_DP } from '../../ui/theme/tokens';
import { useMediaUri } from './use-media-uri';

const FRAME_STYLE = { borderRadius: CORNER_RADIUS_DP.control, overflow: 'hidden' } as const;

/** Holds a photo or a video. In the night theme it waits for a tap, because a picture would spoil night vision. */
export function PictureFrame({
  label,
  heightDp,
  children,
}: {
  label: string;
  heightDp: number;
  children: ReactNode;
}): ReactNode {
  const { colors, isNight } = useTheme();
  const [isRevealed, setIsRevealed] = useState(false);
  if (isNight && !isRevealed) return <Button icon={Eye} label={`Show ${label}`} onPress={() => setIsRevealed(true)} />;
  return <View style={[FRAME_STYLE, { height: heightDp, backgroundColor: colors.surface }]}>{children}</View>;
}

export function StoredImage({
  fileName,
  label,
  resizeMode,
}: {
  fileName: string;
  label: string;
  resizeMode: 'cover' | 'contain';
}): ReactNode {
  const { value: uri, hasFailed } = useMediaUri(fileName);
  const [failedUri, setFailedUri] = useState<string | null>(null);
  if (hasFailed || failedUri === uri) return <Banner title="Couldn’t open this picture" />;
  return uri ? (
    <Image
      aria-label={label}
      source={{ uri }}
      resizeMode={resizeMode}
      style={{ flex: 1 }}
      onError={() => setFailedUri(uri)}
    />
  ) : null;
}
