import type { AiApi } from '@/api/aiApi';

import type { CoreServices } from '../core/coreServices';
import type { HintService } from '../hints/hintService';
import type { ProService } from '../pro/proService';
import type { SessionService } from '../session/sessionService';

export interface CloudContext extends CoreServices {
  session: SessionService;
  pro: ProService;
  hints: HintService;
  aiApi: AiApi;
}
