import { useEffect, useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { OverlayStoreContext } from '@/hooks/useOverlayStore';
import { ServicesContext } from '@/hooks/useServices';
import { createTranslator, resolveLocale, TranslatorContext } from '@/i18n';
import type { Services } from '@/services/createServices';
import { createOverlayStore } from '@/store/overlayStore';
import { ColorSchemeContext, useSystemColorScheme } from '@/theme';

/** Rendered above the router, so that the root error boundary has a theme and translations too. */
export function AppProviders({
  services,
  children,
}: PropsWithChildren<{ services: Services }>): ReactNode {
  const { platform, preferences, deviceStatus, getTime } = services;
  const [overlayStore] = useState(createOverlayStore);
  const appearance = useStore(preferences.store, (state) => state.appearance);
  const languagePreference = useStore(preferences.store, (state) => state.language);
  const systemColorScheme = useSystemColorScheme();
  useEffect(() => platform.setSystemAppearance(appearance), [platform, appearance]);

  // Android keeps the app alive when the device language changes, so render again on each return.
  useStore(deviceStatus, (status) => status.isForeground);
  const { language, languageTag } = resolveLocale(languagePreference, platform.getLanguageTags());
  const translator = useMemo(
    () => createTranslator({ language, languageTag }, getTime),
    [language, languageTag, getTime],
  );

  return (
    <ServicesContext value={services}>
      <TranslatorContext value={translator}>
        <ColorSchemeContext value={appearance === 'system' ? systemColorScheme : appearance}>
          <OverlayStoreContext value={overlayStore}>{children}</OverlayStoreContext>
        </ColorSchemeContext>
      </TranslatorContext>
    </ServicesContext>
  );
}
