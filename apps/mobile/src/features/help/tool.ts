import BookOpenText from 'lucide-react-native/icons/book-open-text';
import type { ToolDescriptor } from '../../components/tools/tool-descriptor';
import { GuidePageScreen, GuideScreen } from './GuideScreens';
import { HelpSettings } from './HelpSettings';
import { LicensesScreen } from './LicensesScreen';

export const helpTool: ToolDescriptor = {
  id: 'help',
  title: 'Guide',
  icon: BookOpenText,
  route: 'Guide',
  screens: { Guide: GuideScreen, GuidePage: GuidePageScreen, Licenses: LicensesScreen },
  SettingsSection: HelpSettings,
};
