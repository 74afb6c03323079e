import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { ErrorState, Notice } from '@/components/ui';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/hooks/useServices';
import { useTranslation } from '@/i18n';
import type { PhotoPicker } from '@/services/projects/photoPicker';
import { SPACING } from '@/theme';

import { LibraryEmptyState } from './LibraryEmptyState';
import { LibraryGrid } from './LibraryGrid';
import { LibrarySkeleton } from './LibrarySkeleton';

interface LibraryContentProps {
  picker: PhotoPicker;
  isLimited: boolean;
}

/** Memoised, so that typing a title or selecting a photo does not render the grid again. */
export const LibraryContent = memo(function LibraryContent({
  picker,
  isLimited,
}: LibraryContentProps): ReactNode {
  const { t } = useTranslation();
  const { photoLibrary } = useServices().platform;
  const { runAction: manageAccess } = useAsyncAction(() =>
    photoLibrary.presentLimitedAccessPicker(),
  );
  const { loader } = picker;
  const { assets, filter, status } = useStore(loader.store);

  if (assets.length > 0) {
    const limitedNotice = (
      <Notice
        icon="eye-outline"
        message={t('library.permission.limitedMessage')}
        action={{ label: t('library.permission.manageSelection'), onPress: manageAccess }}
        style={styles.notice}
      />
    );
    const failureNotice = (
      <Notice
        tone="danger"
        message={t('library.pageFailed')}
        action={{ label: t('common.retry'), onPress: loader.reloadPages }}
        style={styles.notice}
      />
    );
    return (
      <LibraryGrid
        picker={picker}
        header={isLimited ? limitedNotice : null}
        footer={status === 'failed' ? failureNotice : null}
      />
    );
  }

  switch (status) {
    case 'loading':
      return <LibrarySkeleton />;
    case 'failed':
      return <ErrorState error={null} onRetry={loader.reloadPages} />;
    case 'loaded':
      return (
        <LibraryEmptyState
          isFiltered={filter.album !== null || filter.dayRange !== null}
          isLimited={isLimited}
          onClearFilter={() => loader.updateFilter({ album: null, dayRange: null })}
          onManageAccess={manageAccess}
        />
      );
  }
});

const styles = StyleSheet.create({
  notice: { marginHorizontal: SPACING.lg, marginTop: SPACING.sm },
});
