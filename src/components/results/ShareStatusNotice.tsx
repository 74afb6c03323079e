import type { ReactNode } from 'react';

import { SyncNotice } from '@/components/share/SyncNotice';
import { Notice } from '@/components/ui';
import { useShareAccess } from '@/hooks/results/useShareAccess';
import { useOpenProjectRoute } from '@/hooks/review/useOpenProjectRoute';
import { useTranslation } from '@/i18n';
import type { ResultsOverview } from '@/services/results/resultsOverview';

interface ShareStatusNoticeProps {
  overview: ResultsOverview;
  offlineMessage: string;
}

/** Says that the share is closed or unreachable. Otherwise it renders nothing. */
export function ShareStatusNotice({ overview, offlineMessage }: ShareStatusNoticeProps): ReactNode {
  const { t } = useTranslation();
  const openRoute = useOpenProjectRoute();
  const { votingStatus } = useShareAccess(overview);

  if (votingStatus !== 'closed') {
    return <SyncNotice share={overview.share} offlineMessage={offlineMessage} />;
  }
  return (
    <Notice
      icon="lock-closed-outline"
      title={t('results.closed.title')}
      message={t('results.closed.notice')}
      action={{ label: t('results.closed.action'), onPress: () => openRoute('share') }}
    />
  );
}
