import Wifi from 'lucide-react-native/icons/wifi';
import type { ToolDescriptor } from '../../components/tools/tool-descriptor';
import { InstrumentsScreen } from './InstrumentsScreen';

export const instrumentsTool: ToolDescriptor = {
  id: 'instruments',
  title: 'Boat instruments',
  icon: Wifi,
  route: 'Instruments',
  screens: { Instruments: InstrumentsScreen },
  tile: { group: 'Navigation & Safety', columnCount: 2 },
};
