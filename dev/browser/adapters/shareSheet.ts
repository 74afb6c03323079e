import type { ShareSheet } from '@/platform';

import type { SystemNotices } from '../phone/systemNotices';
import type { BrowserFileStore } from './fileStore';

/** Shows shared text in a notice, and downloads a shared file. */
export function createBrowserShareSheet(
  fileStore: BrowserFileStore,
  systemNotices: SystemNotices,
): ShareSheet {
  return {
    shareText: async (text) => systemNotices.showNotice({ title: 'Share sheet', text }),
    async shareFile(path, mimeType) {
      const file = await fileStore.readFile(path);
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([file], { type: mimeType }));
      link.download = file.name;
      link.click();
    },
  };
}
