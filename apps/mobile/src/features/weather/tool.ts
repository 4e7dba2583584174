import Wind from 'lucide-react-native/icons/wind';
import type { ToolDescriptor } from '../../components/tools/tool-descriptor';
import { WeatherPositionScreen } from './WeatherPositionScreen';
import { WeatherScreen } from './WeatherScreen';
import { WeatherTile } from './WeatherTile';

export const weatherTool: ToolDescriptor = {
  id: 'weather',
  title: 'Weather',
  icon: Wind,
  route: 'Weather',
  screens: { Weather: WeatherScreen, WeatherPosition: WeatherPositionScreen },
  tile: { group: 'Weather & Tides', columnCount: 3, LiveTile: WeatherTile },
};
