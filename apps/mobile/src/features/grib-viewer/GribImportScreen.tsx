import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { Screen } from '../../components/screen/Screen';
import { useTools } from '../../components/tools/use-tools';
import { useAppNavigation, useRouteParams } from '../../hooks/use-navigation';
import { useIsPremium } from '../../hooks/use-premium';
import { useServices } from '../../hooks/use-services';
import type { ExternalFile } from '../../platform/file-store';
import { Banner } from '../../ui/feedback/Banner';
import { ProgressBar } from '../../ui/feedback/ProgressBar';
import { useGribTask } from './use-grib-task';

function ImportProgress({ file }: { file: ExternalFile }): ReactNode {
  const { grib } = useServices();
  const navigation = useAppNavigation();
  const {
    value: fileId,
    progress = 0,
    errorMessage,
  } = useGribTask(useCallback((options) => grib.importFile(file, options), [file, grib]));
  useEffect(() => {
    if (fileId) navigation.replace('GribViewer', { fileId });
  }, [fileId, navigation]);
  return errorMessage ? (
    <Banner tone="alarm" title="Nothing was imported" message={errorMessage} />
  ) : (
    <ProgressBar label="Reading GRIB file" fraction={progress} onCancel={navigation.goBack} />
  );
}

export function GribImportScreen(): ReactNode {
  const { file } = useRouteParams<'GribImport'>();
  const { requirePremium } = useTools();
  const [isAllowed, setIsAllowed] = useState(useIsPremium());
  const requestImport = useCallback(() => requirePremium(() => setIsAllowed(true)), [requirePremium]);
  useEffect(requestImport, [requestImport]);
  return (
    <Screen title="Import GRIB file" subtitle={file.name}>
      {isAllowed ? (
        <ImportProgress file={file} />
      ) : (
        <Banner
          title="Importing needs Premium"
          message="Files that you have already imported still open."
          action={{ label: 'Get Premium', onPress: requestImport }}
        />
      )}
    </Screen>
  );
}
