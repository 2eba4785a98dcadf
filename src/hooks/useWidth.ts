import {useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';

/** The width of the view that takes `onLayout`; 0 until it is first measured. */
export function useWidth() {
  const [width, setWidth] = useState(0);
  function onLayout({nativeEvent: {layout}}: LayoutChangeEvent) {
    // A covered screen can measure 0, and should not have to draw again when it returns.
    if (layout.width > 0) {
      setWidth(layout.width);
    }
  }
  return {width, onLayout};
}
