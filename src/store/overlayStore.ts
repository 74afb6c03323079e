import { createStore, type StoreApi } from 'zustand/vanilla';

export interface Toast {
  message: string;
  tone?: 'neutral' | 'success' | 'danger';
  /** Adds an Undo button. */
  onUndo?: () => void;
}

/** What is drawn above the current screen. */
interface OverlayState {
  toast: Toast | null;
  openSheetCount: number;
  /** The footer height of the focused screen, which a toast must not cover. */
  footerHeight: number;
}

export type OverlayStore = StoreApi<OverlayState>;

export function createOverlayStore(): OverlayStore {
  return createStore<OverlayState>(() => ({ toast: null, openSheetCount: 0, footerHeight: 0 }));
}

/** Returns the function that unregisters the sheet. */
export function registerOpenSheet(store: OverlayStore): () => void {
  store.setState(({ openSheetCount }) => ({ openSheetCount: openSheetCount + 1 }));
  return () => store.setState(({ openSheetCount }) => ({ openSheetCount: openSheetCount - 1 }));
}
