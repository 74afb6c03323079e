import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useTranslation } from '@/i18n';

import { useAsyncAction, type AsyncAction } from '../useAsyncAction';
import { useIsOnline } from '../useIsOnline';
import { useServices } from '../useServices';
import { useToast } from '../useToast';

/**
 * Fetches every review's state when the screen gains focus, and when the app returns to the
 * foreground or reconnects on it. Returns the pull-to-refresh action.
 */
export function useProjectRefresh(): AsyncAction {
  const { t } = useTranslation();
  const { sharing, joinedReviews, deviceStatus } = useServices();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const refreshReviews = useCallback(
    () => Promise.all([sharing.refreshAllShares(), joinedReviews.refreshAllReviews()]),
    [sharing, joinedReviews],
  );

  useFocusEffect(
    useCallback(() => {
      void refreshReviews();
      return deviceStatus.subscribe(({ isForeground }) => {
        if (isForeground) {
          void refreshReviews();
        }
      });
    }, [deviceStatus, refreshReviews]),
  );

  return useAsyncAction(async () => {
    if (isOnline) {
      await Promise.all([sharing.flushOutbox(), joinedReviews.flushOutbox(), refreshReviews()]);
    } else {
      showToast({ message: t('projects.offlineRefresh') });
    }
  });
}
