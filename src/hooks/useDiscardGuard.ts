import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';

export interface DiscardGuard {
  /** True while a navigation waits for `confirmDiscard` or `cancelDiscard`. */
  isConfirming: boolean;
  confirmDiscard(): void;
  cancelDiscard(): void;
  /** Lets every later navigation pass. Call it once the changes are saved. */
  disableGuard(): void;
}

/** Intercepts the close button, Android's back button and the swipe-back gesture alike. */
export function useDiscardGuard(hasChanges: boolean): DiscardGuard {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isDisabledRef = useRef(false);

  usePreventRemove(hasChanges, ({ data }) => {
    if (isDisabledRef.current) {
      navigation.dispatch(data.action);
    } else {
      setBlockedAction(data.action);
    }
  });

  return {
    isConfirming: blockedAction !== null,
    confirmDiscard() {
      setBlockedAction(null);
      if (blockedAction) {
        navigation.dispatch(blockedAction);
      }
    },
    cancelDiscard: () => setBlockedAction(null),
    disableGuard() {
      isDisabledRef.current = true;
    },
  };
}
