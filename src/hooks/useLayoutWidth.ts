import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Returns a view's width, 0 until it is laid out, and the `onLayout` handler that measures it. */
export function useLayoutWidth(): [number, (event: LayoutChangeEvent) => void] {
  const [width, setWidth] = useState(0);
  // A covered screen can report 0; keeping the last width keeps its content mounted.
  return [
    width,
    ({ nativeEvent }) =>
      setWidth(lastWidth => nativeEvent.layout.width || lastWidth),
  ];
}
