import { isSameDay } from 'date-fns/isSameDay';
import { useRouter } from 'expo-router';
import { useCallback, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PhotoGrid } from '@/components/photo/PhotoGrid';
import { Button } from '@/components/ui';
import type { GridSelection } from '@/hooks/review/useGridSelection';
import { useOpenProjectRoute } from '@/hooks/review/useOpenProjectRoute';
import { useReviewSession, useReviewState } from '@/hooks/review/useReviewSession';
import { useProjectState } from '@/hooks/useProjectStore';
import { useStableCallback } from '@/hooks/useStableCallback';
import { useTranslation } from '@/i18n';
import type { SceneSection } from '@/services/review/sceneSections';
import { SPACING } from '@/theme';

import { ProjectTile } from './ProjectTile';
import { SceneHeader } from './SceneHeader';

interface SceneGridProps {
  sections: readonly SceneSection[];
  selection: GridSelection;
}

function hasSeveralDays(sections: readonly SceneSection[]): boolean {
  const startTimes = sections.flatMap(({ startedAt }) => startedAt ?? []);
  return !isSameDay(startTimes[0] ?? 0, startTimes.at(-1) ?? 0);
}

export function SceneGrid({ sections, selection }: SceneGridProps): ReactNode {
  const { selectedIds, setPhotosSelected } = selection;
  const { t } = useTranslation();
  const router = useRouter();
  const openRoute = useOpenProjectRoute();
  const insets = useSafeAreaInsets();
  const { showPhoto } = useReviewSession();
  const projectId = useProjectState((state) => state.project.id);
  const currentPhotoId = useReviewState((state) => state.currentPhotoId);
  const hasDates = hasSeveralDays(sections);

  const openPhoto = useStableCallback((photoId: string) => {
    showPhoto(photoId);
    router.dismissTo(`/projects/${projectId}`);
  });

  const renderTile = useCallback(
    (photoId: string) => (
      <ProjectTile
        photoId={photoId}
        isSelected={selectedIds?.has(photoId)}
        onOpen={openPhoto}
        onSelectedChange={setPhotosSelected}
      />
    ),
    [selectedIds, openPhoto, setPhotosSelected],
  );

  const renderHeader = useCallback(
    (section: SceneSection) => (
      <SceneHeader
        section={section}
        hasDate={hasDates}
        selectedIds={selectedIds}
        onSelectedChange={setPhotosSelected}
      />
    ),
    [hasDates, selectedIds, setPhotosSelected],
  );

  return (
    <PhotoGrid
      sections={sections}
      renderTile={renderTile}
      renderHeader={renderHeader}
      initialPhotoId={currentPhotoId}
      ListFooterComponent={
        selectedIds ? null : (
          <Button
            label={t('review.actions.addPhotos')}
            icon="add"
            variant="secondary"
            onPress={() => openRoute('add-photos')}
            style={[styles.addButton, { marginBottom: insets.bottom + SPACING.lg }]}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({ addButton: { margin: SPACING.lg } });
