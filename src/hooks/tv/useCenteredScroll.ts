import {useCallback, useRef, type RefObject} from 'react';
import type {ScrollView} from 'react-native';

interface CenteredScroll {
  scrollViewRef: RefObject<ScrollView | null>;
  scrollToIndex(index: number, isAnimated?: boolean): void;
}

/**
 * Scrolls a list so that an item has `leadingItemCount` items before it, without a render.
 * Android's own scrolling leaves the focused item at the edge, which clips its focus ring,
 * so the ScrollView turns it off with `scrollEnabled` and `scrollsChildToFocus`.
 */
export function useCenteredScroll(
  axis: 'x' | 'y',
  itemPitchDp: number,
  leadingItemCount: number,
): CenteredScroll {
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollToIndex = useCallback(
    (index: number, isAnimated = true) =>
      scrollViewRef.current?.scrollTo({
        [axis]: Math.max(0, index - leadingItemCount) * itemPitchDp,
        animated: isAnimated,
      }),
    [axis, itemPitchDp, leadingItemCount],
  );
  return {scrollViewRef, scrollToIndex};
}
