import BookOpen from 'lucide-react-native/icons/book-open';
import type { ToolDescriptor } from '../../components/tools/tool-descriptor';
import { EntryScreen } from './EntryDetail';
import { EntryFormScreen } from './EntryFormScreen';
import { LogbookScreen } from './LogbookScreen';
import { NewVoyageScreen } from './NewVoyageScreen';
import { VoyageExportScreen } from './VoyageExportScreen';
import { VoyageScreen } from './VoyageScreen';
import { VoyagesScreen } from './VoyagesScreen';
import { VoyageStatusChip } from './VoyageStatus';

export const logbookTool: ToolDescriptor = {
  id: 'logbook',
  title: 'Logbook',
  icon: BookOpen,
  route: 'Logbook',
  screens: {
    Logbook: LogbookScreen,
    LogEntry: EntryScreen,
    LogEntryForm: EntryFormScreen,
    Voyages: VoyagesScreen,
    Voyage: VoyageScreen,
    VoyageExport: VoyageExportScreen,
    NewVoyage: NewVoyageScreen,
  },
  tile: { group: 'Logbook', columnCount: 3 },
  StatusChip: VoyageStatusChip,
};
