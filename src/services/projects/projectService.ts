import type { CoreServices } from '../core/coreServices';
import type { SharingService } from '../sharing/sharingService';

export interface ProjectService {
  startBackgroundWork(): () => void;
}

export async function createProjectService(
  core: CoreServices,
  sharing: SharingService,
): Promise<ProjectService> {
  return { startBackgroundWork: () => () => {} };
}
