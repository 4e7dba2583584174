import { useState } from 'react';
import { useServices } from '../../hooks/use-services';
import type { Sounding } from '../../services/planning/stay-service';

/** Pairs the value of a depth field with the time at which it last changed. */
export function useSounding(depthM: number | null): Sounding | null {
  const { clock } = useServices().platform;
  const [sounding, setSounding] = useState<Sounding | null>(null);
  if (depthM !== (sounding?.depthM ?? null))
    setSounding(depthM === null ? null : { depthM, measuredAtMs: clock.getTimeMs() });
  return sounding;
}
