import FileText from 'lucide-react-native/icons/file-text';
import Route from 'lucide-react-native/icons/route';
import Sheet from 'lucide-react-native/icons/sheet';
import type { ReactNode } from 'react';
import { Screen } from '../../components/screen/Screen';
import { useAction } from '../../hooks/use-action';
import { useRouteParams } from '../../hooks/use-navigation';
import { useServices } from '../../hooks/use-services';
import { ListRow } from '../../ui/controls/ListRow';
import { Banner } from '../../ui/feedback/Banner';
import { Caption } from '../../ui/text/Text';
import { useVoyage } from './use-voyage';

const EXPORT_OPTIONS = [
  { format: 'pdf', icon: FileText, detail: 'To print: summary, track, entries and photos' },
  { format: 'gpx', icon: Route, detail: 'The track, for a plotter or a chart app' },
  { format: 'csv', icon: Sheet, detail: 'The entries, for a spreadsheet' },
] as const;

export function VoyageExportScreen(): ReactNode {
  const { voyageExporter } = useServices();
  const { voyageId } = useRouteParams<'VoyageExport'>();
  const { runAction, isRunning, errorMessage } = useAction('Couldn’t make the file. The phone’s storage may be full.');
  return (
    <Screen title="Export voyage" subtitle={useVoyage(voyageId).value?.title} errorMessage={errorMessage}>
      {EXPORT_OPTIONS.map(({ format, ...rowProps }) => (
        <ListRow
          key={format}
          {...rowProps}
          title={format.toUpperCase()}
          disabled={isRunning}
          onPress={() => runAction(() => voyageExporter.exportVoyage(voyageId, format))}
        />
      ))}
      {isRunning ? (
        <Banner title="Making the file…" />
      ) : (
        <Caption>Files are made on this phone, with no signal needed.</Caption>
      )}
    </Screen>
  );
}
