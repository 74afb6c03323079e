import type { CoreServices } from '../core/coreServices';

export interface DeviceAnalysisService {
  startBackgroundWork(): () => void;
}

export async function createDeviceAnalysisService(
  core: CoreServices,
): Promise<DeviceAnalysisService> {
  return { startBackgroundWork: () => () => {} };
}
