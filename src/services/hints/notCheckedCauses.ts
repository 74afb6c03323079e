import type { NotCheckedCause } from '@/database/photoAnalysisRepository';

import type { AssetProblem } from '../review/assetDiagnosis';

export const CAUSE_BY_ASSET_PROBLEM: Record<AssetProblem, NotCheckedCause> = {
  missing: 'missing',
  noAccess: 'not_allowed',
  notAllowed: 'not_allowed',
  inCloud: 'in_cloud',
  unreadable: 'unreadable',
};
