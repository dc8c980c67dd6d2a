import { useEffect, useEffectEvent } from 'react';

import { useIsForeground } from './useIsForeground';
import { useIsOffline } from './useIsOffline';

/**
 * Runs `effect` each time the app is both online and in the foreground, and its cleanup function
 * when either condition ends.
 * @param {React.EffectCallback} effect
 */
export function useOnlineEffect(effect) {
  const isForeground = useIsForeground();
  const isOffline = useIsOffline();
  const runEffect = useEffectEvent(effect);

  useEffect(() => {
    if (isForeground && !isOffline) return runEffect();
  }, [isForeground, isOffline]);
}
