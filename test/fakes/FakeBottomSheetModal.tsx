import { Portal } from '@gorhom/portal';
import { useImperativeHandle, useState, type ReactNode, type Ref } from 'react';

interface FakeBottomSheetModalProps {
  ref: Ref<{ present(): void; dismiss(): void }>;
  onDismiss: () => void;
  children: ReactNode;
}

/** Renders into the library's portal while presented. The library's mock always renders inline. */
export function FakeBottomSheetModal({ ref, onDismiss, children }: FakeBottomSheetModalProps) {
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss() {
      setIsPresented(false);
      onDismiss();
    },
  }));
  return isPresented && <Portal>{children}</Portal>;
}
