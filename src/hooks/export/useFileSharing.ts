import { useState } from 'react';

import type { ExportFile } from '@/services/export/exportJob';

import { useAsyncAction } from '../useAsyncAction';
import { useServices } from '../useServices';

export interface FileSharing {
  /** The files whose share sheet has been opened. It does not report whether they were sent. */
  openedFiles: readonly ExportFile[];
  shareFile(file: ExportFile): void;
}

export function useFileSharing(): FileSharing {
  const { exporter } = useServices();
  const [openedFiles, setOpenedFiles] = useState<readonly ExportFile[]>([]);
  const { runAction } = useAsyncAction(async (file: ExportFile) => {
    await exporter.shareFile(file);
    setOpenedFiles((files) => [...files, file]);
  });
  return { openedFiles, shareFile: runAction };
}
