import { useServices } from './useServices';

/** Returns a press handler that plays the selection haptic and then calls `onSelect`. */
export function useSelectionHaptic(onSelect: () => void): () => void {
  const { haptics } = useServices().platform;
  return () => {
    haptics.playEffect('selection');
    onSelect();
  };
}
