import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useOverlayStore } from '@/hooks/useOverlayStore';

/** An Undo toast that outlived its screen would revert a decision made on another one. */
export function useUndoToastDismissal(): void {
  const overlayStore = useOverlayStore();
  useFocusEffect(
    useCallback(
      () => () => overlayStore.setState(({ toast }) => ({ toast: toast?.onUndo ? null : toast })),
      [overlayStore],
    ),
  );
}
