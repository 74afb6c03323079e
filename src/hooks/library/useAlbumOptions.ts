import { useEffect, useState } from 'react';

import { listAlbumOptions, type AlbumOption } from '@/services/projects/libraryAlbums';

import type { LoadState } from '../loadState';
import { useServices } from '../useServices';

export function useAlbumOptions(): LoadState<AlbumOption[]> {
  const { photoLibrary } = useServices().platform;
  const [state, setState] = useState<LoadState<AlbumOption[]>>({ status: 'loading' });

  useEffect(() => {
    function loadAlbums(): void {
      listAlbumOptions(photoLibrary).then(
        (data) => setState({ status: 'loaded', data }),
        (error) => setState({ status: 'failed', error, retryLoad: loadAlbums }),
      );
    }
    loadAlbums();
  }, [photoLibrary]);

  return state;
}
