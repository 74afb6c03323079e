import type { ReactNode } from 'react';

import { Dialog, Notice } from '@/components/ui';
import type { JoinedReview } from '@/database/joinedReviewRepository';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import { useTranslation } from '@/i18n';
import { countUnsentChanges } from '@/services/joinedReviews/reviewStatus';

interface RemoveReviewDialogProps {
  review: JoinedReview;
  onClose: () => void;
}

export function RemoveReviewDialog({ review, onClose }: RemoveReviewDialogProps): ReactNode {
  const { t } = useTranslation();
  const { joinedReviews } = useServices();
  const showToast = useToast();
  const unsentCount = countUnsentChanges(review);
  const removal = useAsyncAction(
    async () => {
      await joinedReviews.removeReview(review.id);
      onClose();
      showToast({ message: t('projects.removal.done') });
    },
    { errorDisplay: 'inline' },
  );

  return (
    <Dialog
      isOpen
      icon="trash-outline"
      title={t('projects.removal.title', { title: review.title })}
      message={t('projects.removal.message')}
      confirmLabel={t('projects.removal.confirm')}
      isDestructive
      isPending={removal.isPending}
      errorMessage={removal.errorMessage}
      onConfirm={removal.runAction}
      onCancel={onClose}
    >
      {unsentCount > 0 && (
        <Notice
          tone="warning"
          message={t('projects.removal.unsentWarning', { count: unsentCount })}
        />
      )}
    </Dialog>
  );
}
