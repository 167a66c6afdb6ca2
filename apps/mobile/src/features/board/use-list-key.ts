import { useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

const MAX_TOP_OFFSET = 4;

interface ListKey {
  listKey: number;
  trackScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
}

/**
 * Returns a key that changes when `firstDate` changes while the list is at its top, so that it shows the new day.
 * FlashList would scroll past that day instead. It assumes that the scroll succeeds, so a list that is too short
 * to scroll would show the next day's sticky heading above the new day's tables.
 */
export function useListKey(firstDate: string | undefined): ListKey {
  const [isAtTop, setIsAtTop] = useState(true);
  const [previousFirstDate, setPreviousFirstDate] = useState(firstDate);
  const [listKey, setListKey] = useState(0);
  if (firstDate !== previousFirstDate) {
    setPreviousFirstDate(firstDate);
    if (isAtTop) setListKey(listKey + 1);
  }
  return { listKey, trackScroll: (event) => setIsAtTop(event.nativeEvent.contentOffset.y <= MAX_TOP_OFFSET) };
}
