import { useStore } from 'zustand';

import { useServices } from '../useServices';

export function useIsPro(): boolean {
  return useStore(useServices().pro.store, (state) => state.entitlement !== null);
}
