import type { ReactNode } from 'react';

import { Button } from '@/components/ui';
import type { Shortlist } from '@/hooks/results/useShortlist';
import { useShareAction } from '@/hooks/share/useShareAction';
import { useProjectState } from '@/hooks/useProjectStore';
import { useServices } from '@/hooks/useServices';
import { useTranslation } from '@/i18n';

interface PublicationButtonsProps {
  shortlist: Shortlist;
  isDisabled: boolean;
  onPublished: () => void;
}

export function PublicationButtons({
  shortlist: { publishableIds, status },
  isDisabled,
  onPublished,
}: PublicationButtonsProps): ReactNode {
  const { t } = useTranslation();
  const { sharing, platform } = useServices();
  const projectId = useProjectState((state) => state.project.id);
  const publishing = useShareAction(async () => {
    await sharing.publishShortlist(projectId, publishableIds);
    platform.haptics.playEffect('success');
    onPublished();
  });
  const unpublishing = useShareAction(() => sharing.unpublishShortlist(projectId), {
    successMessage: t('results.shortlist.unpublished'),
  });

  return (
    <>
      {status !== 'published' && (
        <Button
          icon="paper-plane-outline"
          label={t(
            status === 'outdated' ? 'results.shortlist.update' : 'results.shortlist.publish',
          )}
          isDisabled={isDisabled || publishableIds.length === 0 || unpublishing.isPending}
          isLoading={publishing.isPending}
          onPress={publishing.runAction}
        />
      )}
      {status !== 'unpublished' && (
        <Button
          variant="dangerText"
          label={t('results.shortlist.unpublish')}
          isDisabled={isDisabled || publishing.isPending}
          isLoading={unpublishing.isPending}
          onPress={unpublishing.runAction}
        />
      )}
    </>
  );
}
