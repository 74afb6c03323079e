import type { BottomSheetModal } from '@gorhom/bottom-sheet';
import { useIsFocused } from 'expo-router';
import { useEffect, useRef, type RefObject } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';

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
  const isPresentedRef = useRef(false);
  const requestClose = useStableCallback(onClose);

  useEffect(() => {
    if (isVisible) {
      isPresentedRef.current = true;
      Keyboard.dismiss();
      sheetRef.current?.present();
      return registerOpenSheet(overlayStore);
    }
    // After `dismiss` on a sheet that is not presented, the library ignores the next `present`.
    if (isPresentedRef.current) {
      Keyboard.dismiss();
      sheetRef.current?.dismiss();
    }
  }, [isVisible, overlayStore]);

  useEffect(() => {
    if (!isVisible || Platform.OS !== 'android') {
      return;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      requestClose();
      return true;
    });
    return () => subscription.remove();
  }, [isVisible, requestClose]);

  const handleDismiss = useStableCallback(() => {
    isPresentedRef.current = false;
    if (isVisible) {
      onClose();
    }
  });

  return { sheetRef, handleDismiss };
}
