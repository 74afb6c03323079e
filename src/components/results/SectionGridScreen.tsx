import { useLocalSearchParams } from 'expo-router';
import { useCallback, type ReactNode } from 'react';

import { CaptionedGrid } from '@/components/share/CaptionedGrid';
import { Button, EmptyState, Screen, TopBar } from '@/components/ui';
import { useResultSections } from '@/hooks/results/useResultSections';
import { useReturnToResults } from '@/hooks/results/useReturnToResults';
import { useSectionActions } from '@/hooks/results/useSectionActions';
import { useKeptLabel } from '@/hooks/review/useKeptLabel';
import { useTranslation } from '@/i18n';
import { parseResultSection, type ResultSection } from '@/services/results/resultSections';
import type { ResultsOverview } from '@/services/results/resultsOverview';
import { ForcedDarkTheme } from '@/theme';

import { AskAgainSheet } from './AskAgainSheet';
import { BulkDecisionDialog } from './BulkDecisionDialog';
import { OverviewLoader } from './OverviewLoader';
import { ResultTile } from './ResultTile';

interface SectionGridProps {
  section: ResultSection;
  overview: ResultsOverview;
}

function SectionGrid({ section, overview }: SectionGridProps): ReactNode {
  const { t } = useTranslation();
  const returnToResults = useReturnToResults();
  const keptLabel = useKeptLabel();
  const sections = useResultSections(overview);
  const actions = useSectionActions(overview, sections);
  const photoIds = sections[section];
  const action = actions.findAction(section);
  const title = t(`results.sections.${section}.title`);
  const countLabel = t('common.photoCount', { count: photoIds.length });
  const renderTile = useCallback(
    (photoId: string) => <ResultTile photoId={photoId} section={section} />,
    [section],
  );

  return (
    <Screen
      header={<TopBar title={title} subtitle={`${countLabel} · ${keptLabel}`} />}
      footer={action && <Button {...action} />}
    >
      {photoIds.length > 0 ? (
        <CaptionedGrid
          caption={t(`results.sections.${section}.description`)}
          photoIds={photoIds}
          renderTile={renderTile}
        />
      ) : (
        <EmptyState icon="podium" title={title} message={t(`results.sections.${section}.empty`)}>
          <Button label={t('results.backToResults')} onPress={returnToResults} />
        </EmptyState>
      )}
      <BulkDecisionDialog actions={actions.bulkDecision} />
      <AskAgainSheet
        isOpen={actions.isAskingAgain}
        overview={overview}
        sections={sections}
        onClose={actions.closeAskAgain}
      />
    </Screen>
  );
}

export function SectionGridScreen(): ReactNode {
  const { t } = useTranslation();
  const section = parseResultSection(useLocalSearchParams<{ section?: string }>().section);
  return (
    <ForcedDarkTheme>
      <OverviewLoader title={t(`results.sections.${section}.title`)}>
        {(overview) => <SectionGrid section={section} overview={overview} />}
      </OverviewLoader>
    </ForcedDarkTheme>
  );
}
