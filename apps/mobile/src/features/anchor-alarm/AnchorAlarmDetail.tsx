import type { ReactNode } from 'react';
import { AlarmBodyText } from '../../components/AlarmBodyText';
import type { Alarm } from '../../services/alarms/alarm-state';
import { ANCHOR_ALARM_IDS } from '../../services/anchor/anchor-alarms';
import { AnchorPlot } from '../../ui/map/AnchorPlot';
import { Readout } from '../../ui/text/Readout';
import { useUnits } from '../../ui/units';
import { useAnchorStatus } from './use-anchor-status';

export function AnchorAlarmDetail({ alarm }: { alarm: Alarm }): ReactNode {
  const { watch, distanceM, hasCurrentFix, plotData } = useAnchorStatus();
  const { formatRange } = useUnits();
  const limitText = `${alarm.isCauseActive ? 'limit' : 'now back inside'} ${formatRange(watch?.radiusM).text}`;
  return (
    <>
      {alarm.id === ANCHOR_ALARM_IDS.dragging && hasCurrentFix ? (
        <>
          <Readout
            label="Distance to anchor"
            isLabelHidden
            size="large"
            align="center"
            quantity={formatRange(distanceM)}
          />
          <AlarmBodyText alarm={{ body: `from anchor · ${limitText}` }} />
        </>
      ) : (
        <AlarmBodyText alarm={alarm} />
      )}
      {plotData && <AnchorPlot data={plotData} label={null} style={{ flexGrow: 1, minHeight: 100, maxHeight: 320 }} />}
    </>
  );
}
