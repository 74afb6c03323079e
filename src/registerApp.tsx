import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { AppLoader } from '@/components/shell/AppLoader';
import { AppOptionsContext, DEFAULT_APP_OPTIONS } from '@/components/shell/appOptions';
import type { Platform } from '@/platform';

/** Starts the app on `platform`. Each entry point calls this once. */
export function registerApp(platform: Platform, options = DEFAULT_APP_OPTIONS): void {
  const routeContext = require.context('../app');

  function App(): ReactNode {
    return (
      <AppLoader platform={platform}>
        <AppOptionsContext value={options}>
          <ExpoRoot context={routeContext} />
        </AppOptionsContext>
      </AppLoader>
    );
  }

  void SplashScreen.preventAutoHideAsync();
  registerRootComponent(App);
}
