import type { BottomSheetModal } from '@gorhom/bottom-sheet';
import { useIsFocused } from 'expo-router';
import { useEffect, useRef, type RefObject } from 'react';
import { Keyboard } from 'react-native';

import { useHardwareBack } from '@/hooks/useHardwareBack';
import { useOverlayStore } from '@/hooks/useOverlayStore';
import { useStableCallback } from '@/hooks/useStableCallback';
import { registerOpenSheet } from '@/store/overlayStore';

interface SheetPresentation {
  sheetRef: RefObject<BottomSheetModal | null>;
  handleDismiss: () => void;
}

/** Drives the imperative `BottomSheetModal` from `isOpen`, while the sheet's screen has focus. */
export function useSheetPresentation(isOpen: boolean, onClose: () => void): SheetPresentation {
  const overlayStore = useOverlayStore();
  const isVisible = useIsFocused() && isOpen;
  const sheetRef = useRef<BottomSheetModal>(null);
  // The library ignores `present` during a closing animation, and after a redundant `dismiss`.
  const statusRef = useRef<'closed' | 'open' | 'closing'>('closed');

  const synchronizeSheet = useStableCallback(() => {
    if (isVisible && statusRef.current === 'closed') {
      statusRef.current = 'open';
      Keyboard.dismiss();
      sheetRef.current?.present();
    } else if (!isVisible && statusRef.current === 'open') {
      statusRef.current = 'closing';
      Keyboard.dismiss();
      sheetRef.current?.dismiss();
    }
  });

  useEffect(() => {
    synchronizeSheet();
    return isVisible ? registerOpenSheet(overlayStore) : undefined;
  }, [isVisible, overlayStore, synchronizeSheet]);

  useHardwareBack(isVisible, onClose);

  const handleDismiss = useStableCallback(() => {
    const previousStatus = statusRef.current;
    statusRef.current = 'closed';
    if (previousStatus === 'open') {
      // The user dragged the sheet down or pressed the backdrop.
      onClose();
    } else if (previousStatus === 'closing') {
      synchronizeSheet();
    }
  });

  return { sheetRef, handleDismiss };
}
