import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { LibraryPermissionGate } from '@/components/library/LibraryPermissionGate';
import { PhotoPickerView } from '@/components/library/PhotoPickerView';
import { usePhotoPicker } from '@/hooks/library/usePhotoPicker';
import { useNewProjectForm } from '@/hooks/projects/useNewProjectForm';
import { useTranslation } from '@/i18n';
import { SPACING } from '@/theme';

import { TitleField } from './TitleField';

function NewProjectForm({ isLimited }: { isLimited: boolean }): ReactNode {
  const { t } = useTranslation();
  const picker = usePhotoPicker();
  const { titleInput, selectedCount, discardGuard, submission } = useNewProjectForm(picker);

  return (
    <PhotoPickerView
      picker={picker}
      screenTitle={t('common.tabs.newProject')}
      isLimited={isLimited}
      discardGuard={discardGuard}
      submitLabel={
        selectedCount === 0
          ? t('projects.create.prompt')
          : t('projects.create.confirm', { count: selectedCount })
      }
      isSubmitting={submission.isPending}
      onSubmit={submission.runAction}
    >
      <TitleField input={titleInput} style={styles.titleField} />
    </PhotoPickerView>
  );
}

export function NewProjectScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <LibraryPermissionGate screenTitle={t('common.tabs.newProject')}>
      {(isLimited) => <NewProjectForm isLimited={isLimited} />}
    </LibraryPermissionGate>
  );
}

const styles = StyleSheet.create({
  titleField: { marginHorizontal: SPACING.lg, marginTop: SPACING.xs, marginBottom: SPACING.sm },
});
