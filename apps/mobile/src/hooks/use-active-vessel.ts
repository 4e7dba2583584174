import type { Vessel } from '../services/vessels/vessel-service';
import { useServices } from './use-services';
import { useStore } from './use-store';

export function useActiveVessel(): Vessel | null {
  return useStore(useServices().vessels.store, (state) => state.activeVessel);
}
