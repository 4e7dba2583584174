import { formatStopwatch } from '@skipper/geo';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { useServices } from '../../hooks/use-services';
import { useStore } from '../../hooks/use-store';
import { useIsVisible } from '../../hooks/use-visibility';
import type { PlaybackHandle } from '../../platform/audio';
import { Touchable } from '../../ui/controls/Touchable';
import { Icon } from '../../ui/text/Icon';
import { Caption } from '../../ui/text/Text';
import { SPACING_DP } from '../../ui/theme/tokens';
import { useMediaUri } from './use-media-uri';
import { Waveform } from './Waveform';

interface AudioPlayerProps {
  readonly mediaName: string;
  readonly durationMs: number | null;
  readonly waveform: string | null;
}

/** Plays and pauses a stored recording. It pauses when its screen is covered or an alarm rings. */
export function AudioPlayer({ mediaName, durationMs, waveform }: AudioPlayerProps): ReactNode {
  const { alarms, platform } = useServices();
  const { value: uri, hasFailed } = useMediaUri(mediaName);
  const [status, setStatus] = useState<'stopped' | 'playing' | 'paused' | 'failed'>('stopped');
  const [positionMs, setPositionMs] = useState(0);
  const isAlarmRinging = useStore(alarms.store, (state) => state.some((alarm) => alarm.isRinging));
  const isVisible = useIsVisible();
  const isPlaying = status === 'playing';
  if (isPlaying && (isAlarmRinging || !isVisible)) setStatus('paused');

  const startPlayback = useEffectEvent((playedUri: string) =>
    platform.audio.playAudio(playedUri, {
      onProgress: setPositionMs,
      onEnd(error) {
        if (error) platform.logger.logError(`playAudio failed: mediaName=${mediaName}`, error);
        setStatus(error ? 'failed' : 'stopped');
        setPositionMs(0);
      },
    }),
  );
  const playbackRef = useRef<PlaybackHandle>(null);
  const hasStarted = isPlaying || status === 'paused';
  useEffect(() => {
    playbackRef.current = hasStarted && uri ? startPlayback(uri) : null;
    return playbackRef.current?.stopPlayback;
  }, [hasStarted, uri]);
  useEffect(() => playbackRef.current?.setPaused(!isPlaying), [isPlaying, uri]);

  const timeText = formatStopwatch(positionMs || (durationMs ?? 0));
  return (
    <>
      <Touchable
        label={`${isPlaying ? 'Pause' : 'Play'}, ${timeText}`}
        background="surface"
        style={{ flexDirection: 'row', alignItems: 'center', gap: SPACING_DP.md, paddingHorizontal: SPACING_DP.lg }}
        onPress={() => setStatus(isPlaying ? 'paused' : 'playing')}
      >
        <Icon icon={isPlaying ? Pause : Play} color="accent" />
        <Waveform waveform={waveform ?? ''} activeFraction={durationMs ? positionMs / durationMs : 0} heightDp={36} />
        <Caption style={{ fontVariant: ['tabular-nums'] }}>{timeText}</Caption>
      </Touchable>
      {(hasFailed || status === 'failed') && <Caption color="alarm">Couldn’t play this recording.</Caption>}
    </>
  );
}
