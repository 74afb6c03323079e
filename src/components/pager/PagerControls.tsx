import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useToastClearance } from '@/hooks/useToastClearance';

/** Holds the controls at the bottom of the screen, which a toast must not cover. */
export function PagerControls({ children }: { children: ReactNode }): ReactNode {
  const [height, setHeight] = useState(0);
  useToastClearance(height + useSafeAreaInsets().bottom);
  return <View onLayout={(event) => setHeight(event.nativeEvent.layout.height)}>{children}</View>;
}
