import {
  DefaultTheme,
  NavigationContainer,
  type InitialState,
  type NavigationContainerRefWithCurrent,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo, useMemo, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import type { RouteName, RouteParams } from '../hooks/routes/route-params';
import { useServices } from '../hooks/use-services';
import type { Services } from '../services/create-services';
import { useTheme } from '../ui/theme/theme';
import { HomeScreen } from './home/HomeScreen';
import { OpenFileScreen } from './OpenFileScreen';
import { SafetyNoticeScreen } from './SafetyNoticeScreen';
import { ScreenBoundary } from './ScreenBoundary';
import { SettingsScreen } from './settings/SettingsScreen';
import { TOOLS } from './tool-registry';

const Stack = createNativeStackNavigator();
const APP_SCREENS = {
  Home: HomeScreen,
  OpenFile: OpenFileScreen,
  SafetyNotice: SafetyNoticeScreen,
  Settings: SettingsScreen,
};
const SCREENS = [APP_SCREENS, ...TOOLS.map((tool) => tool.screens)].flatMap(Object.entries<ComponentType>);

// Android can destroy the activity, and React with it, while the services keep running.
const navigationStates = new WeakMap<Services, InitialState>();

function createInitialState({ mob, preferences }: Services): InitialState {
  const names: RouteName[] = [preferences.hasAcceptedSafetyNotice.getState() ? 'Home' : 'SafetyNotice'];
  if (mob.store.getState()) names.push('Mob');
  return { index: names.length - 1, routes: names.map((name) => ({ name })) };
}

const renderScreenLayout = ({ children }: { children: ReactNode }): ReactElement => (
  <ScreenBoundary>{children}</ScreenBoundary>
);

interface NavigatorProps {
  readonly navigationRef: NavigationContainerRefWithCurrent<RouteParams>;
  readonly onRouteChange: (routeName: string | undefined) => void;
}

export const Navigator = memo(function Navigator({ navigationRef, onRouteChange }: NavigatorProps): ReactNode {
  const services = useServices();
  const { name: themeName, colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: themeName !== 'day',
      colors: { ...DefaultTheme.colors, background: colors.background, card: colors.background },
    }),
    [themeName, colors],
  );

  function handleStateChange(): void {
    const state = navigationRef.getRootState();
    if (state) navigationStates.set(services, state);
    onRouteChange(navigationRef.getCurrentRoute()?.name);
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
      initialState={navigationStates.get(services) ?? createInitialState(services)}
      onReady={handleStateChange}
      onStateChange={handleStateChange}
    >
      <Stack.Navigator
        screenLayout={renderScreenLayout}
        screenOptions={{
          headerShown: false,
          fullScreenGestureEnabled: false,
          animation: isMotionReduced || themeName === 'night' ? 'none' : 'default',
        }}
      >
        {SCREENS.map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
});
