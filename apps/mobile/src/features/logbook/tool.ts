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
