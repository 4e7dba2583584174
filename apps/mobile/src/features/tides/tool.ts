import Waves from 'lucide-react-native/icons/waves';
import type { ToolDescriptor } from '../../components/tools/tool-descriptor';
import { AlmanacScreen } from './almanac/AlmanacScreen';
import { SourcePickerScreen } from './picker/SourcePicker';
import { TidalStreamScreen } from './TidalStreamScreen';
import { TidesScreen } from './TidesScreen';
import { TidesTile } from './TidesTile';

export const tidesTool: ToolDescriptor = {
  id: 'tides',
  title: 'Tides',
  icon: Waves,
  route: 'Tides',
  screens: {
    Tides: TidesScreen,
    TideSourcePicker: SourcePickerScreen,
    TideAlmanac: AlmanacScreen,
    TidalStream: TidalStreamScreen,
  },
  tile: { group: 'Weather & Tides', columnCount: 3, LiveTile: TidesTile },
};
