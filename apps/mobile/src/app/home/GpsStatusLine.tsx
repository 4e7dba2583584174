import { isFixAccurate } from '@skipper/anchor';
import { formatAge, formatClockTimeWithSeconds, SECOND_MS } from '@skipper/geo';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactNode } from 'react';
import { useLocationRequest } from '../../components/LocationPrompt';
import { useServices } from '../../hooks/use-services';
import { useStore } from '../../hooks/use-store';
import { useNow, useTimeZone } from '../../hooks/use-time';
import { isFixCurrent } from '../../services/location/location-service';
import { computeAgeMs } from '../../services/runtime/time';
import { ListRow } from '../../ui/controls/ListRow';
import { Row } from '../../ui/layout/Stack';
import { Icon } from '../../ui/text/Icon';
import { Caption } from '../../ui/text/Text';
import { useUnits } from '../../ui/units';

export function GpsStatusLine(): ReactNode {
  const { location, permissions } = useServices();
  const isPermitted = useStore(permissions.store, (statuses) => statuses.location === 'granted');
  const fix = useStore(location.store);
  const now = useNow(5 * SECOND_MS);
  const timeZone = useTimeZone();
  const units = useUnits();
  const requestLocation = useLocationRequest();
  if (!isPermitted) {
    const detail = 'So that a position is ready if someone falls overboard';
    return <ListRow icon={LocateOff} title="Allow location" detail={detail} onPress={requestLocation} />;
  }
  const currentFix = fix && isFixCurrent(fix, now) ? fix : null;
  const color = currentFix && isFixAccurate(currentFix) ? 'ok' : 'warning';
  const missingFixText = fix ? `No GPS fix · last ${formatAge(computeAgeMs(fix.measuredAt, now))}` : 'Waiting for GPS';
  return (
    <Row accessible canWrap justify="space-between">
      <Row gap="xs">
        <Icon icon={color === 'ok' ? LocateFixed : LocateOff} size="inline" color={color} />
        <Caption weight="strong" color={color} style={{ fontVariant: ['tabular-nums'] }}>
          {currentFix
            ? `${color === 'ok' ? 'GPS' : 'Poor'} fix ${formatClockTimeWithSeconds(currentFix.timestampMs, timeZone)}`
            : missingFixText}
        </Caption>
      </Row>
      {currentFix && (
        <>
          <Caption weight="strong" color="text">{`±${units.formatRange(currentFix.accuracyM).text}`}</Caption>
          <Caption weight="strong" color="text">{`SOG ${units.formatSpeed(currentFix.sogKn).text}`}</Caption>
        </>
      )}
    </Row>
  );
}
