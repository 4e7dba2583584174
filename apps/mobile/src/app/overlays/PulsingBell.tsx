import BellRing from 'lucide-react-native/icons/bell-ring';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { Icon } from '../../ui/text/Icon';
import { useTheme } from '../../ui/theme/theme';

const HALF_PERIOD_MS = 500;

/** Reanimated holds the halo still when the system asks for reduced motion. */
export function PulsingBell(): ReactNode {
  const fillStyle = { backgroundColor: useTheme().colors.text };
  const scale = useSharedValue(1.15);
  useEffect(() => scale.set(withRepeat(withTiming(1.6, { duration: HALF_PERIOD_MS }), -1, true)), [scale]);
  const haloStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }), [scale]);
  return (
    <View style={styles.container}>
      <Animated.View style={[styles.disc, styles.halo, fillStyle, haloStyle]} />
      <View style={[styles.disc, fillStyle]}>
        <Icon icon={BellRing} size="emergency" color="background" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { height: 124, alignItems: 'center', justifyContent: 'center' },
  disc: { width: 76, height: 76, borderRadius: 38, alignItems: 'center', justifyContent: 'center' },
  halo: { position: 'absolute', opacity: 0.25 },
});
