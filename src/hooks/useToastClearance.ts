import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useOverlayStore } from './useOverlayStore';

/** Keeps toasts above the lowest `footerHeight` points of the focused screen. 0 has no effect. */
export function useToastClearance(footerHeight: number): void {
  const overlayStore = useOverlayStore();
  useFocusEffect(
    useCallback(() => {
      if (footerHeight > 0) {
        overlayStore.setState({ footerHeight });
        return () => overlayStore.setState({ footerHeight: 0 });
      }
    }, [overlayStore, footerHeight]),
  );
}
