import { useState, type ReactNode } from 'react';

import { Button, EmptyState, Screen, TopBar, type ButtonProps } from '@/components/ui';
import { useReturnToResults } from '@/hooks/results/useReturnToResults';
import { useShareAccess } from '@/hooks/results/useShareAccess';
import { useShortlist, type Shortlist } from '@/hooks/results/useShortlist';
import { useKeptLabel } from '@/hooks/review/useKeptLabel';
import { useOpenProjectRoute } from '@/hooks/review/useOpenProjectRoute';
import { useTranslation } from '@/i18n';
import type { ResultsOverview } from '@/services/results/resultsOverview';

import { OverviewLoader } from './OverviewLoader';
import { PublicationButtons } from './PublicationButtons';
import { ShortlistGrid } from './ShortlistGrid';
import { ShortlistSuccessView } from './ShortlistSuccessView';

interface ShortlistFooterProps {
  overview: ResultsOverview;
  shortlist: Shortlist;
  onPublished: () => void;
}

function ExportButton({ variant }: Pick<ButtonProps, 'variant'>): ReactNode {
  const { t } = useTranslation();
  const openRoute = useOpenProjectRoute();
  return (
    <Button
      variant={variant}
      label={t('results.shortlist.export')}
      onPress={() => openRoute('export')}
    />
  );
}

function ShortlistFooter({ overview, shortlist, onPublished }: ShortlistFooterProps): ReactNode {
  const { t } = useTranslation();
  const openRoute = useOpenProjectRoute();
  const { votingStatus, canChangeShare } = useShareAccess(overview);

  switch (votingStatus) {
    case 'notShared':
      return (
        <>
          <Button label={t('results.notShared.action')} onPress={() => openRoute('share')} />
          <ExportButton variant="text" />
        </>
      );
    case 'open':
      return (
        <>
          {shortlist.status === 'published' && <ExportButton />}
          <PublicationButtons
            shortlist={shortlist}
            isDisabled={!canChangeShare}
            onPublished={onPublished}
          />
        </>
      );
    case 'closed':
      return <ExportButton />;
  }
}

function ShortlistView({ overview }: { overview: ResultsOverview }): ReactNode {
  const { t } = useTranslation();
  const returnToResults = useReturnToResults();
  const keptLabel = useKeptLabel();
  const shortlist = useShortlist(overview);
  const [isSuccessShown, setIsSuccessShown] = useState(false);
  const hasPhotos = shortlist.keptIds.length > 0;

  if (isSuccessShown) {
    return (
      <ShortlistSuccessView
        icon="checkmark"
        title={t('results.shortlist.success.title')}
        message={t('results.shortlist.success.message', { count: shortlist.publishableIds.length })}
      >
        <Button label={t('common.done')} onPress={returnToResults} />
        <ExportButton variant="text" />
      </ShortlistSuccessView>
    );
  }

  return (
    <Screen
      header={<TopBar title={t('results.shortlist.title')} subtitle={keptLabel} />}
      footer={
        (hasPhotos || shortlist.status === 'outdated') && (
          <ShortlistFooter
            overview={overview}
            shortlist={shortlist}
            onPublished={() => setIsSuccessShown(true)}
          />
        )
      }
    >
      {hasPhotos ? (
        <ShortlistGrid overview={overview} shortlist={shortlist} />
      ) : (
        <EmptyState
          icon="heart"
          title={t('review.empty.kept.title')}
          message={t('results.shortlist.emptyMessage')}
        >
          <Button label={t('results.backToResults')} onPress={returnToResults} />
        </EmptyState>
      )}
    </Screen>
  );
}

export function ShortlistScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <OverviewLoader title={t('results.shortlist.title')}>
      {(overview) => <ShortlistView overview={overview} />}
    </OverviewLoader>
  );
}
