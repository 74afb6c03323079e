import type { CoreServices } from '../core/coreServices';

export interface SessionService {
  startBackgroundWork(): () => void;
}

export async function createSessionService(core: CoreServices): Promise<SessionService> {
  return { startBackgroundWork: () => () => {} };
}
