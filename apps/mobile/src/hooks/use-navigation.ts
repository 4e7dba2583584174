import { StackActions, useNavigation, useRoute, type NavigationAction, type RouteProp } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import type { RouteName, RouteParams } from './routes/route-params';

type AppNavigation = NativeStackNavigationProp<RouteParams>;

/**
 * A screen's slow task can end after MOB has opened over it. So goBack and replace act on the calling screen, not on
 * the top one, and navigate does nothing from a covered screen.
 */
export function useAppNavigation(): AppNavigation {
  const navigation = useNavigation<AppNavigation>();
  const source = useRoute().key;
  return useMemo(() => {
    const dispatchToScreen = (action: NavigationAction): void =>
      navigation.dispatch({ ...action, source, target: navigation.getState().key });
    return {
      ...navigation,
      goBack: () => dispatchToScreen(StackActions.pop()),
      replace: (name: string, params?: object) => dispatchToScreen(StackActions.replace(name, params)),
      navigate(...args: unknown[]) {
        if (navigation.isFocused()) Reflect.apply(navigation.navigate, navigation, args);
      },
    };
  }, [navigation, source]);
}

export function useRouteParams<Name extends RouteName>(): RouteParams[Name] {
  return useRoute<RouteProp<RouteParams, Name>>().params as RouteParams[Name];
}
