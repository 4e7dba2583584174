import Compass from 'lucide-react-native/icons/compass';
import type { ToolDescriptor } from '../../components/tools/tool-descriptor';
import { BearingDistanceScreen } from './BearingDistanceScreen';

export const bearingDistanceTool: ToolDescriptor = {
  id: 'bearing-distance',
  title: 'Bearing & Distance',
  icon: Compass,
  route: 'BearingDistance',
  screens: { BearingDistance: BearingDistanceScreen },
  tile: { group: 'Navigation & Safety', columnCount: 2 },
};
