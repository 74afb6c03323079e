import type { CoreServices } from '../core/coreServices';
import type { ProService } from '../pro/proService';
import type { SessionService } from '../session/sessionService';

export interface CloudAnalysisService {
  startBackgroundWork(): () => void;
}

export async function createCloudAnalysisService(
  core: CoreServices,
  session: SessionService,
  pro: ProService,
): Promise<CloudAnalysisService> {
  return { startBackgroundWork: () => () => {} };
}
