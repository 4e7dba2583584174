import { formatAge, MINUTE_MS } from '@skipper/geo';
import BookOpen from 'lucide-react-native/icons/book-open';
import CameraIcon from 'lucide-react-native/icons/camera';
import Check from 'lucide-react-native/icons/check';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { Image } from 'react-native';
import { PictureFrame } from '../../components/logbook/Picture';
import { useLocationRequestOnMount } from '../../components/logbook/use-location-request-on-mount';
import { Screen } from '../../components/screen/Screen';
import { useAction } from '../../hooks/use-action';
import { useIsPremium } from '../../hooks/use-premium';
import { useServices } from '../../hooks/use-services';
import { useStore } from '../../hooks/use-store';
import { useNow } from '../../hooks/use-time';
import { Button, IconButton } from '../../ui/controls/Button';
import { Banner } from '../../ui/feedback/Banner';
import { EmptyState } from '../../ui/feedback/EmptyState';
import { describeScanEntry, REJECTION_MESSAGES } from './sky-descriptions';
import { SkyResult } from './SkyResult';

const PHOTO_HEIGHT_DP = 140;

export function CloudScannerScreen(): ReactNode {
  const { cloudScanner } = useServices();
  const scan = useStore(cloudScanner.store);
  const isPremium = useIsPremium();
  const nowMs = useNow(MINUTE_MS).timeMs;
  const { runAction, isRunning, errorMessage } = useAction('That didn’t work. The phone’s storage may be full.');
  useLocationRequestOnMount();
  const interpretation = scan?.interpretation;
  const unsavedEntry =
    interpretation?.outcome === 'sky' && scan && !scan.isSaved
      ? describeScanEntry(interpretation, scan.chosenType)
      : null;

  const footer = (
    <>
      {unsavedEntry && (
        <Button
          variant="primary"
          icon={BookOpen}
          label="Save to logbook"
          text="Save"
          isFlexible
          isDisabled={isRunning}
          onPress={() => runAction(() => cloudScanner.saveScan(unsavedEntry))}
        />
      )}
      <Button
        {...(unsavedEntry ? { text: null } : { variant: 'primary', isFlexible: true })}
        icon={CameraIcon}
        label="Take photo"
        isDisabled={isRunning}
        onPress={() => runAction(() => cloudScanner.scanSky('camera'))}
      />
      <IconButton
        variant="secondary"
        icon={Images}
        label="Choose photo"
        isDisabled={isRunning}
        onPress={() => runAction(() => cloudScanner.scanSky('library'))}
      />
    </>
  );
  return (
    <Screen
      title="Cloud Scanner"
      subtitle={scan ? `Scanned ${formatAge(nowMs - scan.entry.occurredAtMs)}` : 'Works offline'}
      errorMessage={errorMessage}
      footer={footer}
    >
      {scan ? (
        <>
          {scan.isSaved && (
            <Banner
              tone="ok"
              icon={Check}
              title="Saved to the logbook"
              message={isPremium ? undefined : 'With Premium the photo is saved too.'}
            />
          )}
          {scan.photo && (
            <PictureFrame key={scan.photo.uri} label="photo" heightDp={PHOTO_HEIGHT_DP}>
              <Image aria-label="Your photo of the sky" source={{ uri: scan.photo.uri }} style={{ flex: 1 }} />
            </PictureFrame>
          )}
          {scan.interpretation.outcome === 'sky' ? (
            <SkyResult assessment={scan.interpretation} chosenType={scan.chosenType} isSaved={scan.isSaved} />
          ) : (
            <Banner tone="warning" {...REJECTION_MESSAGES[scan.interpretation.outcome]} />
          )}
        </>
      ) : (
        <EmptyState
          title={isRunning ? 'Reading the sky…' : 'What is that cloud?'}
          message="Fill the picture with sky, away from the sun and clear of the rig."
        />
      )}
    </Screen>
  );
}
