import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

import { useStableCallback } from './useStableCallback';

/** While `isActive` is true, Android's back button calls `onBack` and does not navigate. */
export function useHardwareBack(isActive: boolean, onBack: () => void): void {
  const handleBack = useStableCallback(onBack);
  useEffect(() => {
    if (!isActive || Platform.OS !== 'android') {
      return;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isActive, handleBack]);
}
