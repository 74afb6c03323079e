import type { ReactNode } from 'react';

import { Notice, Screen, ThemedRefreshControl, TopBar } from '@/components/ui';
import { useShareRefresh } from '@/hooks/share/useShareRefresh';
import { useShareAccess } from '@/hooks/results/useShareAccess';
import { useProjectState } from '@/hooks/useProjectStore';
import { useTranslation } from '@/i18n';
import { countVotes } from '@/services/results/classification';
import { isFollowUpRoundPending, type ResultsOverview } from '@/services/results/resultsOverview';
import { listPhotos } from '@/store/projectStore';

import { NoVotesView } from './NoVotesView';
import { OverviewLoader } from './OverviewLoader';
import { ResultsFooter } from './ResultsFooter';
import { SectionStrips } from './SectionStrips';
import { ShareStatusNotice } from './ShareStatusNotice';
import { SummaryCard } from './SummaryCard';

function RoundNotice({ overview }: { overview: ResultsOverview }): ReactNode {
  const { t } = useTranslation();
  if (!overview.share || !isFollowUpRoundPending(overview)) {
    return null;
  }
  const { roundNumber, roundPhotoIds } = overview.share;
  return (
    <Notice
      icon="repeat"
      title={t('results.round.title', { roundNumber })}
      message={t('results.round.progress', { count: roundPhotoIds.length })}
    />
  );
}

function ResultsView({ overview }: { overview: ResultsOverview }): ReactNode {
  const { t } = useTranslation();
  const refresh = useShareRefresh();
  const { votingStatus } = useShareAccess(overview);
  const isOpen = votingStatus === 'open';
  const hasVotes = useProjectState((state) =>
    listPhotos(state).some((photo) => countVotes(photo) > 0),
  );

  return (
    <Screen
      isScrollable
      header={<TopBar title={t('results.title')} />}
      footer={<ResultsFooter />}
      refreshControl={
        <ThemedRefreshControl refreshing={refresh.isPending} onRefresh={refresh.runAction} />
      }
    >
      {(hasVotes || isOpen) && (
        <ShareStatusNotice overview={overview} offlineMessage={t('results.offline')} />
      )}
      {isOpen && <RoundNotice overview={overview} />}
      <SummaryCard overview={overview} />
      {hasVotes ? (
        <SectionStrips overview={overview} />
      ) : (
        <NoVotesView votingStatus={votingStatus} />
      )}
    </Screen>
  );
}

export function ResultsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <OverviewLoader title={t('results.title')}>
      {(overview) => <ResultsView overview={overview} />}
    </OverviewLoader>
  );
}
