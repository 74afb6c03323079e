import { useEffect, useState } from 'react';

import type { Platform } from '@/platform';
import { createServices, startBackgroundWork, type Services } from '@/services/createServices';

import type { LoadState } from './loadState';

/** Creates the services, again only after a failure, and runs their background work. */
export function useServiceStartup(platform: Platform): LoadState<Services> {
  const [state, setState] = useState<LoadState<Services>>({ status: 'loading' });

  useEffect(() => {
    if (state.status === 'loaded') {
      return startBackgroundWork(state.data);
    }
    if (state.status === 'loading') {
      createServices(platform).then(
        (services) => setState({ status: 'loaded', data: services }),
        (error: unknown) => {
          console.error('createServices failed', error);
          setState({ status: 'failed', error, retryLoad: () => setState({ status: 'loading' }) });
        },
      );
    }
  }, [platform, state]);

  return state;
}
