import Layers from 'lucide-react-native/icons/layers';
import type { ToolDescriptor } from '../../components/tools/tool-descriptor';
import { hasGribSignature } from '../../services/grib/grib-signature';
import { GribFilesScreen } from './GribFilesScreen';
import { GribImportScreen } from './GribImportScreen';
import { GribMeteogramScreen } from './GribMeteogramScreen';
import { GribRequestScreen } from './GribRequestScreen';
import { GribTile } from './GribTile';
import { GribViewerScreen } from './GribViewerScreen';

export const gribViewerTool: ToolDescriptor = {
  id: 'grib-viewer',
  title: 'GRIB Viewer',
  icon: Layers,
  route: 'GribFiles',
  screens: {
    GribFiles: GribFilesScreen,
    GribImport: GribImportScreen,
    GribViewer: GribViewerScreen,
    GribMeteogram: GribMeteogramScreen,
    GribRequest: GribRequestScreen,
  },
  tile: { group: 'Weather & Tides', columnCount: 3, LiveTile: GribTile },
  fileHandler: { route: 'GribImport', acceptsFile: hasGribSignature },
};
