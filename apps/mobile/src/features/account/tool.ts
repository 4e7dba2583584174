import Star from 'lucide-react-native/icons/star';
import type { ToolDescriptor } from '../../components/tools/tool-descriptor';
import { AccountSettings } from './AccountSettings';
import { PremiumScreen } from './PremiumScreen';
import { SignInScreen } from './SignInScreen';

export const accountTool: ToolDescriptor = {
  id: 'premium',
  title: 'Premium',
  icon: Star,
  route: 'Premium',
  screens: { Premium: PremiumScreen, SignIn: SignInScreen },
  SettingsSection: AccountSettings,
};
