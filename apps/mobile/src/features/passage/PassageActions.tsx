import { formatGpx } from '@skipper/geo';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../hooks/use-navigation';
import { useServices } from '../../hooks/use-services';
import type { Passage } from '../../services/navigation/passage-repository';
import { exportFile } from '../../services/storage/export-file';
import { Button } from '../../ui/controls/Button';
import { useConfirmation } from '../../ui/feedback/confirmation';
import { Row } from '../../ui/layout/Stack';

interface PassageActionsProps {
  readonly passage: Passage;
  readonly isUnderWay: boolean;
  readonly runAction: (task: () => Promise<unknown>) => void;
}

export function PassageActions({
  passage: { id, name, waypoints },
  isUnderWay,
  runAction,
}: PassageActionsProps): ReactNode {
  const { passageMonitor, passages, platform } = useServices();
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirmation();

  async function reversePassage(): Promise<void> {
    await passages.updatePassage(id, (stored) => ({ waypoints: [...stored.waypoints].reverse() }));
    if (isUnderWay) passageMonitor.startPassage(id);
  }

  const exportPassage = (): Promise<void> =>
    exportFile(platform, {
      baseName: name,
      extension: 'gpx',
      mimeType: 'application/gpx+xml',
      content: formatGpx({ routes: [{ name, points: waypoints }] }),
    });
  const confirmDeletion = (): void =>
    requestConfirmation({
      title: 'Delete this passage?',
      message: 'Its waypoints go too.',
      onConfirm: () => runAction(() => passages.deletePassage(id).then(navigation.goBack)),
    });

  return (
    <>
      {waypoints.length > 0 && (
        <Row canWrap>
          <Button icon={ArrowUpDown} label="Reverse" isFlexible onPress={() => runAction(reversePassage)} />
          <Button icon={Share2} label="Export GPX" isFlexible onPress={() => runAction(exportPassage)} />
        </Row>
      )}
      <Button variant="destructive" icon={Trash} label="Delete passage" onPress={confirmDeletion} />
    </>
  );
}
