import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ToolDescriptor } from '../../components/tools/tool-descriptor';
import { SunMoonScreen } from './SunMoonScreen';
import { SunMoonTile } from './SunMoonTile';

export const sunMoonTool: ToolDescriptor = {
  id: 'sun-moon',
  title: 'Sun & Moon',
  icon: Sunrise,
  route: 'SunMoon',
  screens: { SunMoon: SunMoonScreen },
  tile: { group: 'Navigation & Safety', columnCount: 1, LiveTile: SunMoonTile },
};
