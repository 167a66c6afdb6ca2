import { useState } from 'react';

export type TouchHandlers = Record<
  'onTouchStart' | 'onTouchEnd' | 'onTouchCancel' | 'onScrollBeginDrag' | 'onScrollEndDrag',
  () => void
>;

/** `isHeld` is true while a finger is on the scroll view that has the `touchHandlers`. */
export function useTouchHold(): { isHeld: boolean; touchHandlers: TouchHandlers } {
  const [isTouched, setIsTouched] = useState(false);
  // A native scroll can cancel the touch while the finger stays down.
  const [isDragged, setIsDragged] = useState(false);
  return {
    isHeld: isTouched || isDragged,
    touchHandlers: {
      onTouchStart: () => setIsTouched(true),
      onTouchEnd: () => setIsTouched(false),
      onTouchCancel: () => setIsTouched(false),
      onScrollBeginDrag: () => setIsDragged(true),
      onScrollEndDrag: () => {
        setIsDragged(false);
        // No touch event follows if the list recycled the touched view during the drag.
        setIsTouched(false);
      },
    },
  };
}

/** Returns `value`, but while `isHeld` keeps returning the last value from before. */
export function useHeldValue<Value>(value: Value, isHeld: boolean): Value {
  const [heldValue, setHeldValue] = useState(value);
  if (!isHeld && heldValue !== value) setHeldValue(value);
  return isHeld ? heldValue : value;
}
