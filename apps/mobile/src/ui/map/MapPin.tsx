import type { Position } from '@skipper/geo';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import type { Point } from '../drawing/geometry';
import { Icon, type IconComponent } from '../text/Icon';
import { useTheme } from '../theme/theme';
import { STROKE_WIDTH_DP, TOUCH_TARGET_DP } from '../theme/tokens';
import type { Viewport } from './viewport';

const PIN_SIZE_DP = TOUCH_TARGET_DP.minimum;
const NO_OFFSET = { x: 0, y: 0 };

export interface DraggablePin {
  readonly label: string;
  readonly icon: IconComponent;
  readonly position: Position;
  readonly onMove: (position: Position) => void;
}

export function MapPin({ pin, viewport }: { pin: DraggablePin; viewport: Viewport }): ReactNode {
  const { colors } = useTheme();
  const [offset, setOffset] = useState<Point>(NO_OFFSET);
  const { x, y } = viewport.projectPosition(pin.position);
  const gesture = usePanGesture({
    runOnJS: true,
    minDistance: 2,
    onUpdate: (event) => setOffset({ x: event.translationX, y: event.translationY }),
    onDeactivate({ translationX, translationY, canceled }) {
      setOffset(NO_OFFSET);
      if (!canceled) pin.onMove(viewport.unprojectPoint({ x: x + translationX, y: y + translationY }));
    },
  });
  const style = {
    position: 'absolute',
    left: x - PIN_SIZE_DP / 2,
    top: y - PIN_SIZE_DP / 2,
    width: PIN_SIZE_DP,
    height: PIN_SIZE_DP,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: PIN_SIZE_DP / 2,
    borderWidth: STROKE_WIDTH_DP.icon,
    borderStyle: 'dashed',
    borderColor: colors.accent,
    transform: [{ translateX: offset.x }, { translateY: offset.y }],
  } as const;
  return (
    <GestureDetector gesture={gesture}>
      <View accessible role="img" aria-label={pin.label} style={style}>
        {offset !== NO_OFFSET && <Icon icon={pin.icon} color="accent" />}
      </View>
    </GestureDetector>
  );
}
