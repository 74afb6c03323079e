import { useRouter } from 'expo-router';

import { useProjectState } from '../useProjectStore';

export function useReturnToResults(): () => void {
  const router = useRouter();
  const projectId = useProjectState((state) => state.project.id);
  return () => router.dismissTo(`/projects/${projectId}/results`);
}
