import { act } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import type { ReactElement } from 'react';

import { AppProviders } from '@/components/shell/AppProviders';
import { RootLayout } from '@/components/shell/RootLayout';
import { createServices, type Services } from '@/services/createServices';

import { createFakePlatform, type FakePlatform } from '../fakes/fakePlatform';

type TestServices = Services & { platform: FakePlatform };

interface RenderOptions {
  initialUrl?: string;
  services?: TestServices;
}

/** The services of one fake phone, without background work. */
export async function createTestServices(platform = createFakePlatform()): Promise<TestServices> {
  return { ...(await createServices(platform)), platform };
}

async function renderRoutes(routes: Parameters<typeof renderRouter>[0], options: RenderOptions) {
  const services = options.services ?? (await createTestServices());
  const { getPathname, getSearchParams } = renderRouter(routes, {
    initialUrl: options.initialUrl,
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
  // Lets the first queries of the screen resolve.
  await act(() => jest.advanceTimersByTimeAsync(0));
  return { services, platform: services.platform, getPathname, getSearchParams };
}

/** Renders the routes of `app/`, and turns on fake timers. */
export function renderApp(options: RenderOptions = {}) {
  return renderRoutes('./app', options);
}

/** Renders `element` as the only route of the root layout, and turns on fake timers. */
export function renderComponent(element: ReactElement, options: RenderOptions = {}) {
  return renderRoutes({ _layout: () => <RootLayout />, index: () => element }, options);
}
