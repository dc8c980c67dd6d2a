import { useEffect } from 'react';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';

import { MOTION_DURATION_MS } from '@/theme';

const TIMING = { duration: MOTION_DURATION_MS, easing: Easing.out(Easing.cubic) };

/** A shared value that moves between 0 (hidden) and 1. Under Reduce Motion it jumps. */
export function useTransitionProgress(isVisible) {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(isVisible ? 1 : 0, TIMING));
  }, [isVisible, progress]);
  return progress;
}
