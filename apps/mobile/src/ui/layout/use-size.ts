import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export interface Size {
  readonly widthDp: number;
  readonly heightDp: number;
}

/** Returns a view's size, null before its first layout, and its onLayout handler. A hidden view keeps its size. */
export function useSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);
  const handleLayout = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    const { width: widthDp, height: heightDp } = layout;
    if (widthDp === 0) return;
    setSize((last) => (last?.widthDp === widthDp && last.heightDp === heightDp ? last : { widthDp, heightDp }));
  }, []);
  return [size, handleLayout];
}
