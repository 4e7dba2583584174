import { formatAge } from '@skipper/geo';
import type { ReactNode } from 'react';
import { formatRode } from '../../components/planning/planning-text';
import { formatClearance } from '../../components/tides/tide-text';
import type { AnchorOutlook } from '../../services/planning/anchor-outlook';
import { Card } from '../../ui/layout/Card';
import { ReadoutRow } from '../../ui/text/Readout';
import { Caption } from '../../ui/text/Text';
import { useUnits } from '../../ui/units';
import { formatScope } from './outlook-advice';

export function OutlookFigures({ outlook }: { outlook: AnchorOutlook }): ReactNode {
  const units = useUnits();
  const { formatLength } = units;
  const { highWater, lowWater, range, source, wind } = outlook;
  return (
    <>
      {wind && (
        <Caption>{`Wind: ${wind.oldestSource.name}, issued ${formatAge(range.startMs - wind.oldestSource.runTimeMs)}.`}</Caption>
      )}
      {highWater && lowWater && (
        <Card>
          <ReadoutRow
            readouts={[
              { label: 'Rode needed', quantity: formatRode(units, highWater.requiredRodeM) },
              { label: 'Widest swing', quantity: formatLength(lowWater.swingRadiusM) },
              { label: 'Under keel', quantity: formatClearance(units, lowWater.clearanceM ?? undefined) },
            ]}
          />
          <ReadoutRow
            readouts={[
              { label: 'Most depth', quantity: formatLength(Math.max(0, highWater.depthM)) },
              { label: 'Least depth', quantity: formatClearance(units, Math.max(0, lowWater.depthM)) },
              { label: 'Top gust', quantity: units.formatSpeed(wind?.strongest.gustKn, { fractionDigits: 0 }) },
            ]}
          />
          <Caption>
            {`For ${formatScope(outlook.targetScopeRatio)} scope, a bow ${formatLength(outlook.bowHeightM).text} high and a level seabed.`}
            {source?.allowanceM
              ? ` Allows ${formatLength(source.allowanceM).text} each way for the estimated station.`
              : ''}
          </Caption>
        </Card>
      )}
    </>
  );
}
