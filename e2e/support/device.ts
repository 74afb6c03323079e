import type { Browser, BrowserContext, BrowserContextOptions, Page } from '@playwright/test';

import type {} from '../../dev/browser/phone/previewControls';
import type { SystemNotice } from '../../dev/browser/phone/systemNotices';
import { SETTINGS_STORAGE_KEY, type DevSettings } from '../../dev/devSettings';

/** One simulated phone: a browser context with its own database, files and keychain. */
export interface Device {
  page: Page;
  /** Takes effect at once and survives `restartApp`. */
  updateSettings(changes: Partial<DevSettings>): Promise<void>;
  /** Navigates inside the running app. */
  pushRoute(path: string): Promise<void>;
  /** Quits the app and launches it at `path`, as its icon or a deep link does. */
  restartApp(path?: string): Promise<void>;
  /** Makes the API unreachable and reports the phone as offline. Survives `restartApp`. */
  setOffline(isOffline: boolean): Promise<void>;
  /** Cuts off the whole browser context. Imported photos stay readable; `restartApp` fails. */
  setAirplaneMode(isEnabled: boolean): Promise<void>;
  /** Returns an array to which the URL of each later HTTP request is appended. */
  recordRequests(): string[];
  /** Returns the text shares and Settings visits since the last launch. */
  listSystemNotices(): Promise<SystemNotice[]>;
  close(): Promise<void>;
}

export interface DeviceOptions {
  appUrl: string;
  settings: Partial<DevSettings>;
  contextOptions?: BrowserContextOptions;
}

const LAUNCH_TIMEOUT_MS = 120_000;

const TEST_SETTINGS: Partial<DevSettings> = { permission: 'granted', isIdlePreloadEnabled: false };

async function createContext(
  browser: Pick<Browser, 'newContext'>,
  options: DeviceOptions,
): Promise<BrowserContext> {
  const context = await browser.newContext({
    baseURL: options.appUrl,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    permissions: ['clipboard-read', 'clipboard-write'],
    ...options.contextOptions,
  });
  await context.addInitScript(
    ({ key, json }) => {
      if (location.protocol === 'http:' && localStorage.getItem(key) === null) {
        localStorage.setItem(key, json);
      }
    },
    { key: SETTINGS_STORAGE_KEY, json: JSON.stringify({ ...TEST_SETTINGS, ...options.settings }) },
  );
  // Metro sends hot updates and reload commands over these sockets; an edit must not reach a test.
  await context.routeWebSocket(/\/(hot|message)\b/, () => {});
  return context;
}

/** A database fault can stop the launch before `services` exist, which is then the expected state. */
function hasAppLaunched(): boolean {
  const settings = window.preview?.getSettings();
  return Boolean(window.services ?? settings?.failingSqlPattern ?? settings?.stalledSqlPattern);
}

async function launchApp(page: Page, path: string): Promise<void> {
  await page.goto(path, { timeout: LAUNCH_TIMEOUT_MS });
  if (await page.evaluate(() => window.preview === undefined)) {
    throw new Error('The bundle failed to compile or threw while loading; see the output of Metro');
  }
  await page.waitForFunction(hasAppLaunched);
  // In a development bundle, the toast for a console error would cover the bottom controls.
  await page.addStyleTag({ content: '#error-toast { display: none; }' });
}

/** Depends on no fixture, so that benchmarks can use it outside the test runner. */
export async function launchDevice(
  browser: Pick<Browser, 'newContext'>,
  options: DeviceOptions,
): Promise<Device> {
  const context = await createContext(browser, options);
  const page = await context.newPage();
  await launchApp(page, '/');

  function updateSettings(changes: Partial<DevSettings>): Promise<void> {
    return page.evaluate((settings) => window.preview.updateSettings(settings), changes);
  }

  return {
    page,
    updateSettings,
    pushRoute: (path) => page.evaluate((route) => window.preview.pushRoute(route), path),
    restartApp: (path = '/') => launchApp(page, path),
    setOffline: (isOffline) => updateSettings({ isOffline }),
    async setAirplaneMode(isEnabled) {
      if (isEnabled) {
        await page.evaluate(() => window.preview.preloadForOffline());
      }
      await context.setOffline(isEnabled);
      await page.waitForFunction((isOnline) => navigator.onLine === isOnline, !isEnabled);
    },
    recordRequests() {
      const urls: string[] = [];
      context.on('request', (request) => {
        if (request.url().startsWith('http')) {
          urls.push(request.url());
        }
      });
      return urls;
    },
    listSystemNotices: () => page.evaluate(() => window.preview.listSystemNotices()),
    close: () => context.close(),
  };
}
