export const snapshotTool: ToolDescriptor = {
  id: 'snapshot',
  title: 'Snapshot',
  icon: Crosshair,
  route: 'Snapshot',
  screens: { Snapshot: SnapshotScreen },
  tile: { group: 'Logbook', columnCount: 3 },
};
