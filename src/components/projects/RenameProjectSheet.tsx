import type { ReactNode } from 'react';

import { Button, Notice, Sheet } from '@/components/ui';
import { useTitleInput } from '@/hooks/projects/useTitleInput';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/hooks/useServices';
import { useTranslation } from '@/i18n';

import { TitleField } from './TitleField';

interface RenameFormProps {
  project: { id: string; title: string };
  onClose: () => void;
}

function RenameForm({ project, onClose }: RenameFormProps): ReactNode {
  const { t } = useTranslation();
  const { projects } = useServices();
  const titleInput = useTitleInput(project.title);
  const {
    runAction: saveTitle,
    isPending,
    errorMessage,
  } = useAsyncAction(
    async () => {
      if (titleInput.validateTitle()) {
        await projects.renameProject(project.id, titleInput.title);
        onClose();
      }
    },
    { errorDisplay: 'inline' },
  );

  return (
    <>
      <TitleField input={titleInput} autoFocus onSubmitEditing={() => saveTitle()} />
      {errorMessage !== null && <Notice tone="danger" message={errorMessage} />}
      <Button label={t('common.save')} isLoading={isPending} onPress={saveTitle} />
    </>
  );
}

interface RenameProjectSheetProps {
  /** Null closes the sheet. */
  project: RenameFormProps['project'] | null;
  onClose: () => void;
}

export function RenameProjectSheet({ project, onClose }: RenameProjectSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet
      isOpen={project !== null}
      title={t('projects.renameTitle')}
      isDismissible={false}
      onClose={onClose}
    >
      {project && <RenameForm project={project} onClose={onClose} />}
    </Sheet>
  );
}
