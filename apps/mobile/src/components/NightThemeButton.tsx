import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactNode } from 'react';
import { useServices } from '../hooks/use-services';
import { IconButton } from '../ui/controls/Button';
import { useTheme } from '../ui/theme/theme';

export function NightThemeButton(): ReactNode {
  const { isNight } = useTheme();
  const { isNightTheme } = useServices().preferences;
  return (
    <IconButton
      icon={isNight ? Sun : Moon}
      label={isNight ? 'Leave night theme' : 'Night theme'}
      onPress={() => isNightTheme.setValue(!isNight)}
    />
  );
}
