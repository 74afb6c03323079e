import type { Services } from '@/services/createServices';

import type { DevSettings } from '../../devSettings';
import type { SystemNotice } from './systemNotices';

export interface PreviewControls {
  getSettings(): DevSettings;
  updateSettings(changes: Partial<DevSettings>): void;
  listSystemNotices(): SystemNotice[];
  preloadForOffline(): Promise<void>;
  pushRoute(path: string): void;
}

declare global {
  /** What browser tests, benchmarks and the developer console can reach in the app's document. */
  interface Window {
    preview: PreviewControls;
    /** Set once the database is open and the app has mounted. */
    services: Services;
  }
}
