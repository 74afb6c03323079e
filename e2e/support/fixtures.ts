import {
  test as baseTest,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
} from '@playwright/test';
import type { DevServer } from '@shortroll/dev-server';

import { UNREACHABLE_URL, type DevSettings } from '../../dev/devSettings';
import {
  startPhotoLibrary,
  type PhotoLibraryServer,
} from '../../dev/photoLibrary/startPhotoLibrary';
import { getLaunchOptions } from './chromium';
import { launchDevice, type Device } from './device';

export type OpenDevice = (
  settings?: Partial<DevSettings>,
  contextOptions?: BrowserContextOptions,
) => Promise<Device>;

interface TestFixtures {
  /** The real server. In a test that does not list this fixture, the API is unreachable. */
  server: DevServer;
  /** Launches the app on a new simulated phone. An uncaught error on it fails the test. */
  openDevice: OpenDevice;
  serverUrls: Pick<DevSettings, 'apiUrl' | 'libraryUrl'>;
}

export interface WorkerOptions {
  /** The photo library's directory. Undefined selects the generated samples. */
  photoDirectory: string | undefined;
  /** True runs cloud AI on the real models in place of canned measurements. */
  hasRealAnalyzer: boolean;
}

interface WorkerFixtures {
  photoLibrary: PhotoLibraryServer;
  workerServer: DevServer;
}

export const test = baseTest.extend<TestFixtures, WorkerOptions & WorkerFixtures>({
  photoDirectory: [undefined, { scope: 'worker', option: true }],
  hasRealAnalyzer: [false, { scope: 'worker', option: true }],

  launchOptions: [
    ({ launchOptions }, provide) => provide({ ...getLaunchOptions(), ...launchOptions }),
    { scope: 'worker' },
  ],

  photoLibrary: [
    async ({ photoDirectory }, provide) => {
      const photoLibrary = await startPhotoLibrary(photoDirectory);
      await provide(photoLibrary);
      await photoLibrary.close();
    },
    { scope: 'worker' },
  ],

  workerServer: [
    async ({ hasRealAnalyzer }, provide) => {
      // Imported on demand, because loading the server takes seconds.
      const { startDevServer } = await import('@shortroll/dev-server');
      const server = await startDevServer({ hasRealAnalyzer });
      await provide(server);
      await server.close();
    },
    { scope: 'worker' },
  ],

  serverUrls: ({ photoLibrary }, provide) =>
    provide({ apiUrl: UNREACHABLE_URL, libraryUrl: photoLibrary.url }),

  async server({ workerServer, serverUrls }, provide) {
    serverUrls.apiUrl = workerServer.url;
    await provide(workerServer);
    workerServer.clearFaults();
  },

  async openDevice({ browser, serverUrls }, provide) {
    const uncaughtErrors: string[] = [];

    function watchErrors(context: BrowserContext): void {
      context.on('weberror', (webError) => uncaughtErrors.push(String(webError.error().stack)));
      context.on('console', (message) => {
        // The browser's own messages, such as failed requests, have no arguments.
        if (message.type() === 'error' && message.args().length > 0) {
          console.warn(`console.error in the app: ${message.text().slice(0, 400)}`);
        }
      });
    }

    browser.on('context', watchErrors);
    await provide((settings, contextOptions) =>
      launchDevice(browser, {
        appUrl: process.env.E2E_APP_URL!,
        settings: { ...serverUrls, ...settings },
        contextOptions,
      }),
    );
    browser.off('context', watchErrors);
    await Promise.all(browser.contexts().map((context) => context.close()));
    expect(uncaughtErrors, 'uncaught errors in the app').toEqual([]);
  },
});

export { expect };
