import { createContext, use } from 'react';

import type { OverlayStore } from '@/store/overlayStore';

export const OverlayStoreContext = createContext<OverlayStore | null>(null);

export function useOverlayStore(): OverlayStore {
  const store = use(OverlayStoreContext);
  if (!store) {
    throw new Error('useOverlayStore requires an OverlayStoreContext provider');
  }
  return store;
}
