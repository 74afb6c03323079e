import type { FilePath } from './fileStore';

/** Both methods resolve alike on success and on cancel. */
export interface ShareSheet {
  shareText(text: string): Promise<void>;
  shareFile(path: FilePath, mimeType: 'text/csv' | 'application/zip'): Promise<void>;
}

export interface Clipboard {
  getText(): Promise<string>;
  setText(text: string): Promise<void>;
}

export type HapticEffect = 'selection' | 'impact' | 'success' | 'error';

export interface Haptics {
  playEffect(effect: HapticEffect): void;
}
