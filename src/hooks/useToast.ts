import { useCallback } from 'react';

import type { Toast } from '@/store/overlayStore';

import { useOverlayStore } from './useOverlayStore';

/** Returns `showToast`. A new toast replaces the current one and outlives the calling screen. */
export function useToast(): (toast: Toast) => void {
  const overlayStore = useOverlayStore();
  return useCallback((toast) => overlayStore.setState({ toast }), [overlayStore]);
}
