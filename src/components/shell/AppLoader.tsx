import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';

import { useServiceStartup } from '@/hooks/useServiceStartup';
import { createTranslator, resolveLocale, TranslatorContext } from '@/i18n';
import type { Platform } from '@/platform';
import { ColorSchemeContext, useSystemColorScheme } from '@/theme';

import { AppProviders } from './AppProviders';
import { FailureView } from './FailureView';

interface StartupFailureScreenProps {
  platform: Platform;
  onRetry: () => void;
}

/** The preferences are unavailable, so this screen follows the device's language and appearance. */
function StartupFailureScreen({ platform, onRetry }: StartupFailureScreenProps): ReactNode {
  const colorScheme = useSystemColorScheme();
  const translator = createTranslator(
    resolveLocale('system', platform.getLanguageTags()),
    Date.now,
  );
  return (
    <TranslatorContext value={translator}>
      <ColorSchemeContext value={colorScheme}>
        <FailureView failure="startup" onRetry={onRetry} />
      </ColorSchemeContext>
    </TranslatorContext>
  );
}

/** Keeps the splash screen visible until the services and the icon font have loaded or failed. */
export function AppLoader({
  platform,
  children,
}: PropsWithChildren<{ platform: Platform }>): ReactNode {
  const startup = useServiceStartup(platform);
  const [isFontLoaded, fontError] = useFonts(Ionicons.font);
  const isLoading = startup.status === 'loading' || (!isFontLoaded && !fontError);

  useEffect(() => {
    if (!isLoading) {
      SplashScreen.hide();
    }
  }, [isLoading]);

  if (isLoading) {
    return null;
  }
  if (startup.status === 'failed') {
    return <StartupFailureScreen platform={platform} onRetry={startup.retryLoad} />;
  }
  return <AppProviders services={startup.data}>{children}</AppProviders>;
}
