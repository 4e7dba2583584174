export function LowStorageBanner(): ReactNode {
  const freeBytes = useAsyncValue(useServices().media.getLowFreeBytes).value;
  if (typeof freeBytes !== 'number') return null;
  const message = `${formatStorageSize(freeBytes)} left. Free some space for photos, videos and recordings.`;
  return <Banner tone="warning" title="Storage is running low" message={message} />;
}
