import { useStore } from 'zustand';

import type { Account } from '@/services/session/sessionService';

import { useServices } from '../useServices';

export function useAccount(): Account | null {
  return useStore(useServices().session.store, (state) => state.account);
}
