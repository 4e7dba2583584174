import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * A cell of FlashList 2.3, whose onLayout is bound to an index and throws once the list has shrunk past it. A late
 * layout event goes to the present handler, or to none after unmounting.
 */
export function ListCell({ onLayout, ...props }: ViewProps): ReactNode {
  const onLayoutRef = useRef(onLayout);
  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => void (onLayoutRef.current = undefined);
  }, [onLayout]);
  return <View {...props} onLayout={(event) => onLayoutRef.current?.(event)} />;
}
