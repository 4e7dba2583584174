import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg from 'react-native-svg';
import { useSize, type Size } from '../layout/use-size';

interface DrawingProps {
  /** A one-sentence summary for screen readers. null for a decoration. */
  readonly label: string | null;
  /** Must give the view a height. */
  readonly style: StyleProp<ViewStyle>;
  readonly children: (size: Size) => ReactNode;
}

/** An SVG surface in dp that takes its size from the layout. */
export function Drawing({ label, style, children }: DrawingProps): ReactNode {
  const [size, handleLayout] = useSize();
  const accessibilityProps = label ? ({ accessible: true, role: 'img', 'aria-label': label } as const) : {};
  return (
    <View {...accessibilityProps} aria-hidden={!label} style={style} onLayout={handleLayout}>
      {size && (
        <Svg width={size.widthDp} height={size.heightDp} style={StyleSheet.absoluteFill}>
          {children(size)}
        </Svg>
      )}
    </View>
  );
}
