import { useEffect, useState } from 'react';

import type { LoadState } from '@/hooks/loadState';
import { useServices } from '@/hooks/useServices';
import type { ProjectStore } from '@/store/projectStore';

/** The data is null when the project does not exist. `projectId` must not change while mounted. */
export function useProjectStoreLoader(projectId: string): LoadState<ProjectStore | null> {
  const { projectStores } = useServices();
  const [state, setState] = useState<LoadState<ProjectStore | null>>(() => {
    const openStore = projectStores.findOpenStore(projectId);
    return openStore ? { status: 'loaded', data: openStore } : { status: 'loading' };
  });

  useEffect(() => {
    if (state.status === 'loading') {
      projectStores.openStore(projectId).then(
        (data) => setState({ status: 'loaded', data }),
        (error: unknown) =>
          setState({ status: 'failed', error, retryLoad: () => setState({ status: 'loading' }) }),
      );
    }
  }, [projectStores, projectId, state.status]);

  return state;
}
