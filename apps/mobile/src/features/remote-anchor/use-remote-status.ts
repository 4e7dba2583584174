import { SECOND_MS } from '@skipper/geo';
import { useServices } from '../../hooks/use-services';
import { useStore } from '../../hooks/use-store';
import { useNow } from '../../hooks/use-time';
import type { ReceiverState } from '../../services/remote/remote-receiver';
import { computeRemoteStatus, type RemoteStatus } from '../../services/remote/remote-status';
import type { AnchorPlotData } from '../../ui/map/AnchorPlot';

export function useRemoteStatus(): ReceiverState & RemoteStatus & { readonly plotData: AnchorPlotData | null } {
  const state = useStore(useServices().remoteReceiver.store);
  const status = computeRemoteStatus(state, useNow(SECOND_MS));
  const { anchor, radiusM, lastFix: boat } = state.session ?? {};
  const restingState = status.isLive ? 'holding' : 'inactive';
  return {
    ...state,
    ...status,
    plotData:
      anchor && radiusM ? { anchor, radiusM, boat, state: status.tone === 'alarm' ? 'dragging' : restingState } : null,
  };
}
