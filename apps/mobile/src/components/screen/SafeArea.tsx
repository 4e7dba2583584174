import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../ui/theme/theme';

/** Fills its parent with the background colour and keeps children clear of the system bars on all four edges. */
export function SafeArea({ style, ...props }: ViewProps): ReactNode {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const padding = { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left };
  return <View {...props} style={[{ flex: 1, backgroundColor: useTheme().colors.background }, padding, style]} />;
}
