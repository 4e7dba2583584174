import { useIsFocused, useRoute } from '@react-navigation/native';
import { type ReactNode } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { FaultBoundary } from '../components/FaultBoundary';
import { Header } from '../components/screen/Header';
import { ScreenBody } from '../components/screen/ScreenBody';
import { BodyMountContext, ScreenFrame } from '../components/screen/ScreenFrame';
import type { RouteName } from '../hooks/routes/route-params';
import { useDeferredMount } from '../hooks/use-deferred-mount';
import { useIsVisible, VisibilityProvider } from '../hooks/use-visibility';
import { Banner } from '../ui/feedback/Banner';

/** These render whole in their first frame. Home's large MOB button is in its body. */
const IMMEDIATE_ROUTE_NAMES: readonly string[] = ['Home', 'Mob', 'AnchorAlarm', 'RemoteAnchor'] satisfies RouteName[];

function BodyMountProvider({ children }: { children: ReactNode }): ReactNode {
  const isMounted = useDeferredMount(!IMMEDIATE_ROUTE_NAMES.includes(useRoute().name));
  return <BodyMountContext value={isMounted}>{children}</BodyMountContext>;
}

function ScreenFailure(): ReactNode {
  const { resetBoundary } = useErrorBoundary();
  return (
    <ScreenFrame header={<Header title="Something went wrong" />} showsRingingAlarms={useRoute().name === 'Mob'}>
      <ScreenBody>
        <Banner
          tone="alarm"
          title="This screen could not be shown"
          message="Your alarms are still running, and MOB still works."
          action={{ label: 'Try again', onPress: resetBoundary }}
        />
      </ScreenBody>
    </ScreenFrame>
  );
}

/** Keeps a screen's exceptions to itself, and stops its rendering while another screen covers it. */
export function ScreenBoundary({ children }: { children: ReactNode }): ReactNode {
  const isForeground = useIsVisible();
  const isFocused = useIsFocused();
  return (
    <VisibilityProvider isVisible={isForeground && isFocused}>
      <FaultBoundary fallback={<ScreenFailure />}>
        <BodyMountProvider>{children}</BodyMountProvider>
      </FaultBoundary>
    </VisibilityProvider>
  );
}
