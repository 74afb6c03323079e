import type { ReactNode } from 'react';

import { Dialog } from '@/components/ui';
import type { ProjectSummary } from '@/database/projectSummaryRepository';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import { useTranslation } from '@/i18n';

interface DeleteProjectDialogProps {
  project: ProjectSummary;
  onClose: () => void;
}

export function DeleteProjectDialog({ project, onClose }: DeleteProjectDialogProps): ReactNode {
  const { t } = useTranslation();
  const { projects } = useServices();
  const showToast = useToast();
  const deletion = useAsyncAction(
    async () => {
      await projects.deleteProject(project.id);
      onClose();
      showToast({ message: t('projects.deletion.done') });
    },
    { errorDisplay: 'inline' },
  );

  return (
    <Dialog
      isOpen
      icon="trash-outline"
      title={t('projects.deletion.title', { title: project.title })}
      message={t(
        project.shareStatus === null
          ? 'projects.deletion.localMessage'
          : 'projects.deletion.sharedMessage',
      )}
      confirmLabel={t('common.delete')}
      isDestructive
      isPending={deletion.isPending}
      errorMessage={deletion.errorMessage}
      onConfirm={deletion.runAction}
      onCancel={onClose}
    />
  );
}
