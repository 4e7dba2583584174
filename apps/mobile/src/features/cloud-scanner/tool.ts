import CloudSun from 'lucide-react-native/icons/cloud-sun';
import type { ToolDescriptor } from '../../components/tools/tool-descriptor';
import { CloudScannerScreen } from './CloudScannerScreen';

export const cloudScannerTool: ToolDescriptor = {
  id: 'cloud-scanner',
  title: 'Cloud Scanner',
  icon: CloudSun,
  route: 'CloudScanner',
  screens: { CloudScanner: CloudScannerScreen },
  tile: { group: 'Weather & Tides', columnCount: 3 },
};
