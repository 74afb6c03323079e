import { useCallback, useState } from 'react';
import { Dimensions, type LayoutChangeEvent } from 'react-native';

interface LayoutSize {
  width: number;
  height: number;
}

/** Returns a view's size and its `onLayout` handler. Until the first layout, the window's size. */
export function useLayoutSize(): [LayoutSize, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<LayoutSize>(() => Dimensions.get('window'));

  const handleLayout = useCallback((event: LayoutChangeEvent) => {
    const { width, height } = event.nativeEvent.layout;
    // A hidden view reports an empty layout.
    if (width > 0 && height > 0) {
      setSize({ width, height });
    }
  }, []);

  return [size, handleLayout];
}
