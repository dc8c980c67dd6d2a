import { useCallback, useLayoutEffect, useRef } from 'react';

/**
 * Returns a function of constant identity that calls the latest `callback`, so that a memoized row
 * does not render again when its event handler changes.
 */
export function useStableCallback(callback) {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((...args) => callbackRef.current(...args), []);
}
