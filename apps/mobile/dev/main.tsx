import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import { useStore } from 'zustand';
import { App } from '../src/app/App';
import { createBrowserPhone } from './browser/browser-phone';
import { startPushDelivery } from './fakes/push-delivery';
import { createSimulator } from './fakes/simulator';
import { SimulatorPanel } from './panel/SimulatorPanel';

const phone = await createBrowserPhone(new URLSearchParams(location.search).get('device') ?? 'boat');
const simulator = createSimulator(phone);

function PhoneDisplay(): ReactNode {
  const appState = useStore(phone.state, (state) => state.appState);
  const serviceHost = useStore(phone.serviceHostStore);
  if (serviceHost && (appState === 'foreground' || phone.state.getState().staysMountedInBackground))
    return <App serviceHost={serviceHost} />;
  return (
    <button className="lock-screen" onClick={() => phone.changeAppState('foreground')}>
      {appState === 'background' ? 'Screen off' : 'App terminated'}. Click to open.
    </button>
  );
}

phone.changeAppState('foreground');
startPushDelivery(phone);
Object.assign(window, { simulator });
createRoot(document.querySelector('#phone')!).render(<PhoneDisplay />);
createRoot(document.querySelector('#panel')!).render(<SimulatorPanel phone={phone} simulator={simulator} />);
