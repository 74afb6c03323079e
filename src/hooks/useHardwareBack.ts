import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';

import { useStableCallback } from './useStableCallback';

/** While `isActive` is true and the screen has focus, Android's back button only calls `onBack`. */
export function useHardwareBack(isActive: boolean, onBack: () => void): void {
  const handleBack = useStableCallback(onBack);
  useFocusEffect(
    useCallback(() => {
      if (!isActive || Platform.OS !== 'android') {
        return;
      }
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        handleBack();
        return true;
      });
      return () => subscription.remove();
    }, [isActive, handleBack]),
  );
}
