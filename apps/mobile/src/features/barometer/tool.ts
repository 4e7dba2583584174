import Gauge from 'lucide-react-native/icons/gauge';
import type { ToolDescriptor } from '../../components/tools/tool-descriptor';
import { BarometerScreen } from './BarometerScreen';
import { BarometerTile } from './BarometerTile';

export const barometerTool: ToolDescriptor = {
  id: 'barometer',
  title: 'Barometer',
  icon: Gauge,
  route: 'Barometer',
  screens: { Barometer: BarometerScreen },
  tile: { group: 'Weather & Tides', columnCount: 3, LiveTile: BarometerTile },
};
