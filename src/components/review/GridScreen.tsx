import { useMemo, type ReactNode } from 'react';

import { Screen, TopBar } from '@/components/ui';
import { useGridSelection, type GridSelection } from '@/hooks/review/useGridSelection';
import { useKeptLabel } from '@/hooks/review/useKeptLabel';
import { useReviewState } from '@/hooks/review/useReviewSession';
import { useSceneSections } from '@/hooks/review/useSceneSections';
import { useProjectState } from '@/hooks/useProjectStore';
import { useTranslation } from '@/i18n';
import { ForcedDarkTheme } from '@/theme';

import { FilterBar } from './FilterBar';
import { FilterEmptyState } from './FilterEmptyState';
import { SceneGrid } from './SceneGrid';
import { SelectionBar } from './SelectionBar';

interface GridTopBarProps {
  photoIds: readonly string[];
  selection: GridSelection;
}

function GridTopBar({ photoIds, selection }: GridTopBarProps): ReactNode {
  const { t } = useTranslation();
  const title = useProjectState((state) => state.project.title);
  const keptLabel = useKeptLabel();
  const isDisabled = photoIds.length === 0;

  if (selection.selectedIds === null) {
    const action = {
      label: t('review.grid.select'),
      onPress: selection.startSelection,
      isDisabled,
    };
    return <TopBar title={title} subtitle={keptLabel} action={action} />;
  }

  const isAllSelected = !isDisabled && selection.selectedCount === photoIds.length;
  return (
    <TopBar
      title={t('review.grid.selectedCount', { count: selection.selectedCount })}
      subtitle={keptLabel}
      backIcon="close"
      onBack={selection.endSelection}
      action={{
        label: t(isAllSelected ? 'review.grid.deselectAll' : 'review.grid.selectAll'),
        onPress: () => selection.setPhotosSelected(photoIds, !isAllSelected),
        isDisabled,
      }}
    />
  );
}

function GridContent(): ReactNode {
  const filter = useReviewState((state) => state.filter);
  const sections = useSceneSections();
  const photoIds = useMemo(() => sections.flatMap((section) => section.photoIds), [sections]);
  const selection = useGridSelection(photoIds);
  const { selectedIds, selectedCount, decideSelection } = selection;

  return (
    <Screen
      isEdgeToEdge
      header={<GridTopBar photoIds={photoIds} selection={selection} />}
      footer={
        selectedIds && <SelectionBar isDisabled={selectedCount === 0} onDecide={decideSelection} />
      }
    >
      <FilterBar />
      {sections.length > 0 ? (
        <SceneGrid key={filter} sections={sections} selection={selection} />
      ) : (
        <FilterEmptyState />
      )}
    </Screen>
  );
}

export function GridScreen(): ReactNode {
  return (
    <ForcedDarkTheme>
      <GridContent />
    </ForcedDarkTheme>
  );
}
