import { MAX_AI_PHOTOS_PER_DAY, type AiQuota } from '@shortroll/contract';
import type { ReactNode } from 'react';

import { Notice } from '@/components/ui';
import { useTranslation, type Translate } from '@/i18n';

export function describeRemainingQuota(t: Translate, { remainingCount }: AiQuota): string {
  return t('hints.quota.remaining', { remainingCount, dailyLimit: MAX_AI_PHOTOS_PER_DAY });
}

export function QuotaNotice({ title, quota }: { title?: string; quota: AiQuota }): ReactNode {
  const { t, formatRelativeTime, formatTime } = useTranslation();
  const resetMessage = t('hints.quota.reset', {
    relativeTime: formatRelativeTime(quota.resetsAt),
    time: formatTime(quota.resetsAt),
  });
  return (
    <Notice
      tone="warning"
      icon="time-outline"
      title={title}
      message={`${describeRemainingQuota(t, quota)} ${resetMessage}`}
    />
  );
}
