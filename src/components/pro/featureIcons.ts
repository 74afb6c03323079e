import type { IconName } from '@/components/ui';
import type { ProFeature } from '@/hooks/pro/useOpenPro';

export const FEATURE_ICONS: Record<ProFeature, IconName> = {
  cloudAi: 'sparkles',
  export: 'albums',
  history: 'time',
};
