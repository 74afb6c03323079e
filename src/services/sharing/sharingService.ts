import type { CoreServices } from '../core/coreServices';
import type { SessionService } from '../session/sessionService';

export interface SharingService {
  startBackgroundWork(): () => void;
}

export async function createSharingService(
  core: CoreServices,
  session: SessionService,
): Promise<SharingService> {
  return { startBackgroundWork: () => () => {} };
}
