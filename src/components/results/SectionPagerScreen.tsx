import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { ProjectPager } from '@/components/review/ProjectPager';
import { Button, EmptyState, Screen, TopBar } from '@/components/ui';
import { useReturnToResults } from '@/hooks/results/useReturnToResults';
import { useKeptLabel } from '@/hooks/review/useKeptLabel';
import { useProjectStore } from '@/hooks/useProjectStore';
import { useTranslation } from '@/i18n';
import {
  buildResultSections,
  parseResultSection,
  type ResultSection,
} from '@/services/results/resultSections';
import type { ResultsOverview } from '@/services/results/resultsOverview';
import { listMatchingPhotoIds } from '@/services/review/reviewSession';
import { listPhotos, type ProjectState } from '@/store/projectStore';
import { ForcedDarkTheme } from '@/theme';

import { OverviewLoader } from './OverviewLoader';

interface SectionPagerProps {
  section: ResultSection | 'shortlist';
  overview: ResultsOverview;
  title: string;
  initialPhotoId: string | undefined;
}

function listSectionPhotoIds(
  state: ProjectState,
  { section, overview }: SectionPagerProps,
): readonly string[] {
  if (section === 'shortlist') {
    return listMatchingPhotoIds(state, 'kept');
  }
  const { sharedPhotoIds, reviewers } = overview;
  return buildResultSections(listPhotos(state), sharedPhotoIds, reviewers.length)[section];
}

/** Lists the photos once, so that neither a decision nor a new vote moves the current one. */
function SectionPager(props: SectionPagerProps): ReactNode {
  const { t } = useTranslation();
  const store = useProjectStore();
  const returnToResults = useReturnToResults();
  const keptLabel = useKeptLabel();
  const [photoIds] = useState(() => listSectionPhotoIds(store.getState(), props));
  const [currentPhotoId, setCurrentPhotoId] = useState(
    () => photoIds.find((photoId) => photoId === props.initialPhotoId) ?? photoIds[0] ?? null,
  );
  const position = currentPhotoId === null ? photoIds.length : photoIds.indexOf(currentPhotoId) + 1;
  const positionLabel = t('review.position', { position, total: photoIds.length });

  return (
    <Screen>
      <ProjectPager
        photoIds={photoIds}
        currentPhotoId={currentPhotoId}
        onCurrentPhotoChange={setCurrentPhotoId}
        header={<TopBar title={props.title} subtitle={`${positionLabel} · ${keptLabel}`} />}
        summary={
          <EmptyState
            icon="podium"
            hasCheckmark
            title={t('review.summary.endTitle')}
            message={t('results.endOfList')}
          >
            <Button label={t('results.backToResults')} onPress={returnToResults} />
          </EmptyState>
        }
      />
    </Screen>
  );
}

export function SectionPagerScreen(): ReactNode {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ section?: string; photoId?: string }>();
  const section = params.section === 'shortlist' ? 'shortlist' : parseResultSection(params.section);
  const title = t(
    section === 'shortlist' ? 'results.shortlist.title' : `results.sections.${section}.title`,
  );

  return (
    <ForcedDarkTheme>
      <OverviewLoader title={title}>
        {(overview) => (
          <SectionPager
            section={section}
            overview={overview}
            title={title}
            initialPhotoId={params.photoId}
          />
        )}
      </OverviewLoader>
    </ForcedDarkTheme>
  );
}
