import { formatClockTime, formatStopwatch } from '@skipper/geo';
import Anchor from 'lucide-react-native/icons/anchor';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CameraIcon from 'lucide-react-native/icons/camera';
import ClockIcon from 'lucide-react-native/icons/clock';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Crosshair from 'lucide-react-native/icons/crosshair';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Mic from 'lucide-react-native/icons/mic';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Play from 'lucide-react-native/icons/play';
import Sailboat from 'lucide-react-native/icons/sailboat';
import Video from 'lucide-react-native/icons/video';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { AudioPlayer } from '../../components/logbook/AudioPlayer';
import { PictureFrame, StoredImage } from '../../components/logbook/Picture';
import {
  describeEntryPosition,
  describeEntryReadings,
  ENTRY_TYPE_NAMES,
} from '../../services/logbook/entry-description';
import type { LogEntry } from '../../services/logbook/entry-repository';
import { getMediaType, getThumbnailName } from '../../services/media/media-paths';
import { Chip } from '../../ui/controls/Chip';
import { Touchable } from '../../ui/controls/Touchable';
import { Column, Row } from '../../ui/layout/Stack';
import { Icon, type IconComponent } from '../../ui/text/Icon';
import { Caption, Text } from '../../ui/text/Text';
import { TONE_COLORS, useTheme } from '../../ui/theme/theme';
import { CORNER_RADIUS_DP, SPACING_DP } from '../../ui/theme/tokens';
import { useUnits } from '../../ui/units';

const MARKER_SIZE_DP = 36;
const THUMBNAIL_HEIGHT_DP = 124;
const ENTRY_ICONS: Readonly<Record<LogEntry['type'], IconComponent>> = {
  text: NotebookPen,
  photo: CameraIcon,
  video: Video,
  audio: Mic,
  cloud: CloudSun,
  snapshot: Crosshair,
  hourly: ClockIcon,
  voyage: Sailboat,
  anchor: Anchor,
  alarm: BellRing,
  mob: LifeBuoy,
};

interface EntryRowProps {
  readonly entry: LogEntry;
  readonly isLastOfDay: boolean;
  readonly isSelected: boolean;
  readonly onOpen: (entryId: string) => void;
}

function TimelineMarker({ entry: { type }, isLastOfDay }: Pick<EntryRowProps, 'entry' | 'isLastOfDay'>): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[type === 'alarm' || type === 'mob' ? 'alarm' : 'accent'];
  const style = {
    width: MARKER_SIZE_DP,
    height: MARKER_SIZE_DP,
    borderRadius: CORNER_RADIUS_DP.pill,
    backgroundColor: colors[background],
  };
  return (
    <Column gap="none" align="center">
      <Column align="center" justify="center" style={style}>
        <Icon icon={ENTRY_ICONS[type]} size="inline" color={foreground} />
      </Column>
      {!isLastOfDay && <View style={{ flex: 1, width: 2, backgroundColor: colors.divider }} />}
    </Column>
  );
}

function EntryAttachment({ entry, onOpen }: Pick<EntryRowProps, 'entry' | 'onOpen'>): ReactNode {
  const { id, mediaName, durationMs, waveform } = entry;
  if (mediaName === null) return null;
  const mediaType = getMediaType(mediaName);
  if (mediaType === 'audio') return <AudioPlayer mediaName={mediaName} durationMs={durationMs} waveform={waveform} />;
  return (
    <PictureFrame label={mediaType} heightDp={THUMBNAIL_HEIGHT_DP}>
      <Touchable label={`Open ${mediaType}`} style={{ flex: 1 }} onPress={() => onOpen(id)}>
        <StoredImage fileName={getThumbnailName(mediaName)} label={ENTRY_TYPE_NAMES[mediaType]} resizeMode="cover" />
        {mediaType === 'video' && (
          <View style={{ position: 'absolute', left: SPACING_DP.sm, bottom: SPACING_DP.sm }}>
            <Chip icon={Play} text={durationMs === null ? 'Video' : formatStopwatch(durationMs)} />
          </View>
        )}
      </Touchable>
    </PictureFrame>
  );
}

export const EntryRow = memo(function EntryRow({ entry, isLastOfDay, isSelected, onOpen }: EntryRowProps): ReactNode {
  const { id, type, title, text, transcript, occurredAtMs, timeZone } = entry;
  const units = useUnits();
  const headline = title || text || ENTRY_TYPE_NAMES[type];
  const timeText = formatClockTime(occurredAtMs, timeZone);
  const details = [
    title && text,
    describeEntryPosition(entry, units) ?? 'No position',
    describeEntryReadings(entry, units),
  ].filter(Boolean);
  return (
    <Row gap="sm" align="stretch">
      <TimelineMarker entry={entry} isLastOfDay={isLastOfDay} />
      <Column gap="xs" isFlexible style={{ paddingBottom: SPACING_DP.md }}>
        <Touchable
          label={[`Entry at ${timeText}`, headline, ...details].join(', ')}
          background={isSelected ? 'surface' : undefined}
          style={{ padding: SPACING_DP.xs, paddingTop: 6, borderRadius: SPACING_DP.sm }}
          onPress={() => onOpen(id)}
        >
          <Row align="baseline" style={{ flexDirection: 'row-reverse' }}>
            <Caption>{timeText}</Caption>
            <Text weight="strong" numberOfLines={4} style={{ flex: 1 }}>
              {headline}
            </Text>
          </Row>
          {details.map((detail, index) => (
            <Caption key={index} numberOfLines={3}>
              {detail}
            </Caption>
          ))}
        </Touchable>
        {/* The list recycles rows, and the key discards the previous entry's playback and night state. */}
        <EntryAttachment key={id} entry={entry} onOpen={onOpen} />
        {transcript ? <Caption color="text" numberOfLines={4}>{`“${transcript}”`}</Caption> : null}
      </Column>
    </Row>
  );
});
