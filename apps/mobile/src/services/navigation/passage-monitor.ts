import { isFixAccurate } from '@skipper/anchor';
import { computeDistanceNm, HOUR_MS, MINUTE_MS } from '@skipper/geo';
import { mean } from 'd3-array';
import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';
import { passages } from '../../db/schema/passages';
import type { CoreServices } from '../create-core-services';
import type { LiveFix } from '../location/fix-filter';
import type { ReadonlyStore } from '../runtime/store';
import { computeAgeMs } from '../runtime/time';
import { advanceProgress, progressSchema, skipUnobservedLegs, type PassageProgress } from './passage-progress';
import { loadPassage, type Passage } from './passage-repository';

/** Long enough to average out waves. */
const SPEED_WINDOW_MS = MINUTE_MS;
/** A fix that the boat could not have reached from the previous one changes no leg until the next fix confirms it. */
const MAXIMUM_SPEED_KN = 40;
const POSITION_NOISE_NM = 0.1;
/** Bounds the speed between two fixes, as a multiple of the larger of the planned speed and the SOG. */
const UNOBSERVED_SPEED_FACTOR = 1.25;

export interface NavigationState {
  /** null unless under way. */
  readonly passage: Passage | null;
  /** null until the first fix. */
  readonly progress: PassageProgress | null;
  readonly fix: LiveFix | null;
  readonly smoothedSogKn: number | null;
}

export interface PassageMonitor {
  readonly store: ReadonlyStore<NavigationState>;
  startPassage(passageId: string): void;
  stopPassage(): void;
  selectTarget(targetId: string): void;
}

export function createPassageMonitor(
  dependencies: Pick<CoreServices, 'database' | 'location' | 'persistence' | 'settings'>,
): PassageMonitor {
  const { database, location, persistence, settings } = dependencies;
  const store = createStore<NavigationState>(() => ({ passage: null, progress: null, fix: null, smoothedSogKn: null }));
  const activePassage = settings.defineSetting({
    key: 'activePassage',
    scope: 'device',
    schema: v.nullable(v.object({ passageId: v.string(), progress: v.nullable(progressSchema) })),
    defaultValue: null,
    description: 'passage progress',
  });
  let recentFixes: LiveFix[] = [];

  function setProgress(progress: PassageProgress | null): void {
    const active = activePassage.getState();
    if (active && progress !== active.progress) activePassage.setValue({ ...active, progress });
  }

  function handleFix(fix: LiveFix | null): void {
    const { passage, progress, fix: previousFix } = store.getState();
    if (!passage || !fix || !isFixAccurate(fix)) return;
    const computeIntervalMs = (earlierFix: LiveFix): number => computeAgeMs(earlierFix.measuredAt, fix.measuredAt);
    recentFixes = [...recentFixes.filter((other) => other !== fix && computeIntervalMs(other) < SPEED_WINDOW_MS), fix];
    store.setState({ fix, smoothedSogKn: mean(recentFixes, ({ sogKn }) => sogKn) ?? null });
    const from = previousFix ?? fix;
    const intervalHours = computeIntervalMs(from) / HOUR_MS;
    if (computeDistanceNm(from, fix) > POSITION_NOISE_NM + MAXIMUM_SPEED_KN * intervalHours) return;
    const rangeNm = UNOBSERVED_SPEED_FACTOR * Math.max(passage.plannedSpeedKn, fix.sogKn ?? 0) * intervalHours;
    const resumedProgress = progress && skipUnobservedLegs(passage.waypoints, progress, { from, to: fix, rangeNm });
    setProgress(advanceProgress(passage.waypoints, resumedProgress, fix));
  }

  function reloadPassage(): void {
    const passageId = activePassage.getState()?.passageId;
    if (!passageId) return store.setState({ passage: null, fix: null });
    persistence.loadState(
      'active-passage',
      (orm) => loadPassage(orm, passageId),
      (passage) => {
        if (passageId !== activePassage.getState()?.passageId) return;
        if (!passage) return activePassage.setValue(null);
        store.setState({ passage });
        handleFix(location.getCurrentFix());
      },
    );
  }

  activePassage.subscribe((active, previous) => {
    store.setState({ progress: active?.progress ?? null });
    if (active?.passageId !== previous?.passageId || !active?.progress) reloadPassage();
  });
  database.subscribeToTables([passages], reloadPassage);
  location.subscribeToFixes(handleFix);

  return {
    store,
    startPassage: (passageId) => activePassage.setValue({ passageId, progress: null }),
    stopPassage: () => activePassage.setValue(null),
    selectTarget(targetId) {
      const { progress } = store.getState();
      setProgress(progress && { ...progress, targetId, isApproaching: false });
    },
  };
}
