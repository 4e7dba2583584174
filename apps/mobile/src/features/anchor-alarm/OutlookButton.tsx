import MoonStar from 'lucide-react-native/icons/moon-star';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../hooks/use-navigation';
import { Button } from '../../ui/controls/Button';

export function OutlookButton(): ReactNode {
  const navigation = useAppNavigation();
  return <Button icon={MoonStar} label="Tonight's outlook" onPress={() => navigation.navigate('Outlook')} />;
}
