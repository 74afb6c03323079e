import type { ReactNode } from 'react';

import { GridSectionHeader } from '@/components/photo/GridSectionHeader';
import type { GridSelection } from '@/hooks/review/useGridSelection';
import { useTranslation, type Translator } from '@/i18n';
import type { SceneSection } from '@/services/review/sceneSections';

interface SceneHeaderProps {
  section: SceneSection;
  hasDate: boolean;
  selectedIds: GridSelection['selectedIds'];
  onSelectedChange: GridSelection['setPhotosSelected'];
}

function formatSceneTitle(
  { t, formatDate, formatTime }: Translator,
  startedAt: number | null,
  hasDate: boolean,
): string {
  if (startedAt === null) {
    return t('review.grid.undated');
  }
  return hasDate ? `${formatDate(startedAt)}, ${formatTime(startedAt)}` : formatTime(startedAt);
}

export function SceneHeader({
  section: { startedAt, photoIds },
  hasDate,
  selectedIds,
  onSelectedChange,
}: SceneHeaderProps): ReactNode {
  const translator = useTranslation();
  const { t } = translator;
  const isSelected = photoIds.every((photoId) => selectedIds?.has(photoId));
  const selectAction = {
    label: t(isSelected ? 'review.grid.deselectScene' : 'review.grid.selectScene'),
    onPress: () => onSelectedChange(photoIds, !isSelected),
  };

  return (
    <GridSectionHeader
      title={formatSceneTitle(translator, startedAt, hasDate)}
      detail={t('common.photoCount', { count: photoIds.length })}
      action={selectedIds ? selectAction : undefined}
    />
  );
}
