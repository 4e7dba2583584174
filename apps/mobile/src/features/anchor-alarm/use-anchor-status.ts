import { computeSwingRadiusM } from '@skipper/anchor';
import { SECOND_MS } from '@skipper/geo';
import LocateOff from 'lucide-react-native/icons/locate-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useServices } from '../../hooks/use-services';
import { useStore } from '../../hooks/use-store';
import { useNow } from '../../hooks/use-time';
import type { AnchorWatch } from '../../services/anchor/anchor-repository';
import { getAnchorDistanceM, getArmedWatch, isDragging, type AnchorState } from '../../services/anchor/anchor-state';
import type { ReadinessIssue } from '../../services/anchor/readiness-issues';
import { isFixCurrent } from '../../services/location/location-service';
import type { Instant } from '../../services/runtime/time';
import type { ChipProps } from '../../ui/controls/Chip';
import type { AnchorPlotData } from '../../ui/map/AnchorPlot';

export interface AnchorStatus extends Pick<AnchorState, 'watch' | 'fix'> {
  readonly now: Instant;
  readonly isArmed: boolean;
  readonly hasCurrentFix: boolean;
  readonly distanceM: number | null;
  readonly issues: readonly ReadinessIssue[];
  readonly chip: Required<Omit<ChipProps, 'isLarge'>>;
  readonly plotData: AnchorPlotData | null;
}

function describeState(state: AnchorState, hasCurrentFix: boolean, isBlocked: boolean): AnchorStatus['chip'] {
  const watch = getArmedWatch(state);
  if (!watch) return { text: 'Not armed', tone: 'warning', icon: ShieldOff };
  if (isDragging(state)) return { text: 'Dragging', tone: 'alarm', icon: TriangleAlert };
  if (state.isGpsLost) return { text: 'No GPS', tone: 'alarm', icon: LocateOff };
  if (isBlocked) return { text: 'Not watching', tone: 'alarm', icon: ShieldOff };
  if (!hasCurrentFix) return { text: 'No fix', tone: 'warning', icon: LocateOff };
  if ((getAnchorDistanceM(state) ?? 0) > watch.radiusM)
    return { text: 'Outside', tone: 'warning', icon: TriangleAlert };
  return { text: 'Holding', tone: 'ok', icon: ShieldCheck };
}

export function findSwingRadiusM(
  watch: Pick<AnchorWatch, 'rodeM' | 'depthM' | 'bowHeightM' | 'boatLengthM'>,
): number | null {
  const { rodeM, depthM, bowHeightM, boatLengthM } = watch;
  if (rodeM === null || depthM === null) return null;
  return computeSwingRadiusM({ rodeM, depthM, bowHeightM: bowHeightM ?? 0, boatLengthM: boatLengthM ?? 0 });
}

/** The watch as every view of it presents it, so that no two disagree about "Holding". */
export function useAnchorStatus(): AnchorStatus {
  const { anchor, anchorReadiness, anchorTrack } = useServices();
  const state = useStore(anchor.store);
  const issues = useStore(anchorReadiness.store);
  const track = useStore(anchorTrack);
  const now = useNow(5 * SECOND_MS);
  const { watch, fix } = state;
  const hasCurrentFix = fix !== null && isFixCurrent(fix, now);
  const isArmed = getArmedWatch(state) !== null;
  const restingState = isArmed && hasCurrentFix ? 'holding' : 'inactive';
  return {
    watch,
    fix,
    now,
    isArmed,
    hasCurrentFix,
    issues,
    distanceM: getAnchorDistanceM(state),
    chip: describeState(state, hasCurrentFix, issues[0]?.isBlocking === true),
    plotData: watch && {
      anchor: watch,
      radiusM: watch.radiusM,
      state: isDragging(state) ? 'dragging' : restingState,
      boat: fix,
      boatLengthM: watch.boatLengthM,
      swingRadiusM: findSwingRadiusM(watch),
      track,
    },
  };
}
