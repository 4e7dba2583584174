import type { ReactNode } from 'react';
import { useCachedTideSource } from '../../components/tides/use-tide-source';
import type { TileProps } from '../../components/tools/tool-descriptor';
import { ToolTile } from '../../components/tools/ToolTile';
import { useLiveQuery } from '../../hooks/use-async-value';
import { useServices } from '../../hooks/use-services';
import { useStore } from '../../hooks/use-store';
import { useTimeZone } from '../../hooks/use-time';
import { useUnits } from '../../ui/units';
import { createOutlookFormatter, listAdvice } from './outlook-advice';
import { useOutlook } from './use-outlook';

/** Evaluates neither the station asset nor a GRIB codec. A count that omits the wind for that reason ends in "+". */
function AdviceCountTile({ tool }: TileProps): ReactNode {
  const { grib } = useServices();
  const source = useCachedTideSource();
  const includesWind = useLiveQuery(grib.files).value?.length === 0;
  const { outlook } = useOutlook(source, { includesWind });
  const advice = listAdvice(outlook, createOutlookFormatter(useUnits(), outlook.range.startMs, useTimeZone()));
  const [firstAdvice] = advice;
  const countText = `${advice.length}${includesWind ? '' : '+'}`;
  return (
    <ToolTile
      tool={tool}
      summary={firstAdvice && `Warnings tonight: ${countText}, ${firstAdvice.title}`}
      badge={firstAdvice && countText}
      badgeColor={firstAdvice?.kind === 'aground' ? 'alarm' : 'warning'}
    />
  );
}

export function OutlookTile({ tool }: TileProps): ReactNode {
  const isAnchored = useStore(useServices().anchor.store, ({ watch }) => watch !== null);
  return isAnchored ? <AdviceCountTile tool={tool} /> : <ToolTile tool={tool} />;
}
