import { memo, useDeferredValue, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { PhotoSuggestion } from '@/components/hints/PhotoSuggestion';
import { Badge } from '@/components/ui';
import { useOpenProjectRoute } from '@/hooks/review/useOpenProjectRoute';
import { useProjectState } from '@/hooks/useProjectStore';
import { useTranslation } from '@/i18n';
import { getPhoto } from '@/store/projectStore';
import { SIZES, SPACING } from '@/theme';

import { DetailChipButton } from './DetailChipButton';
import { HintChips } from './HintChips';
import { PhotoTally } from './PhotoTally';
import { ScrollEdgeFade } from './ScrollEdgeFade';

const CHIP_GAP = 6;

const DetailChips = memo(function DetailChips({ photoId }: { photoId: string }): ReactNode {
  const { t, formatNumber } = useTranslation();
  const openRoute = useOpenProjectRoute();
  // Omits `decision`, so that deciding does not render the chips of the photo that is leaving.
  const photo = useProjectState(
    useShallow((state) => {
      const { decision, ...details } = getPhoto(state, photoId);
      return details;
    }),
  );

  return (
    <>
      <View style={styles.hintArea}>
        <ScrollView
          horizontal
          tabIndex={0}
          alwaysBounceHorizontal={false}
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.hints}
        >
          <HintChips photo={photo} />
        </ScrollView>
        <ScrollEdgeFade width={SPACING.lg} />
      </View>
      <PhotoTally photo={photo} />
      {photo.noteCount > 0 && (
        <DetailChipButton
          label={t('review.chips.notes', { count: photo.noteCount })}
          onPress={() => openRoute('notes', { photoId })}
        >
          <Badge label={formatNumber(photo.noteCount)} icon="chatbubble-outline" />
        </DetailChipButton>
      )}
    </>
  );
});

/**
 * The chip row keeps its height when it is empty, so that the photo does not move when votes arrive.
 * The chips follow the photo in a deferred render.
 */
export function PhotoDetails({ photoId }: { photoId: string }): ReactNode {
  const deferredPhotoId = useDeferredValue<string | null>(photoId, null);
  return (
    <>
      <PhotoSuggestion photoId={photoId} />
      <View style={styles.details}>
        {deferredPhotoId !== null && <DetailChips photoId={deferredPhotoId} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  details: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: CHIP_GAP,
    minHeight: SIZES.touchTarget,
    paddingRight: SPACING.lg,
  },
  hintArea: { flex: 1 },
  hints: {
    alignItems: 'center',
    gap: CHIP_GAP,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.lg,
  },
});
