import { UNREACHABLE_URL } from '../../devSettings';
import type { SettingsStore } from '../settingsStore';

/** Makes each request to `apiUrl` fail with a network error while `isOffline` is set. */
export function installOfflineSwitch({ getSettings }: SettingsStore): void {
  function resolveUrl<Url>(url: Url): Url | string {
    const { isOffline, apiUrl } = getSettings();
    return isOffline && String(url).startsWith(`${apiUrl}/`) ? UNREACHABLE_URL : url;
  }

  const originalFetch = window.fetch;
  window.fetch = (url, options) => originalFetch(resolveUrl(url), options);

  window.XMLHttpRequest = class extends XMLHttpRequest {
    override open(method: string, url: string | URL): void {
      super.open(method, resolveUrl(url));
    }
  };
}
