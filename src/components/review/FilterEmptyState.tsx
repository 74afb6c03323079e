import type { ReactNode } from 'react';

import { Button, EmptyState, type ArtTone, type IconName } from '@/components/ui';
import { useOpenProjectRoute, type ProjectRoute } from '@/hooks/review/useOpenProjectRoute';
import { useReviewSession, useReviewState } from '@/hooks/review/useReviewSession';
import { useProjectState } from '@/hooks/useProjectStore';
import { useTranslation, type TranslationKey } from '@/i18n';
import type { PhotoFilter } from '@/store/photoFilters';
import { listPhotos } from '@/store/projectStore';

interface EmptyStateContent {
  icon: IconName;
  tone: ArtTone;
  link?: { labelKey: TranslationKey; route: ProjectRoute };
}

const AI_REVIEW_LINK = { labelKey: 'review.actions.runAiReview', route: 'ai-review' } as const;

const CONTENT_BY_FILTER: Record<PhotoFilter, EmptyStateContent> = {
  all: {
    icon: 'images',
    tone: 'accent',
    link: { labelKey: 'review.actions.addPhotos', route: 'add-photos' },
  },
  undecided: {
    icon: 'checkmark-done',
    tone: 'success',
    link: { labelKey: 'review.actions.seeResults', route: 'results' },
  },
  kept: { icon: 'heart', tone: 'success' },
  skipped: { icon: 'close', tone: 'neutral' },
  blurry: { icon: 'water', tone: 'warning', link: AI_REVIEW_LINK },
  similar: { icon: 'copy', tone: 'accent', link: AI_REVIEW_LINK },
  hasNotes: {
    icon: 'chatbubble',
    tone: 'accent',
    link: { labelKey: 'review.actions.invitePeople', route: 'share' },
  },
};

export function FilterEmptyState(): ReactNode {
  const { t } = useTranslation();
  const openRoute = useOpenProjectRoute();
  const { selectFilter } = useReviewSession();
  const filter = useReviewState((state) => state.filter);
  const isFullyAnalyzed = useProjectState((state) => listPhotos(state).every(({ hint }) => hint));
  const content = CONTENT_BY_FILTER[filter];
  const link = content.link === AI_REVIEW_LINK && isFullyAnalyzed ? undefined : content.link;

  return (
    <EmptyState
      icon={content.icon}
      tone={content.tone}
      title={t(`review.empty.${filter}.title`)}
      message={t(`review.empty.${filter}.message`)}
    >
      {link && <Button label={t(link.labelKey)} onPress={() => openRoute(link.route)} />}
      {filter !== 'all' && (
        <Button
          label={t('review.actions.showAll')}
          variant={link ? 'text' : 'secondary'}
          onPress={() => selectFilter('all')}
        />
      )}
    </EmptyState>
  );
}
