import { useEffect } from 'react';

import { useServices } from '../useServices';

/** Keeps the project's votes and notes current while the calling component is mounted. */
export function useSharePolling(projectId: string): void {
  const { sharing } = useServices();
  useEffect(() => sharing.startPolling(projectId), [sharing, projectId]);
}
