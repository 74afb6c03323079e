import type { CoreServices } from '../core/coreServices';

export interface ExportService {
  startBackgroundWork(): () => void;
}

export async function createExportService(core: CoreServices): Promise<ExportService> {
  return { startBackgroundWork: () => () => {} };
}
