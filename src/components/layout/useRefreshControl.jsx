import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useIsOffline } from '@/hooks/useIsOffline';
import { useColors } from '@/theme';

/** Returns a `refreshControl` element that spins only for a pull, not for background refetches. */
export function useRefreshControl(onRefresh) {
  const colors = useColors();
  // An offline refetch is paused, so its promise stays pending until the connection returns.
  const isOffline = useIsOffline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  async function refreshContent() {
    setIsRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setIsRefreshing(false);
    }
  }

  return (
    <RefreshControl
      refreshing={isRefreshing && !isOffline}
      onRefresh={refreshContent}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
    />
  );
}
