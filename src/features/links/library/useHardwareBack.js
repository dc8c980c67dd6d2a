import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { BackHandler } from 'react-native';

import { useStableCallback } from '@/hooks/useStableCallback';

/** While `isEnabled`, Android's back button calls `onBack` instead of leaving the screen. */
export function useHardwareBack(isEnabled, onBack) {
  const handleBack = useStableCallback(() => {
    onBack();
    return true;
  });

  useFocusEffect(
    useCallback(() => {
      if (!isEnabled) return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', handleBack);
      return () => subscription.remove();
    }, [handleBack, isEnabled]),
  );
}
