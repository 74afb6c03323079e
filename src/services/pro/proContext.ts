import type { EntitlementApi } from '@/api/entitlementApi';

import type { CoreServices } from '../core/coreServices';
import type { SessionService } from '../session/sessionService';
import type { EntitlementCache } from './entitlementCache';

export interface ProContext extends CoreServices {
  session: SessionService;
  entitlementApi: EntitlementApi;
  cache: EntitlementCache;
}
