import { useTranslation } from '@/i18n';

import { useAsyncAction, type AsyncAction } from '../useAsyncAction';
import { useIsOnline } from '../useIsOnline';
import { useProjectState } from '../useProjectStore';
import { useServices } from '../useServices';
import { useToast } from '../useToast';

/** Returns the pull-to-refresh action. The project's layout does the periodic polling. */
export function useShareRefresh(): AsyncAction {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const projectId = useProjectState((state) => state.project.id);
  const isOnline = useIsOnline();
  const showToast = useToast();

  return useAsyncAction(async () => {
    if (isOnline) {
      await sharing.refreshShare(projectId);
    } else {
      showToast({ message: t('projects.offlineRefresh') });
    }
  });
}
