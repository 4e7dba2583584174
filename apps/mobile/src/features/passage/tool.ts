import { strFromU8 } from 'fflate';
import Route from 'lucide-react-native/icons/route';
import type { ToolDescriptor } from '../../components/tools/tool-descriptor';
import { GpxImportScreen } from './GpxImportScreen';
import { PassageScreen } from './PassageScreen';
import { PassagesScreen } from './PassagesScreen';
import { PassageStatusChip } from './PassageStatusChip';
import { WaypointScreen } from './WaypointScreen';

export const passageTool: ToolDescriptor = {
  id: 'passage',
  title: 'Passage/ETA',
  icon: Route,
  route: 'Passages',
  screens: { Passages: PassagesScreen, Passage: PassageScreen, Waypoint: WaypointScreen, GpxImport: GpxImportScreen },
  tile: { group: 'Navigation & Safety', columnCount: 2 },
  StatusChip: PassageStatusChip,
  fileHandler: {
    route: 'GpxImport',
    acceptsFile: (headerBytes) => /<(\w+:)?gpx\b/i.test(strFromU8(headerBytes, true)),
  },
};
