import inRange from 'lodash/inRange';
import { useLayoutEffect, useRef, type Ref } from 'react';
import { Platform, type GestureResponderEvent, type NativeTouchEvent, type View } from 'react-native';
import type { PressableProps } from '../ui/Pressable';

/** A press that follows the end of a touch this closely belongs to that touch. */
const TOUCH_PRESS_WINDOW_MS = 400;

/** Android sends every finger of a gesture to the view under the first finger. */
const HAS_ONE_TARGET_PER_GESTURE = Platform.OS === 'android';

const activatorsByKeyView = new Map<View, () => void>();

function activateKeyAt({ pageX, pageY }: NativeTouchEvent): void {
  for (const [view, activateKey] of activatorsByKeyView) {
    const { left, right, top, bottom } = view.getBoundingClientRect();
    if (inRange(pageX, left, right) && inRange(pageY, top, bottom)) return activateKey();
  }
}

/**
 * Returns the props that call `onActivate` once per press. Touch start reaches every finger, whereas `onPress` reaches
 * only the first of two overlapping taps; `onPress` remains for a mouse and for screen readers.
 */
export function useKeyActivation(
  onActivate: () => void,
  actsOnTouch: boolean,
): PressableProps & { ref?: Ref<View> } {
  const viewRef = useRef<View>(null);
  const touchEndTimeRef = useRef(-Infinity);

  useLayoutEffect(() => {
    const view = viewRef.current;
    if (!view) return;
    activatorsByKeyView.set(view, onActivate);
    return () => void activatorsByKeyView.delete(view);
  });

  function recordTouchEnd({ nativeEvent, timeStamp }: GestureResponderEvent): void {
    if (!HAS_ONE_TARGET_PER_GESTURE || nativeEvent.touches.length === 0) touchEndTimeRef.current = timeStamp;
  }

  if (!actsOnTouch) return { onPress: onActivate };
  return {
    ref: viewRef,
    onTouchStart({ nativeEvent }) {
      touchEndTimeRef.current = Infinity;
      if (HAS_ONE_TARGET_PER_GESTURE && nativeEvent.touches.length > 1) activateKeyAt(nativeEvent);
      else onActivate();
    },
    onTouchEnd: recordTouchEnd,
    onTouchCancel: recordTouchEnd,
    onPress({ timeStamp }) {
      if (timeStamp - touchEndTimeRef.current > TOUCH_PRESS_WINDOW_MS) onActivate();
    },
  };
}
