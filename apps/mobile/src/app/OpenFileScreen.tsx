import { StackActions } from '@react-navigation/native';
import { useCallback, useEffect, type ReactNode } from 'react';
import { Screen } from '../components/screen/Screen';
import { useAsyncValue } from '../hooks/use-async-value';
import { useAppNavigation, useRouteParams } from '../hooks/use-navigation';
import { useServices } from '../hooks/use-services';
import { useIsVisible } from '../hooks/use-visibility';
import { copyIncomingFile } from '../services/links/incoming-file';
import { Banner } from '../ui/feedback/Banner';
import { TOOLS } from './tool-registry';

/** Hands a file from "Open with" to the tool that recognises its content. */
export function OpenFileScreen(): ReactNode {
  const { fileStore } = useServices().platform;
  const navigation = useAppNavigation();
  const isVisible = useIsVisible();
  const { fileUri } = useRouteParams<'OpenFile'>();
  const { value, hasFailed } = useAsyncValue(
    useCallback(() => copyIncomingFile(fileStore, fileUri), [fileStore, fileUri]),
  );
  const route = value && TOOLS.find((tool) => tool.fileHandler?.acceptsFile(value.headerBytes))?.fileHandler?.route;

  useEffect(() => {
    if (route && isVisible) navigation.dispatch(StackActions.replace(route, { file: value.file }));
  }, [navigation, route, value, isVisible]);

  return (
    <Screen title="Open file" subtitle={value?.file.name}>
      {hasFailed && (
        <Banner
          tone="alarm"
          title="Couldn’t read the file"
          message="Save it on the phone, then import it from the tool."
        />
      )}
      {value && !route && (
        <Banner
          tone="warning"
          title="This is not a GPX file, a GRIB file or a backup"
          message="Nothing was imported."
        />
      )}
    </Screen>
  );
}
