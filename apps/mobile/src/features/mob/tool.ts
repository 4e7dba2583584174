import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ToolDescriptor } from '../../components/tools/tool-descriptor';
import { MobScreen } from './MobScreen';
import { MobStatusChip } from './MobStatusChip';

export const mobTool: ToolDescriptor = {
  id: 'mob',
  title: 'Man overboard',
  icon: LifeBuoy,
  route: 'Mob',
  screens: { Mob: MobScreen },
  StatusChip: MobStatusChip,
};
