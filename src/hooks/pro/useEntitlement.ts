import type { Entitlement } from '@shortroll/contract';
import { useStore } from 'zustand';

import { useServices } from '../useServices';

export function useEntitlement(): Entitlement | null {
  return useStore(useServices().pro.store, (state) => state.entitlement);
}
