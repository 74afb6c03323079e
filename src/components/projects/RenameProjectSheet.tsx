import type { ReactNode } from 'react';

import { Button, FormSheet } from '@/components/ui';
import { useTitleInput } from '@/hooks/projects/useTitleInput';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/hooks/useServices';
import { useTranslation } from '@/i18n';

import { TitleField } from './TitleField';

interface RenameProjectSheetProps {
  /** Null closes the sheet. */
  project: { id: string; title: string } | null;
  onClose: () => void;
}

export function RenameProjectSheet({ project, onClose }: RenameProjectSheetProps): ReactNode {
  const { t } = useTranslation();
  const { projects } = useServices();
  const titleInput = useTitleInput(project?.title ?? '');

  function closeSheet(): void {
    titleInput.resetTitle();
    onClose();
  }

  const submission = useAsyncAction(async () => {
    if (project && titleInput.validateTitle()) {
      await projects.renameProject(project.id, titleInput.title);
      closeSheet();
    }
  });

  return (
    <FormSheet
      isOpen={project !== null}
      title={t('projects.renameTitle')}
      hasChanges={titleInput.hasChanges}
      onClose={closeSheet}
    >
      <TitleField input={titleInput} autoFocus onSubmitEditing={() => submission.runAction()} />
      <Button
        label={t('common.save')}
        isLoading={submission.isPending}
        onPress={submission.runAction}
      />
    </FormSheet>
  );
}
