import { roundNumber, SECOND_MS } from '@skipper/geo';
import { useUnits } from '../ui/units';
import { useServices } from './use-services';
import { useNow } from './use-time';

/** The depth from the boat's instruments, and a field hint that states its offset. null without a current reading. */
export function useSounderDepth(): { readonly depthM: number; readonly hint: string } | null {
  const { instruments } = useServices();
  const units = useUnits();
  useNow(5 * SECOND_MS);
  const { depthM } = instruments.getCurrentReadings();
  const { offsetM, source } = instruments.getDepthOffset();
  const hint = source === 'none' ? 'Sounder, no offset' : `Sounder + ${units.formatLength(offsetM).text}`;
  return depthM === null ? null : { depthM: roundNumber(depthM, 1), hint };
}
