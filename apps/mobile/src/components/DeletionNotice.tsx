import type { ReactNode } from 'react';
import { useServices } from '../hooks/use-services';
import { useStore } from '../hooks/use-store';
import { Banner } from '../ui/feedback/Banner';

export function DeletionNotice(): ReactNode {
  const { hasFailed, isServerPending } = useStore(useServices().deletion.store);
  if (hasFailed) {
    return (
      <Banner
        tone="alarm"
        title="Some data could not be deleted"
        message="Try again in Settings, or uninstall the app."
      />
    );
  }
  const message = 'It is offline. Your account on the server is deleted as soon as this app has a connection.';
  return isServerPending && <Banner tone="warning" title="Your data is deleted from this phone" message={message} />;
}
