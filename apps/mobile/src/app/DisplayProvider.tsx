import { useMemo, useSyncExternalStore, type ReactNode } from 'react';
import { StatusBar, useColorScheme, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createUnitFormatter } from '../format/unit-formatter';
import { useServices } from '../hooks/use-services';
import { useStore } from '../hooks/use-store';
import { useSize } from '../ui/layout/use-size';
import { createWindowLayout, WindowLayoutContext } from '../ui/layout/WindowLayout';
import { TileMapContext } from '../ui/map/MapView';
import { createTheme, ThemeContext, type ThemeName } from '../ui/theme/theme';
import { UnitsContext } from '../ui/units';

function useThemeName(): ThemeName {
  const { preferences } = useServices();
  const colorScheme = useStore(preferences.colorScheme);
  const systemThemeName = useColorScheme() === 'dark' ? 'dark' : 'day';
  if (useStore(preferences.isNightTheme)) return 'night';
  return colorScheme === 'system' ? systemThemeName : colorScheme;
}

/** Gives the interface kit its theme, units, window layout and map tiles. */
export function DisplayProvider({ children }: { children: ReactNode }): ReactNode {
  const { platform, preferences } = useServices();
  const themeName = useThemeName();
  const fontScale = useSyncExternalStore(platform.device.subscribeToFontScale, platform.device.getFontScale);
  const theme = useMemo(() => createTheme(themeName, fontScale), [themeName, fontScale]);
  const unitPreferences = useStore(preferences.units);
  const units = useMemo(() => createUnitFormatter(unitPreferences), [unitPreferences]);
  const [size, handleLayout] = useSize();
  const { left, right } = useSafeAreaInsets();
  const layout = useMemo(
    () => size && createWindowLayout({ ...size, widthDp: size.widthDp - left - right }),
    [size, left, right],
  );
  return (
    <View style={{ flex: 1, backgroundColor: theme.colors.background }} onLayout={handleLayout}>
      <StatusBar hidden={theme.isNight} barStyle={themeName === 'day' ? 'dark-content' : 'light-content'} />
      <ThemeContext value={theme}>
        <UnitsContext value={units}>
          <TileMapContext value={platform.tileMap}>
            {layout && <WindowLayoutContext value={layout}>{children}</WindowLayoutContext>}
          </TileMapContext>
        </UnitsContext>
      </ThemeContext>
    </View>
  );
}
