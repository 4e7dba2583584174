import CameraIcon from 'lucide-react-native/icons/camera';
import Film from 'lucide-react-native/icons/film';
import Images from 'lucide-react-native/icons/images';
import Mic from 'lucide-react-native/icons/mic';
import Video from 'lucide-react-native/icons/video';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTools } from '../../components/tools/use-tools';
import type { useAction } from '../../hooks/use-action';
import { useAppNavigation } from '../../hooks/use-navigation';
import { useIsPremium } from '../../hooks/use-premium';
import { useServices } from '../../hooks/use-services';
import type { LogDraft } from '../../services/logbook/entry-editor';
import { getMediaType } from '../../services/media/media-paths';
import { Button } from '../../ui/controls/Button';
import { Banner } from '../../ui/feedback/Banner';
import { Column, Row } from '../../ui/layout/Stack';
import { Caption } from '../../ui/text/Text';
import { useTheme } from '../../ui/theme/theme';
import { MediaView } from './MediaView';

const ATTACHMENT_OPTIONS = [
  { label: 'Take photo', icon: CameraIcon, kind: 'photo', source: 'camera' },
  { label: 'Choose photo', icon: Images, kind: 'photo', source: 'library' },
  { label: 'Record video', icon: Video, kind: 'video', source: 'camera' },
  { label: 'Choose video', icon: Film, kind: 'video', source: 'library' },
] as const;

/** The new entry's photo or video, or the buttons that add one. */
export function AttachmentPanel({
  draft,
  action,
}: {
  draft?: LogDraft;
  action: ReturnType<typeof useAction>;
}): ReactNode {
  const { entryEditor } = useServices();
  const navigation = useAppNavigation();
  const { requirePremium } = useTools();
  const isPremium = useIsPremium();
  const cellStyle = { flexGrow: 1, flexShrink: 1, flexBasis: 170 * useTheme().fontScale };
  if (action.isRunning) return <Banner title="Preparing…" message="A video can take a minute to compress." />;
  if (draft?.mediaName) {
    return (
      <Column>
        <MediaView mediaName={draft.mediaName} durationMs={draft.durationMs} />
        <Button
          icon={X}
          label={`Remove ${getMediaType(draft.mediaName)}`}
          onPress={() => action.runAction(entryEditor.detachMedia)}
        />
      </Column>
    );
  }
  return (
    <Column>
      <Row canWrap>
        {ATTACHMENT_OPTIONS.map(({ label, icon, ...request }) => (
          <View key={label} style={cellStyle}>
            <Button
              icon={icon}
              label={label}
              onPress={() => requirePremium(() => action.runAction(() => entryEditor.attachMedia(request)))}
            />
          </View>
        ))}
        <View style={cellStyle}>
          <Button icon={Mic} label="Voice note" onPress={() => navigation.replace('VoiceRecorder')} />
        </View>
      </Row>
      {!isPremium && <Caption>Photos, videos and sound in the log need Premium.</Caption>}
    </Column>
  );
}
