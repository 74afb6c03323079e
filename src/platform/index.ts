import type { AppConfig } from './interfaces/appConfig';
import type { Billing } from './interfaces/billing';
import type { ForegroundMonitor, NetworkMonitor } from './interfaces/deviceMonitors';
import type { FileStore } from './interfaces/fileStore';
import type { FileTransfer } from './interfaces/fileTransfer';
import type { ImageProcessor } from './interfaces/imageProcessor';
import type { ModelRunner } from './interfaces/modelRunner';
import type { PhotoLibrary } from './interfaces/photoLibrary';
import type { SqlConnection } from './interfaces/sqlConnection';
import type { Clipboard, Haptics, ShareSheet } from './interfaces/systemUi';
import type { TokenStore } from './interfaces/tokenStore';

export type * from './interfaces/appConfig';
export type * from './interfaces/billing';
export type * from './interfaces/deviceMonitors';
export type * from './interfaces/fileStore';
export type * from './interfaces/fileTransfer';
export type * from './interfaces/imageProcessor';
export type * from './interfaces/modelRunner';
export type * from './interfaces/photoLibrary';
export type * from './interfaces/sqlConnection';
export type * from './interfaces/systemUi';
export type * from './interfaces/tokenStore';

/** Everything that the app needs from the device. Each entry point supplies one. */
export interface Platform extends AppConfig {
  appVersion: string;
  /** Returns a version 4 UUID from a cryptographically secure source. */
  createUuid(): string;
  /** Returns the user's BCP 47 language tags, most preferred first. */
  getLanguageTags(): string[];
  openSqlConnection(): Promise<SqlConnection>;
  /** Drops the decoded images that are not on screen. */
  clearImageMemoryCache(): Promise<void>;
  /** Opens `url` in another app. Rejects when no installed app handles it. */
  openUrl(url: string): Promise<void>;
  /** Applies to the system's own UI, such as the share sheet, prompts and text menus. */
  setSystemAppearance(appearance: 'light' | 'dark' | 'system'): void;
  billing: Billing;
  clipboard: Clipboard;
  fileStore: FileStore;
  fileTransfer: FileTransfer;
  foregroundMonitor: ForegroundMonitor;
  haptics: Haptics;
  imageProcessor: ImageProcessor;
  modelRunner: ModelRunner;
  networkMonitor: NetworkMonitor;
  photoLibrary: PhotoLibrary;
  shareSheet: ShareSheet;
  tokenStore: TokenStore;
}
