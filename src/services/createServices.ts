import type { Platform } from '@/platform';

import {
  createCloudAnalysisService,
  type CloudAnalysisService,
} from './cloudAnalysis/cloudAnalysisService';
import { createCoreServices, type CoreServices } from './core/coreServices';
import {
  createDeviceAnalysisService,
  type DeviceAnalysisService,
} from './deviceAnalysis/deviceAnalysisService';
import { createExportService, type ExportService } from './export/exportService';
import {
  createJoinedReviewService,
  type JoinedReviewService,
} from './joinedReviews/joinedReviewService';
import { createProService, type ProService } from './pro/proService';
import { createProjectService, type ProjectService } from './projects/projectService';
import { createSessionService, type SessionService } from './session/sessionService';
import { createSharingService, type SharingService } from './sharing/sharingService';

export interface Services extends CoreServices {
  session: SessionService;
  sharing: SharingService;
  projects: ProjectService;
  joinedReviews: JoinedReviewService;
  pro: ProService;
  deviceAnalysis: DeviceAnalysisService;
  cloudAnalysis: CloudAnalysisService;
  exporter: ExportService;
}

export async function createServices(
  platform: Platform,
  getTime?: () => number,
): Promise<Services> {
  const core = await createCoreServices(platform, getTime);
  const session = await createSessionService(core);
  const sharing = createSharingService(core, session);
  const pro = await createProService(core, session);
  const cloudAnalysis = createCloudAnalysisService(core, session, pro);
  return {
    ...core,
    session,
    sharing,
    pro,
    cloudAnalysis,
    projects: createProjectService(core, sharing, cloudAnalysis),
    joinedReviews: createJoinedReviewService(core),
    deviceAnalysis: createDeviceAnalysisService(core),
    exporter: createExportService(core),
  };
}

/** Starts polling, outbox flushes and interrupted work. Returns the function that stops them. */
export function startBackgroundWork(services: Services): () => void {
  const stopFunctions = [
    services.session,
    services.sharing,
    services.joinedReviews,
    services.pro,
    services.deviceAnalysis,
    services.cloudAnalysis,
    services.exporter,
  ].map((service) => service.startBackgroundWork());
  return () => stopFunctions.forEach((stopWork) => stopWork());
}
