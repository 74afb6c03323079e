import type { CoreServices } from '../core/coreServices';
import type { SessionService } from '../session/sessionService';

export interface ProService {
  startBackgroundWork(): () => void;
}

export async function createProService(
  core: CoreServices,
  session: SessionService,
): Promise<ProService> {
  return { startBackgroundWork: () => () => {} };
}
