import { formatAge, MINUTE_MS } from '@skipper/geo';
import Mail from 'lucide-react-native/icons/mail';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { LoadFailureBanner } from '../../components/LoadFailureBanner';
import { Screen } from '../../components/screen/Screen';
import { ScreenList } from '../../components/screen/ScreenList';
import { useTools } from '../../components/tools/use-tools';
import { formatCount } from '../../format/plural';
import { useAction } from '../../hooks/use-action';
import { useLiveQuery } from '../../hooks/use-async-value';
import { useAppNavigation } from '../../hooks/use-navigation';
import { useIsPremium } from '../../hooks/use-premium';
import { useServices } from '../../hooks/use-services';
import { useRoundedTimeMs } from '../../hooks/use-time';
import type { GribFileRecord } from '../../services/grib/grib-service';
import { Button, IconButton } from '../../ui/controls/Button';
import { Chip } from '../../ui/controls/Chip';
import { Touchable } from '../../ui/controls/Touchable';
import { useConfirmation } from '../../ui/feedback/confirmation';
import { EmptyState } from '../../ui/feedback/EmptyState';
import { Column, Row } from '../../ui/layout/Stack';
import { useWindowLayout } from '../../ui/layout/WindowLayout';
import { Caption, Text } from '../../ui/text/Text';
import { useTheme } from '../../ui/theme/theme';
import { CORNER_RADIUS_DP, SPACING_DP } from '../../ui/theme/tokens';
import { formatArea, formatByteCount, formatPeriod } from './grib-text';

function GribFileRow({ file, onDelete }: { file: GribFileRecord; onDelete: () => void }): ReactNode {
  const navigation = useAppNavigation();
  const { colors } = useTheme();
  const nowMs = useRoundedTimeMs(MINUTE_MS);
  const { id: fileId, fileName, sizeBytes, summary } = file;
  const isExpired = summary.endTimeMs < nowMs;
  const details = [
    `${summary.sourceName ?? 'Unknown model'} · run ${formatAge(nowMs - summary.referenceTimeMs)}`,
    formatArea(summary.area),
    formatPeriod(summary),
    `${formatCount(summary.stepTimesMs.length, 'step')} · ${formatByteCount(sizeBytes)}`,
  ];
  return (
    <Row gap="none" style={{ borderRadius: CORNER_RADIUS_DP.control, backgroundColor: colors.surface }}>
      <Touchable
        label={[fileName, ...(isExpired ? ['expired'] : []), ...details].join(', ')}
        style={{ flex: 1, gap: SPACING_DP.xs, padding: SPACING_DP.md, paddingRight: 0 }}
        onPress={() => navigation.navigate('GribViewer', { fileId })}
      >
        <Row canWrap justify="space-between">
          <Text weight="strong" numberOfLines={2}>
            {fileName}
          </Text>
          {isExpired && <Chip icon={TriangleAlert} tone="warning" text="Expired" />}
        </Row>
        <Caption>{details.join('\n')}</Caption>
      </Touchable>
      <IconButton icon={Trash} label={`Delete ${fileName}`} onPress={onDelete} />
    </Row>
  );
}

export function GribFilesScreen(): ReactNode {
  const { grib, platform } = useServices();
  const navigation = useAppNavigation();
  const { requirePremium } = useTools();
  const { isWide } = useWindowLayout();
  const isPremium = useIsPremium();
  const requestConfirmation = useConfirmation();
  const { runAction, errorMessage } = useAction('That did not work. Try again.');
  const { value: files, hasFailed } = useLiveQuery(grib.files);
  const hasFiles = Boolean(files?.length);

  async function pickFile(): Promise<void> {
    const file = await platform.fileStore.pickFile();
    if (file) navigation.navigate('GribImport', { file });
  }

  const confirmDeletion = ({ id, fileName }: GribFileRecord): void =>
    requestConfirmation({
      title: 'Delete this GRIB file?',
      message: `${fileName} is removed from the app.`,
      onConfirm: () => runAction(() => grib.deleteFile(id)),
    });

  return (
    <Screen
      title="GRIB Viewer"
      hasOwnScrolling={hasFiles}
      errorMessage={errorMessage}
      footer={
        <Column isFlexible style={isWide && hasFiles && { flexDirection: 'row' }}>
          <Button
            icon={Mail}
            label="Request by e-mail"
            isFlexible={isWide}
            onPress={() => navigation.navigate('GribRequest')}
          />
          <Button
            variant="primary"
            isFlexible={isWide}
            label={isPremium ? 'Import GRIB file' : 'Import GRIB file (Premium)'}
            onPress={() => requirePremium(() => runAction(pickFile))}
          />
        </Column>
      }
    >
      {hasFailed && <LoadFailureBanner />}
      {files?.length === 0 && (
        <EmptyState
          title="No GRIB files yet"
          message="Import a file from e-mail or a download to see its weather on the map, with no signal."
        />
      )}
      {hasFiles && (
        <ScreenList
          data={files}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <GribFileRow file={item} onDelete={() => confirmDeletion(item)} />}
        />
      )}
    </Screen>
  );
}
