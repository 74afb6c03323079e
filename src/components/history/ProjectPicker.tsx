import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { AssetImage } from '@/components/photo/AssetImage';
import { Chip, RadioRow, RowGroup, Sheet } from '@/components/ui';
import type { ProjectSummary } from '@/database/projectSummaryRepository';
import { useTranslation } from '@/i18n';
import { createThemedStyles, RADII } from '@/theme';

interface ProjectPickerProps {
  projects: readonly ProjectSummary[];
  selectedProject: ProjectSummary;
  onSelect: (projectId: string) => void;
}

export function ProjectPicker({
  projects,
  selectedProject,
  onSelect,
}: ProjectPickerProps): ReactNode {
  const styles = useStyles();
  const { t, formatRelativeTime } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function selectProject(projectId: string): void {
    setIsOpen(false);
    onSelect(projectId);
  }

  return (
    <>
      <Chip
        label={selectedProject.title}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={t('history.chooseProject')} onClose={() => setIsOpen(false)}>
        <RowGroup role="radiogroup">
          {projects.map(({ id, title, photoCount, updatedAt, coverAssetId }) => (
            <RadioRow
              key={id}
              label={title}
              description={`${t('common.photoCount', { count: photoCount })} · ${formatRelativeTime(updatedAt)}`}
              leading={
                <View aria-hidden style={styles.cover}>
                  <AssetImage assetId={coverAssetId} size="thumbnail" />
                </View>
              }
              isSelected={id === selectedProject.id}
              onPress={() => selectProject(id)}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cover: {
    width: 48,
    height: 48,
    overflow: 'hidden',
    borderRadius: RADII.tile,
    backgroundColor: colors.fill,
  },
}));
