import { useState, type ReactNode } from 'react';

import { LockedFeature } from '@/components/pro/LockedFeature';
import { Screen, TabHeader } from '@/components/ui';
import type { HistoryEventType } from '@/database/historyEventRepository';
import { useHistoryProjects } from '@/hooks/history/useHistoryProjects';
import { useIsPro } from '@/hooks/pro/useIsPro';
import { useProjectRefresh } from '@/hooks/projects/useProjectRefresh';
import { useTabBarPadding } from '@/hooks/useTabBarLayout';
import { useTranslation } from '@/i18n';

import { NoProjects } from './EmptyTimeline';
import { HistoryLoadState } from './HistoryLoadState';
import { ProjectPicker } from './ProjectPicker';
import { TimelineList } from './TimelineList';
import { TypeFilterBar } from './TypeFilterBar';

function LockedHistory(): ReactNode {
  const { t } = useTranslation();
  const paddingBottom = useTabBarPadding();
  return (
    <Screen isEdgeToEdge header={<TabHeader title={t('common.tabs.history')} />}>
      <LockedFeature feature="history" contentStyle={{ paddingBottom }} />
    </Screen>
  );
}

function ProjectHistory(): ReactNode {
  const { t } = useTranslation();
  const projectsState = useHistoryProjects();
  const refresh = useProjectRefresh();
  const [selectedProjectId, setSelectedProjectId] = useState<string | null>(null);
  const [type, setType] = useState<HistoryEventType | null>(null);
  const projects = projectsState.status === 'loaded' ? projectsState.data : [];
  const project = projects.find(({ id }) => id === selectedProjectId) ?? projects[0];
  const picker = project && (
    <ProjectPicker projects={projects} selectedProject={project} onSelect={setSelectedProjectId} />
  );

  return (
    <Screen isEdgeToEdge header={<TabHeader title={t('common.tabs.history')} trailing={picker} />}>
      {(project || projectsState.status === 'loading') && (
        <TypeFilterBar selectedType={type} onSelect={setType} />
      )}
      <HistoryLoadState state={projectsState}>
        {() =>
          project ? (
            <TimelineList
              key={`${project.id}:${type}`}
              scope={{ projectId: project.id, type }}
              refresh={refresh}
            />
          ) : (
            <NoProjects />
          )
        }
      </HistoryLoadState>
    </Screen>
  );
}

export function HistoryScreen(): ReactNode {
  return useIsPro() ? <ProjectHistory /> : <LockedHistory />;
}
