import { MINUTE_MS, type TimeRange } from '@skipper/geo';
import { useMemo } from 'react';
import { useServices } from '../../hooks/use-services';
import { useStore } from '../../hooks/use-store';
import { useRoundedTimeMs, useTimeZone } from '../../hooks/use-time';
import { resolveDepartureMs } from '../../services/planning/stay-service';

/** From the present minute until the planned departure from the anchorage. */
export function useStayRange(): TimeRange {
  const departAtMs = useStore(useServices().stay.departAtMs);
  const startMs = useRoundedTimeMs(MINUTE_MS);
  const timeZone = useTimeZone();
  return useMemo(
    () => ({ startMs, endMs: resolveDepartureMs(departAtMs, startMs, timeZone) }),
    [departAtMs, startMs, timeZone],
  );
}
