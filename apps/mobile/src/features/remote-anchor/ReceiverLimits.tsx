import { MINUTE_MS } from '@skipper/geo';
import type { ReactNode } from 'react';
import { ReadinessIssues } from '../../components/ReadinessIssues';
import { usePolling } from '../../hooks/use-polling';
import { useServices } from '../../hooks/use-services';
import { useSettingsAction } from '../../hooks/use-settings-action';
import { useStore } from '../../hooks/use-store';
import { Banner } from '../../ui/feedback/Banner';
import { Caption } from '../../ui/text/Text';

/** Says what this phone cannot do with its present permissions and settings. */
export function ReceiverLimits({ canReceivePush }: { canReceivePush: boolean }): ReactNode {
  const { anchorReadiness, permissions, platform } = useServices();
  const statuses = useStore(permissions.store);
  const issues = useStore(anchorReadiness.store).filter((issue) => issue.affectsReceiver);
  usePolling(anchorReadiness.checkReadiness, MINUTE_MS);
  const action = useSettingsAction('app');
  return (
    <>
      <ReadinessIssues issues={issues} />
      {statuses.notifications === 'undetermined' && (
        <Banner
          tone="warning"
          title="Notifications are not allowed yet"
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
