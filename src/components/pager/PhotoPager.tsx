import { useCallback, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui';
import type { Decision } from '@/database/photoRepository';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { usePreference } from '@/hooks/usePreference';
import { useServices } from '@/hooks/useServices';
import { useStableCallback } from '@/hooks/useStableCallback';
import { useTranslation } from '@/i18n';
import { SPACING } from '@/theme';

import { CardStack, type CardStackHandle } from './CardStack';
import { DecisionBar } from './DecisionBar';
import { PagerControls } from './PagerControls';
import type { Size, SwipeDecision } from './pagerGeometry';
import type { RenderImage } from './PhotoCard';
import { SwipeTutorial } from './SwipeTutorial';
import { ThumbnailStrip } from './ThumbnailStrip';
import { useFullScreen } from './useFullScreen';

export interface PhotoPagerProps {
  photoIds: readonly string[];
  /** Null, or an id that is not listed, shows `summary`. */
  currentPhotoId: string | null;
  currentDecision: Decision;
  /** Must update `currentPhotoId` synchronously. Also called after each `onDecide`. */
  onCurrentPhotoChange: (photoId: string | null) => void;
  onDecide: (photoId: string, decision: SwipeDecision) => void;
  canUndo: boolean;
  onUndo: () => void;
  /** This and the next two functions need stable identities, or every image renders again. */
  renderImage: RenderImage;
  renderThumbnail: (photoId: string) => ReactNode;
  /** Gives a card its shape before its image has loaded. */
  getImageSize?: (photoId: string) => Size | undefined;
  header: ReactNode;
  /** Shown below the current photo. */
  details?: ReactNode;
  footer?: ReactNode;
  summary: ReactNode;
  /** Replaces everything between `header` and `footer` while `photoIds` is empty. */
  emptyState?: ReactNode;
}

/** The body of a deciding screen. Full screen hides everything but the photo. */
export function PhotoPager(props: PhotoPagerProps): ReactNode {
  const { photoIds, currentPhotoId, onCurrentPhotoChange, emptyState } = props;
  const { t } = useTranslation();
  const { platform, preferences } = useServices();
  const hasSeenTutorial = usePreference('hasSeenSwipeTutorial');
  const { runAction: dismissTutorial } = useAsyncAction(() =>
    preferences.updatePreferences({ hasSeenSwipeTutorial: true }),
  );

  const listedIndex = currentPhotoId === null ? -1 : photoIds.indexOf(currentPhotoId);
  const hasPhoto = listedIndex >= 0;
  const currentIndex = hasPhoto ? listedIndex : photoIds.length;
  const isEmpty = photoIds.length === 0;
  const [isFullScreen, toggleFullScreen] = useFullScreen(hasPhoto);

  const stackRef = useRef<CardStackHandle>(null);
  const decideCurrentCard = useCallback(
    (decision: SwipeDecision) => stackRef.current?.decideCurrentCard(decision),
    [],
  );
  const showIndex = useStableCallback((index: number) =>
    onCurrentPhotoChange(photoIds[index] ?? null),
  );
  const handleUndo = useStableCallback(() => {
    platform.haptics.playEffect('selection');
    props.onUndo();
  });

  function handleDecide(index: number, decision: SwipeDecision): void {
    const photoId = photoIds[index];
    if (photoId === undefined) {
      return;
    }
    platform.haptics.playEffect('impact');
    if (!hasSeenTutorial) {
      void dismissTutorial();
    }
    props.onDecide(photoId, decision);
    showIndex(index + 1);
  }

  return (
    <>
      {!isFullScreen && props.header}
      <View style={styles.viewport}>
        {!hasPhoto && (isEmpty && emptyState ? emptyState : props.summary)}
        <CardStack
          ref={stackRef}
          photoIds={photoIds}
          currentIndex={currentIndex}
          currentDecision={props.currentDecision}
          isFullScreen={isFullScreen}
          renderImage={props.renderImage}
          getImageSize={props.getImageSize}
          onDecide={handleDecide}
          onIndexChange={showIndex}
          onToggleFullScreen={toggleFullScreen}
        />
        {hasPhoto && !hasSeenTutorial && <SwipeTutorial onDismiss={dismissTutorial} />}
        {isFullScreen && (
          <IconButton
            icon="contract-outline"
            label={t('review.pager.exitFullScreen')}
            color="onDarkOverlay"
            background="darkOverlay"
            onPress={toggleFullScreen}
            style={styles.exitButton}
          />
        )}
      </View>
      <View style={isFullScreen && styles.hidden}>
        {hasPhoto && props.details}
        <PagerControls>
          {/* Unmounted in full screen, because a hidden native scroll view loses its offset. */}
          {!isEmpty && !isFullScreen && (
            <>
              <ThumbnailStrip
                photoIds={photoIds}
                currentIndex={currentIndex}
                renderThumbnail={props.renderThumbnail}
                onSelect={showIndex}
              />
              <DecisionBar
                canDecide={hasPhoto}
                canUndo={props.canUndo}
                onDecide={decideCurrentCard}
                onUndo={handleUndo}
              />
            </>
          )}
          {props.footer}
        </PagerControls>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, marginTop: SPACING.xs },
  hidden: { display: 'none' },
  exitButton: { position: 'absolute', top: SPACING.xs, right: SPACING.md },
});
