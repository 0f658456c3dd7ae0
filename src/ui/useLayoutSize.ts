import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Returns the size of the view that receives `onLayout`. It is 0 by 0 until the first layout. */
export function useLayoutSize() {
  const [size, setSize] = useState({ width: 0, height: 0 });
  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A screen that another one covers can report an empty layout.
    if (layout.width > 0) {
      setSize({ width: layout.width, height: layout.height });
    }
  }
  return { ...size, onLayout };
}
