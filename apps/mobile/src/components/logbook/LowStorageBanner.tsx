import type { ReactNode } from 'react';
import { useAsyncValue } from '../../hooks/use-async-value';
import { useServices } from '../../hooks/use-services';
import { formatStorageSize } from '../../services/media/media-store';
import { Banner } from '../../ui/feedback/Banner';

export function LowStorageBanner(): ReactNode {
  const freeBytes = useAsyncValue(useServices().media.getLowFreeBytes).value;
  if (typeof freeBytes !== 'number') return null;
  const message = `${formatStorageSize(freeBytes)} left. Free some space for photos, videos and recordings.`;
  return <Banner tone="warning" title="Storage is running low" message={message} />;
}
