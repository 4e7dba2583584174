import { useMemo, useState } from 'react';
import { usePanGesture, usePinchGesture, useSimultaneousGestures } from 'react-native-gesture-handler';
import type { Size } from '../layout/use-size';
import {
  createViewport,
  fitCamera,
  scaleCamera,
  translateCamera,
  type Camera,
  type MapFocus,
  type Viewport,
} from './viewport';

interface CameraControl {
  /** Changes when a gesture ends. Layers are drawn for it, and moved as one picture during the gesture. */
  readonly viewport: Viewport;
  /** Follows the fingers. */
  readonly liveViewport: Viewport;
  readonly gesture: ReturnType<typeof useSimultaneousGestures>;
  scaleView(factor: number): void;
  resetView(): void;
}

/** The camera follows focus until the user moves it. */
export function useCamera(focus: MapFocus, { widthDp, heightDp }: Size): CameraControl {
  const [userCamera, setUserCamera] = useState<{ settled: Camera; live: Camera } | null>(null);
  const focusCamera = fitCamera(focus, { widthDp, heightDp });
  const { x, y, zoom } = userCamera?.settled ?? focusCamera;
  const viewport = useMemo(
    () => createViewport({ x, y, zoom }, { widthDp, heightDp }),
    [x, y, zoom, widthDp, heightDp],
  );

  const moveCamera = (transformCamera: (camera: Camera) => Camera): void =>
    setUserCamera((last) => ({
      settled: last?.settled ?? focusCamera,
      live: transformCamera(last?.live ?? focusCamera),
    }));
  const commitCamera = (): void => setUserCamera((last) => last && { settled: last.live, live: last.live });

  const gesture = useSimultaneousGestures(
    usePanGesture({
      runOnJS: true,
      averageTouches: true,
      onUpdate: ({ changeX, changeY }) => moveCamera((camera) => translateCamera(camera, { x: changeX, y: changeY })),
      onDeactivate: commitCamera,
    }),
    usePinchGesture({
      runOnJS: true,
      onUpdate: ({ scaleChange, focalX, focalY }) =>
        moveCamera((camera) => scaleCamera(camera, scaleChange, { x: focalX - widthDp / 2, y: focalY - heightDp / 2 })),
      onDeactivate: commitCamera,
    }),
  );

  return {
    viewport,
    gesture,
    liveViewport: userCamera ? createViewport(userCamera.live, viewport) : viewport,
    scaleView(factor) {
      moveCamera((camera) => scaleCamera(camera, factor));
      commitCamera();
    },
    resetView: () => setUserCamera(null),
  };
}
