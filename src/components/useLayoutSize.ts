import {useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';

interface Size {
  width: number;
  height: number;
}

/** Returns a view's latest size, `undefined` before its first layout, and its `onLayout` handler. */
export function useLayoutSize() {
  const [size, setSize] = useState<Size>();

  function handleLayout({nativeEvent: {layout}}: LayoutChangeEvent) {
    const {width, height} = layout;
    const hasChanged = width !== size?.width || height !== size.height;
    // A hidden screen reports an empty layout.
    if (hasChanged && width > 0 && height > 0) {
      setSize({width, height});
    }
  }

  return [size, handleLayout] as const;
}
