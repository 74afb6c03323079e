import { useProjectState } from '@/hooks/useProjectStore';
import { useTranslation } from '@/i18n';

/** Returns "64 of 80 kept", or "64 kept" when the project has no target. */
export function useKeptLabel(): string {
  const { t } = useTranslation();
  const keptCount = useProjectState((state) => state.filterCounts.kept);
  const targetCount = useProjectState((state) => state.project.targetCount);
  return targetCount === null
    ? t('review.keptCount', { count: keptCount })
    : t('review.keptOfTarget', { keptCount, targetCount });
}
