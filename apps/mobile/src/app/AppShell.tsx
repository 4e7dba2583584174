import { useNavigationContainerRef } from '@react-navigation/native';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { ToolsContext } from '../components/tools/use-tools';
import type { RouteParams } from '../hooks/routes/route-params';
import { useServices } from '../hooks/use-services';
import { useStore } from '../hooks/use-store';
import { ConfirmationContext, type Confirmation } from '../ui/feedback/confirmation';
import { Layer } from '../ui/layout/Layer';
import { createTools } from './create-tools';
import { Navigator } from './Navigator';
import { AlarmOverlay } from './overlays/AlarmOverlay';
import { ConfirmationDialog } from './overlays/ConfirmationDialog';

/** Stacks the navigator, the dialog and the ringing alarm, and opens incoming links. */
export function AppShell(): ReactNode {
  const { account, alarms, links, preferences } = useServices();
  const navigationRef = useNavigationContainerRef<RouteParams>();
  const [routeName, setRouteName] = useState<string>();
  const [confirmation, setConfirmation] = useState<Confirmation | null>(null);
  const ringingAlarm = useStore(alarms.store, (state) => state.find((alarm) => alarm.isRinging));
  const coveringAlarm = routeName === 'Mob' ? undefined : ringingAlarm;

  const tools = useMemo(
    () => createTools({ account, navigationRef, closeDialog: () => setConfirmation(null) }),
    [account, navigationRef],
  );

  const hasAcceptedSafetyNotice = useStore(preferences.hasAcceptedSafetyNotice);
  const canOpenLink = useStore(links.store) !== null && hasAcceptedSafetyNotice && routeName !== undefined;
  useEffect(() => {
    const link = canOpenLink ? links.takeLink() : null;
    if (link && 'toolId' in link) tools.openTool(link.toolId);
    else if (link) navigationRef.navigate('OpenFile', link);
  });

  return (
    <ToolsContext value={tools}>
      <ConfirmationContext value={setConfirmation}>
        <Layer isCovered={coveringAlarm !== undefined || confirmation !== null}>
          <Navigator navigationRef={navigationRef} onRouteChange={setRouteName} />
        </Layer>
      </ConfirmationContext>
      {confirmation && !coveringAlarm && <ConfirmationDialog {...confirmation} onClose={() => setConfirmation(null)} />}
      {coveringAlarm && <AlarmOverlay key={coveringAlarm.id} alarm={coveringAlarm} />}
    </ToolsContext>
  );
}
