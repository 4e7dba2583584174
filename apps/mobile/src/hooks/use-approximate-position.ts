import { computeDistanceNm, type Position } from '@skipper/geo';
import { useState } from 'react';
import { useServices } from './use-services';
import { useStore } from './use-store';

const UPDATE_DISTANCE_NM = 1;

/** The boat's last position, of any age. It keeps its identity, and causes no render, until she has moved a mile. */
export function useApproximatePosition(): Position | null {
  const { store } = useServices().location;
  const [position, setPosition] = useState<Position | null>(store.getState());
  const nextPosition = useStore(store, (fix) =>
    fix && position && computeDistanceNm(position, fix) < UPDATE_DISTANCE_NM ? position : fix,
  );
  if (nextPosition !== position) setPosition(nextPosition);
  return nextPosition;
}
