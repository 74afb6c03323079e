import { memo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, ScreenWakeLock, Sheet, Text, Touchable } from '@/components/ui';
import { useOfflineDownload } from '@/hooks/reviewer/useOfflineDownload';
import { useReviewerSession, useReviewerState } from '@/hooks/reviewer/useReviewerSession';
import { useTranslation } from '@/i18n';
import { SIZES, SPACING } from '@/theme';

import { OfflineDownloadPanel } from './OfflineDownloadPanel';

/** `isHidden` hides the button and leaves its sheet open. */
export const OfflineDownloadButton = memo(function OfflineDownloadButton({
  isHidden,
}: {
  isHidden: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { shareId } = useReviewerSession();
  const photoCount = useReviewerState((state) => state.photosById.size);
  const { isRunning, isComplete, storedCount } = useOfflineDownload(shareId, photoCount);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const idleLabel = t(isComplete ? 'reviewer.download.complete' : 'reviewer.download.title');
  const label = isRunning
    ? t('reviewer.download.progress', { storedCount, photoCount })
    : idleLabel;

  return (
    <>
      {isRunning && <ScreenWakeLock />}
      {!isHidden && (
        <Touchable
          aria-label={label}
          feedback="opacity"
          onPress={() => setIsSheetOpen(true)}
          style={styles.button}
        >
          <Icon
            name={isComplete ? 'checkmark-circle' : 'arrow-down-circle-outline'}
            size={16}
            color={isComplete ? 'keepText' : 'text'}
          />
          <Text variant="caption" weight="medium">
            {label}
          </Text>
        </Touchable>
      )}
      <Sheet
        isOpen={isSheetOpen}
        title={t('reviewer.download.title')}
        onClose={() => setIsSheetOpen(false)}
      >
        <OfflineDownloadPanel
          shareId={shareId}
          photoCount={photoCount}
          onDone={() => setIsSheetOpen(false)}
        />
      </Sheet>
    </>
  );
});

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: SIZES.touchTarget,
    paddingLeft: SPACING.sm,
  },
});
