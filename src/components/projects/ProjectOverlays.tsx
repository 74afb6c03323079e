import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { Row, RowGroup, Sheet } from '@/components/ui';
import { useTranslation } from '@/i18n';
import type { ProjectListItem } from '@/services/projects/projectList';

import { DeleteProjectDialog } from './DeleteProjectDialog';
import { RemoveReviewDialog } from './RemoveReviewDialog';
import { RenameProjectSheet } from './RenameProjectSheet';

export interface ProjectOverlay {
  type: 'menu' | 'rename' | 'delete';
  item: ProjectListItem;
}

interface ProjectOverlaysProps {
  overlay: ProjectOverlay | null;
  onChange: (overlay: ProjectOverlay | null) => void;
}

interface ProjectMenuProps extends Pick<ProjectOverlaysProps, 'onChange'> {
  item: ProjectListItem;
}

function ProjectMenu({ item, onChange }: ProjectMenuProps): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const isOwnProject = item.kind === 'project';

  function openAddPhotos(): void {
    onChange(null);
    router.navigate(`/projects/${item.id}/add-photos`);
  }

  return (
    <RowGroup>
      {isOwnProject && (
        <Row
          icon="create-outline"
          label={t('projects.menu.rename')}
          onPress={() => onChange({ type: 'rename', item })}
        />
      )}
      {isOwnProject && (
        <Row icon="images-outline" label={t('projects.addPhotos.title')} onPress={openAddPhotos} />
      )}
      <Row
        icon="trash-outline"
        label={t(isOwnProject ? 'projects.menu.delete' : 'projects.menu.remove')}
        isDestructive
        onPress={() => onChange({ type: 'delete', item })}
      />
    </RowGroup>
  );
}

/** The sheets and dialogs of the project list. At most one is open. */
export function ProjectOverlays({ overlay, onChange }: ProjectOverlaysProps): ReactNode {
  const menuItem = overlay?.type === 'menu' ? overlay.item : null;
  const itemToRename = overlay?.type === 'rename' ? overlay.item : null;
  const itemToDelete = overlay?.type === 'delete' ? overlay.item : null;
  const closeOverlay = (): void => onChange(null);

  return (
    <>
      <Sheet isOpen={menuItem !== null} title={menuItem?.title ?? ''} onClose={closeOverlay}>
        {menuItem && <ProjectMenu item={menuItem} onChange={onChange} />}
      </Sheet>
      <RenameProjectSheet project={itemToRename} onClose={closeOverlay} />
      {itemToDelete?.kind === 'project' && (
        <DeleteProjectDialog project={itemToDelete} onClose={closeOverlay} />
      )}
      {itemToDelete?.kind === 'joinedReview' && (
        <RemoveReviewDialog review={itemToDelete} onClose={closeOverlay} />
      )}
    </>
  );
}
