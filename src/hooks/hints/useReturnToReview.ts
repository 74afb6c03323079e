import { useRouter } from 'expo-router';
import { useCallback } from 'react';

import { useProjectState } from '@/hooks/useProjectStore';

export function useReturnToReview(): () => void {
  const router = useRouter();
  const projectId = useProjectState((state) => state.project.id);
  return useCallback(() => router.dismissTo(`/projects/${projectId}`), [router, projectId]);
}
