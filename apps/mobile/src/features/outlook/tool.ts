import MoonStar from 'lucide-react-native/icons/moon-star';
import type { ToolDescriptor } from '../../components/tools/tool-descriptor';
import { OutlookScreen } from './OutlookScreen';
import { OutlookTile } from './OutlookTile';

export const outlookTool: ToolDescriptor = {
  id: 'outlook',
  title: "Tonight's outlook",
  icon: MoonStar,
  route: 'Outlook',
  screens: { Outlook: OutlookScreen },
  tile: { group: 'Anchor', shortTitle: 'Tonight', columnCount: 4, LiveTile: OutlookTile },
};
