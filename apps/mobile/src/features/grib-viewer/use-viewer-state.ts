import { MINUTE_MS, normalizeLongitudeDeg, type Position } from '@skipper/geo';
import type { GribConditions, GribLayer } from '@skipper/grib';
import { least, sort, union } from 'd3-array';
import { useCallback, useMemo, useState } from 'react';
import { useApproximatePosition } from '../../hooks/use-approximate-position';
import { useServices } from '../../hooks/use-services';
import { useStore } from '../../hooks/use-store';
import { useRoundedTimeMs } from '../../hooks/use-time';
import { isWithinArea } from '../../services/grib/grib-area';
import type { OpenGribFile } from '../../services/grib/grib-service';
import type { Viewport } from '../../ui/map/viewport';
import type { MapFrame } from './frame/map-frame';
import { useGribTask, type GribTask } from './use-grib-task';

interface ViewerState {
  readonly layer: GribLayer;
  /** The layer's steps and, when they span it, the time at which the viewer opened. */
  readonly timesMs: readonly number[];
  readonly timeMs: number;
  /** The tapped position; before a tap, the boat's, or the area's centre when the boat is outside it. */
  readonly position: Position;
  readonly isAtBoat: boolean;
  readonly canReturnToBoat: boolean;
  readonly isExpired: boolean;
  readonly task: GribTask<{ frame: MapFrame; conditions: GribConditions; problems: string[] } | null>;
  setLayer(layer: GribLayer): void;
  setTimeMs(timeMs: number): void;
  setPosition(position: Position | null): void;
  setViewport(viewport: Viewport): void;
}

export function useViewerState({ record: { summary }, forecast, describeProblems }: OpenGribFile): ViewerState {
  const { gribSettings, location } = useServices();
  const display = useStore(gribSettings.display);
  const hasCurrentFix = useStore(location.store, () => location.getCurrentFix() !== null);
  const boatPosition = useApproximatePosition();
  const nowMs = useRoundedTimeMs(MINUTE_MS);
  const [openedAtMs] = useState(nowMs);
  const isExpired = summary.endTimeMs < nowMs;
  const [selectedMs, setTimeMs] = useState(isExpired ? summary.startTimeMs : nowMs);
  const [layer, setLayer] = useState(summary.layers[0] ?? 'wind');
  const [tappedPosition, setPosition] = useState<Position | null>(null);
  const [viewport, setViewport] = useState<Viewport>();
  const { area } = summary;

  const timesMs = useMemo(() => {
    const stepsMs = forecast.getLayerTimesMs(layer);
    const isSpanned = stepsMs.some((stepMs) => stepMs < openedAtMs) && stepsMs.some((stepMs) => stepMs > openedAtMs);
    return isSpanned ? sort(union(stepsMs, [openedAtMs])) : stepsMs;
  }, [forecast, layer, openedAtMs]);
  const timeMs = least(timesMs, (stepMs) => Math.abs(stepMs - selectedMs)) ?? selectedMs;
  const center = useMemo(
    () => ({ lat: (area.south + area.north) / 2, lon: normalizeLongitudeDeg((area.west + area.east) / 2) }),
    [area],
  );
  const isBoatInArea = boatPosition !== null && isWithinArea(area, boatPosition);
  const position = tappedPosition ?? (isBoatInArea ? boatPosition : center);

  const task = useGribTask(
    useCallback(
      async (options) => {
        if (!viewport) return null;
        const { computeViewerContent } = await import('./frame/map-frame');
        const content = await computeViewerContent(
          forecast,
          { ...display, area, layer, timeMs, viewport },
          position,
          options,
        );
        return { ...content, problems: describeProblems() };
      },
      [area, describeProblems, display, forecast, layer, position, timeMs, viewport],
    ),
  );
  const isAtBoat = hasCurrentFix && position === boatPosition;
  return {
    layer,
    timesMs,
    timeMs,
    position,
    isAtBoat,
    canReturnToBoat: hasCurrentFix && isBoatInArea && !isAtBoat,
    isExpired,
    task,
    setLayer,
    setTimeMs,
    setPosition,
    setViewport,
  };
}
