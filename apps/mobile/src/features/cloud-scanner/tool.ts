export const cloudScannerTool: ToolDescriptor = {
  id: 'cloud-scanner',
  title: 'Cloud Scanner',
  icon: CloudSun,
  route: 'CloudScanner',
  screens: { CloudScanner: CloudScannerScreen },
  tile: { group: 'Weather & Tides', columnCount: 3 },
};
