import type { ReactNode } from 'react';

import { Button, EmptyState } from '@/components/ui';
import { useTranslation } from '@/i18n';

interface LibraryEmptyStateProps {
  isFiltered: boolean;
  isLimited: boolean;
  onClearFilter: () => void;
  onManageAccess: () => void;
}

export function LibraryEmptyState({
  isFiltered,
  isLimited,
  onClearFilter,
  onManageAccess,
}: LibraryEmptyStateProps): ReactNode {
  const { t } = useTranslation();
  if (isFiltered) {
    return (
      <EmptyState
        icon="calendar"
        title={t('library.empty.filterTitle')}
        message={t('library.empty.filterMessage')}
      >
        <Button
          label={t('library.empty.clearFilter')}
          variant="secondary"
          onPress={onClearFilter}
        />
      </EmptyState>
    );
  }
  if (isLimited) {
    return (
      <EmptyState
        icon="images"
        title={t('library.empty.limitedTitle')}
        message={t('library.empty.limitedMessage')}
      >
        <Button label={t('library.permission.manageSelection')} onPress={onManageAccess} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="camera"
      title={t('library.empty.libraryTitle')}
      message={t('library.empty.libraryMessage')}
    />
  );
}
