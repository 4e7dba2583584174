import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Fills its parent. While covered by a later layer it stays mounted, but takes no touch and no screen reader focus. */
export function Layer({ isCovered, children }: { isCovered: boolean; children: ReactNode }): ReactNode {
  return (
    <View aria-hidden={isCovered} style={[StyleSheet.absoluteFill, isCovered && styles.covered]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ covered: { pointerEvents: 'none' } });
