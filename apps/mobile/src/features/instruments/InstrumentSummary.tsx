import { SECOND_MS } from '@skipper/geo';
import type { ReactNode } from 'react';
import { formatBearing } from '../../format/unit-formatter';
import { useServices } from '../../hooks/use-services';
import { useStore } from '../../hooks/use-store';
import { useNow } from '../../hooks/use-time';
import { Card } from '../../ui/layout/Card';
import { ReadoutRow } from '../../ui/text/Readout';
import { Caption } from '../../ui/text/Text';
import { useUnits } from '../../ui/units';

const OFFSET_SOURCES = {
  setting: 'your offset',
  sounder: 'the sounder’s offset',
  draft: 'your draft less the keel offset',
};

export function InstrumentSummary(): ReactNode {
  const { instruments } = useServices();
  const { isEnabled } = useStore(instruments.gateway);
  const isConnected = useStore(instruments.isConnected);
  const units = useUnits();
  useNow(SECOND_MS);
  const { depthM, windSpeedKn, windDirectionDeg } = instruments.getCurrentReadings();
  const { offsetM, source } = instruments.getDepthOffset();
  const hasData = (depthM ?? windSpeedKn) !== null;

  function describeConnection(): string {
    if (!isEnabled) return 'Not connected';
    if (!isConnected) return 'No answer. Is this phone on the boat’s Wi-Fi? Retrying…';
    return hasData ? 'Connected' : 'Connected, but no depth or wind is arriving';
  }

  return (
    <Card isInstrument>
      <Caption weight="strong" color={isConnected && hasData ? 'ok' : 'warning'}>
        {describeConnection()}
      </Caption>
      <ReadoutRow
        readouts={[
          { label: 'Depth', size: 'small', quantity: units.formatLength(depthM) },
          { label: 'True wind', size: 'small', quantity: units.formatSpeed(windSpeedKn, { fractionDigits: 0 }) },
          { label: 'From', size: 'small', quantity: formatBearing(windDirectionDeg) },
        ]}
      />
      {depthM !== null && (
        <Caption>
          {source === 'none'
            ? 'Depth is below the transducer: no offset is known.'
            : `Depth is from the waterline: it includes ${units.formatLength(offsetM).text}, ${OFFSET_SOURCES[source]}.`}
        </Caption>
      )}
    </Card>
  );
}
