import { useIsFocused, useRoute } from '@react-navigation/native';
import { useContext, type ReactNode } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { FaultBoundary } from '../components/FaultBoundary';
import { Header } from '../components/screen/Header';
import { ScreenBody } from '../components/screen/ScreenBody';
import { ScreenFrame } from '../components/screen/ScreenFrame';
import { VisibilityContext } from '../hooks/use-store';
import { Banner } from '../ui/feedback/Banner';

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
  const isForeground = useContext(VisibilityContext);
  const isFocused = useIsFocused();
  return (
    <VisibilityContext value={isForeground && isFocused}>
      <FaultBoundary fallback={<ScreenFailure />}>{children}</FaultBoundary>
    </VisibilityContext>
  );
}
