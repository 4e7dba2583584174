import { formatDuration, HOUR_MS, MINUTE_MS } from '@skipper/geo';
import { max } from 'd3-array';
import type { ReactNode } from 'react';
import type { TileProps } from '../../components/tools/tool-descriptor';
import { ToolTile } from '../../components/tools/ToolTile';
import { useLiveQuery } from '../../hooks/use-async-value';
import { useServices } from '../../hooks/use-services';
import { useRoundedTimeMs } from '../../hooks/use-time';

export function GribTile({ tool }: TileProps): ReactNode {
  const { value: files = [] } = useLiveQuery(useServices().grib.files);
  const nowMs = useRoundedTimeMs(MINUTE_MS);
  const remainingMs = max(files, ({ summary }) => summary.endTimeMs - nowMs);
  if (remainingMs === undefined) return <ToolTile tool={tool} />;
  if (remainingMs < 0) return <ToolTile tool={tool} badge="Expired" badgeColor="warning" />;
  return (
    <ToolTile
      tool={tool}
      badge={`${formatDuration(Math.floor(remainingMs / HOUR_MS) * HOUR_MS || remainingMs)} left`}
    />
  );
}
