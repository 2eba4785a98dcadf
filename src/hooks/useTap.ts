import {useRef} from 'react';
import type {GestureResponderEvent} from 'react-native';

/** Where Swipeable takes over. */
const SWIPE_FROM = 10;

/**
 * Props that keep a swipe from ending as a press. Gesture Handler's own Pressable does
 * that too, but it doubles the cost of reusing a list's row.
 */
export function useTap(onTap: () => void) {
  const startX = useRef<number>(undefined);
  return {
    onPressIn({nativeEvent}: GestureResponderEvent) {
      startX.current = nativeEvent.pageX;
    },
    onPress({nativeEvent: {pageX}}: GestureResponderEvent) {
      const swiped = Math.abs(pageX - (startX.current ?? pageX)) > SWIPE_FROM;
      startX.current = undefined;
      if (!swiped) {
        onTap();
      }
    },
  };
}
