import { useRouter } from 'expo-router';
import { useCallback } from 'react';

import { useProjectState } from '@/hooks/useProjectStore';

export type ProjectRoute =
  | 'add-photos'
  | 'ai-review'
  | 'compare'
  | 'export'
  | 'grid'
  | 'notes'
  | 'results'
  | 'results/draft'
  | 'results/grid'
  | 'results/pager'
  | 'results/shortlist'
  | 'share'
  | 'share/add-photos';

type OpenProjectRoute = (route: ProjectRoute, params?: Record<string, string>) => void;

export function useOpenProjectRoute(): OpenProjectRoute {
  const router = useRouter();
  const projectId = useProjectState((state) => state.project.id);
  return useCallback(
    (route, params) => router.navigate({ pathname: `/projects/${projectId}/${route}`, params }),
    [router, projectId],
  );
}
