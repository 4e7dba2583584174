import type { ReactNode } from 'react';
import { useServices } from '../../hooks/use-services';
import { useSettingsAction } from '../../hooks/use-settings-action';
import { useStore } from '../../hooks/use-store';
import { Banner } from '../../ui/feedback/Banner';
import { Caption } from '../../ui/text/Text';

/** Says what this phone cannot do with its present permissions. */
export function ReceiverLimits({ canReceivePush }: { canReceivePush: boolean }): ReactNode {
  const { permissions, platform } = useServices();
  const statuses = useStore(permissions.store);
  const action = useSettingsAction('app');
  return (
    <>
      {statuses.notifications !== 'granted' && (
        <Banner
          tone="alarm"
          title="Notifications are blocked"
          message="No alert can ring while this app is closed."
          action={action}
        />
      )}
      {statuses.backgroundLocation !== 'granted' && (
        <Banner
          tone="warning"
          title="Cannot warn you of a lost signal"
          message="Alerts still arrive by push. To notice with the screen off that this phone has no signal, allow location “Always”."
          action={action}
        />
      )}
      {!canReceivePush && (
        <Banner
          tone="warning"
          title="Push is not set up"
          message="Keep this app running. It asks for alerts every minute."
        />
      )}
      {platform.device.os === 'ios' && <Caption>Leave the ringer on: the silent switch mutes a push.</Caption>}
    </>
  );
}
