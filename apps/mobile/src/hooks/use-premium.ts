import { useServices } from './use-services';
import { useStore } from './use-store';

export function useIsPremium(): boolean {
  return useStore(useServices().account.store, (state) => state.isPremium);
}
