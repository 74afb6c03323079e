import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { Button, EmptyState, type IconName } from '@/components/ui';
import type { HistoryEventType } from '@/database/historyEventRepository';
import type { HistoryScope } from '@/database/historyRunRepository';
import { useTabBarPadding } from '@/hooks/useTabBarLayout';
import { useTranslation } from '@/i18n';

/** `subpath` is the project's screen that records events of the type. */
const EMPTY_STATES: Record<HistoryEventType | 'all', { icon: IconName; subpath: string }> = {
  all: { icon: 'time', subpath: '' },
  decision: { icon: 'heart', subpath: '' },
  vote: { icon: 'people', subpath: '/share' },
  ai_run: { icon: 'sparkles', subpath: '/ai-review' },
  export: { icon: 'download', subpath: '/export' },
};

export function EmptyTimeline({ projectId, type }: HistoryScope): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const paddingBottom = useTabBarPadding();
  const filter = type ?? 'all';
  const { icon, subpath } = EMPTY_STATES[filter];
  return (
    <EmptyState
      icon={icon}
      title={t(`history.empty.${filter}.title`)}
      message={t(`history.empty.${filter}.message`)}
      contentStyle={{ paddingBottom }}
    >
      <Button
        label={t(`history.empty.${filter}.action`)}
        onPress={() => router.navigate(`/projects/${projectId}${subpath}`)}
      />
    </EmptyState>
  );
}

export function NoProjects(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const paddingBottom = useTabBarPadding();
  return (
    <EmptyState
      icon="time"
      title={t('history.empty.noProjects.title')}
      message={t('history.empty.noProjects.message')}
      contentStyle={{ paddingBottom }}
    >
      <Button
        label={t('common.tabs.newProject')}
        icon="add"
        onPress={() => router.navigate('/new-project')}
      />
    </EmptyState>
  );
}
