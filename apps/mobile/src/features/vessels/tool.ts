import Sailboat from 'lucide-react-native/icons/sailboat';
import type { ToolDescriptor } from '../../components/tools/tool-descriptor';
import { FirstVesselScreen, VesselFormScreen } from './VesselFormScreen';
import { VesselsScreen } from './VesselsScreen';

export const vesselsTool: ToolDescriptor = {
  id: 'vessels',
  title: 'Vessels',
  icon: Sailboat,
  route: 'Vessels',
  screens: { Vessels: VesselsScreen, VesselForm: VesselFormScreen, FirstVessel: FirstVesselScreen },
};
