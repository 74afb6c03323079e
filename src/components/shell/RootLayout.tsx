import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { use, useEffect, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { SystemBars, useTheme } from '@/theme';

import { AppOptionsContext } from './appOptions';
import { RootStack } from './RootStack';
import { ToastHost } from './ToastHost';

export function RootLayout(): ReactNode {
  const { Wrapper } = use(AppOptionsContext);
  const { colors } = useTheme();

  useEffect(() => {
    void setBackgroundColorAsync(colors.background);
  }, [colors.background]);

  return (
    <Wrapper>
      <SystemBars />
      <GestureHandlerRootView>
        <KeyboardProvider>
          <BottomSheetModalProvider>
            <RootStack />
          </BottomSheetModalProvider>
          <ToastHost />
        </KeyboardProvider>
      </GestureHandlerRootView>
    </Wrapper>
  );
}
