import { createContext, use, useMemo } from 'react';
import { useStore } from 'zustand';

import type { Photo } from '@/database/photoRepository';
import { getPhoto, listPhotos, type ProjectState, type ProjectStore } from '@/store/projectStore';

/** Provided by the layout of `/projects/[projectId]`, after the project has loaded. */
export const ProjectStoreContext = createContext<ProjectStore | null>(null);

export function useProjectStore(): ProjectStore {
  const store = use(ProjectStoreContext);
  if (!store) {
    throw new Error('useProjectStore requires a ProjectStoreContext provider');
  }
  return store;
}

export function useProjectState<Value>(selector: (state: ProjectState) => Value): Value {
  return useStore(useProjectStore(), selector);
}

export function usePhoto(photoId: string): Photo {
  return useProjectState((state) => getPhoto(state, photoId));
}

/** Renders again on every change, at a cost that grows with the project. Not for the pager. */
export function useProjectPhotos(): Photo[] {
  const state = useStore(useProjectStore());
  return useMemo(() => listPhotos(state), [state]);
}
