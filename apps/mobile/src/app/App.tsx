import { useEffect, useState, useSyncExternalStore, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ServicesContext } from '../hooks/use-services';
import { VisibilityProvider } from '../hooks/use-visibility';
import type { Services } from '../services/create-services';
import type { ServiceHost } from '../services/service-host';
import { createTheme } from '../ui/theme/theme';
import { AppShell } from './AppShell';
import { DisplayProvider } from './DisplayProvider';

// Until the theme is known the screen stays black, which cannot spoil night vision.
const ROOT_STYLE = { flex: 1, backgroundColor: createTheme('night', 1).colors.background };

export function App({ serviceHost }: { serviceHost: ServiceHost }): ReactNode {
  const services = useSyncExternalStore(serviceHost.subscribe, serviceHost.getState);
  const { device } = services.platform;
  const isForeground = useSyncExternalStore(device.subscribeToForeground, device.isForeground);
  const [readyServices, setReadyServices] = useState<Services | null>(null);
  useEffect(() => void services.ready.then(() => setReadyServices(services)), [services]);
  return (
    <GestureHandlerRootView style={ROOT_STYLE}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        {readyServices === services && (
          <ServicesContext value={services}>
            <VisibilityProvider isVisible={isForeground}>
              <DisplayProvider>
                <AppShell />
              </DisplayProvider>
            </VisibilityProvider>
          </ServicesContext>
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
