// Lets a sheet follow a downward drag, and dismisses it past a threshold.
import { useRef } from 'react';
import type { GestureResponderHandlers } from 'react-native';
import {
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

const DISMISS_DISTANCE = 80;

interface SwipeToDismiss {
  dragOffset: SharedValue<number>;
  /** Props for the view that starts the drag. */
  dragHandlers: GestureResponderHandlers;
}

export function useSwipeToDismiss(onDismiss: () => void): SwipeToDismiss {
  const dragOffset = useSharedValue(0);
  const startYRef = useRef(0);
  const resetOffset = () => dragOffset.set(withTiming(0));

  return {
    dragOffset,
    dragHandlers: {
      onStartShouldSetResponder: () => true,
      onResponderGrant: ({ nativeEvent }) => {
        startYRef.current = nativeEvent.pageY;
      },
      onResponderMove: ({ nativeEvent }) =>
        dragOffset.set(Math.max(nativeEvent.pageY - startYRef.current, 0)),
      onResponderRelease: ({ nativeEvent }) => {
        resetOffset();
        if (nativeEvent.pageY - startYRef.current > DISMISS_DISTANCE) {
          onDismiss();
        }
      },
      onResponderTerminate: resetOffset,
    },
  };
}
