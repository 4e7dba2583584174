import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { ReduceMotion, useSharedValue, withDelay, withTiming } from 'react-native-reanimated';
import { useTheme } from '../theme/theme';
import { CORNER_RADIUS_DP, SPACING_DP } from '../theme/tokens';

const APPEARANCE_DELAY_MS = 300;
const BLOCK_HEIGHTS_DP = [96, 160, 56];

/** Placeholder blocks for content that is loading. A load shorter than APPEARANCE_DELAY_MS shows none. */
export function Skeleton(): ReactNode {
  const blockStyle = { backgroundColor: useTheme().colors.surface, borderRadius: CORNER_RADIUS_DP.card };
  const opacity = useSharedValue(0);
  useEffect(() => opacity.set(withDelay(APPEARANCE_DELAY_MS, withTiming(1), ReduceMotion.Never)), [opacity]);
  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={{ gap: SPACING_DP.md, opacity }}>
      {BLOCK_HEIGHTS_DP.map((height) => (
        <View key={height} style={[blockStyle, { height }]} />
      ))}
    </Animated.View>
  );
}
