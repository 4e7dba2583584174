import { MINUTE_MS } from '@skipper/geo';
import { useMemo, type ReactNode } from 'react';
import type { TileProps } from '../../components/tools/tool-descriptor';
import { ToolTile } from '../../components/tools/ToolTile';
import { useLiveQuery } from '../../hooks/use-async-value';
import { useServices } from '../../hooks/use-services';
import { useRoundedTimeMs } from '../../hooks/use-time';
import { summarizeGates } from './gate-status';

export function TideGateTile({ tool }: TileProps): ReactNode {
  const { value: gates } = useLiveQuery(useServices().tideGates.cachedGatesQuery);
  const nowMs = useRoundedTimeMs(MINUTE_MS);
  const content = useMemo(() => gates && summarizeGates(gates, nowMs), [gates, nowMs]);
  return (
    <ToolTile
      tool={tool}
      badge={content?.badge}
      summary={content ? `${content.badge}, ${content.summary}` : undefined}
    />
  );
}
