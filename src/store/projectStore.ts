import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DecisionChange, Photo } from '@/database/photoRepository';
import type { Project } from '@/database/projectRepository';

import { adjustFilterCounts, EMPTY_FILTER_COUNTS, type FilterCounts } from './photoFilters';

/** A node of the undo stack, which is a linked list so that a push copies nothing. */
export interface UndoStep {
  inverseChanges: readonly DecisionChange[];
  previousStep: UndoStep | null;
}

export interface ProjectState {
  project: Project;
  /** In project order. Its identity changes only when the whole project is reloaded. */
  photoIds: readonly string[];
  /**
   * `replacePhotos` mutates this map, so that a decision's cost does not grow with the project.
   * Each `Photo` is immutable: select single photos, or `revision` to observe every change.
   */
  photosById: Map<string, Photo>;
  revision: number;
  /** The argument of the latest `replacePhotos` call. */
  changedPhotos: readonly Photo[];
  filterCounts: FilterCounts;
  lastUndoStep: UndoStep | null;
}

export type ProjectStore = StoreApi<ProjectState>;

export function indexPhotos(
  photos: readonly Photo[],
): Pick<ProjectState, 'photoIds' | 'photosById' | 'filterCounts'> {
  return {
    photoIds: photos.map((photo) => photo.id),
    photosById: new Map(photos.map((photo) => [photo.id, photo])),
    filterCounts: adjustFilterCounts(EMPTY_FILTER_COUNTS, [], photos),
  };
}

export function createProjectStore(project: Project, photos: readonly Photo[]): ProjectStore {
  return createStore<ProjectState>(() => ({
    project,
    ...indexPhotos(photos),
    revision: 0,
    changedPhotos: [],
    lastUndoStep: null,
  }));
}

export function getPhoto(state: ProjectState, photoId: string): Photo {
  const photo = state.photosById.get(photoId);
  if (!photo) {
    throw new Error(`photoId ${photoId} is not in project ${state.project.id}`);
  }
  return photo;
}

export function listPhotos(state: ProjectState): Photo[] {
  return [...state.photosById.values()];
}

/** `photos` must have distinct ids. */
export function replacePhotos(store: ProjectStore, photos: readonly Photo[]): void {
  const state = store.getState();
  const previousPhotos = photos.map((photo) => getPhoto(state, photo.id));
  photos.forEach((photo) => state.photosById.set(photo.id, photo));
  store.setState({
    revision: state.revision + 1,
    changedPhotos: photos,
    filterCounts: adjustFilterCounts(state.filterCounts, previousPhotos, photos),
  });
}
