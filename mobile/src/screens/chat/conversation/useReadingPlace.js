import { useCallback, useState } from 'react';

// Also long enough for a new list to settle: a page put in above it any sooner would lose its place.
const ON_SCREEN = { itemVisiblePercentThreshold: 1, minimumViewTime: 200 };

/** The positions at the `top` and `bottom` of the screen, and whether the list's end is out of sight. */
export function useReadingPlace() {
  const [place, setPlace] = useState({ top: Infinity, bottom: 0 });
  const [isAway, setIsAway] = useState(false);
  const onViewableItemsChanged = useCallback(({ viewableItems }) => {
    const positions = viewableItems.flatMap(({ item }) => item?.message.position ?? []);
    if (positions.length > 0) setPlace({ top: Math.min(...positions), bottom: Math.max(...positions) });
  }, []);
  function onScroll({ nativeEvent: { contentSize, contentOffset, layoutMeasurement } }) {
    setIsAway(contentSize.height - contentOffset.y > 1.25 * layoutMeasurement.height);
  }
  return { ...place, isAway, listProps: { viewabilityConfig: ON_SCREEN, onViewableItemsChanged, onScroll } };
}
