import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Database } from '@/database/database';
import { updateLastPhotoId } from '@/database/projectRepository';
import { FILTER_PREDICATES, type PhotoFilter } from '@/store/photoFilters';
import { getPhoto, type ProjectState, type ProjectStore } from '@/store/projectStore';

export interface ReviewState {
  filter: PhotoFilter;
  /**
   * The photos that have matched `filter` since it was selected, in project order. A photo that
   * stops matching stays, so that a decision never shifts the list.
   */
  photoIds: readonly string[];
  listedPhotoIds: ReadonlySet<string>;
  /** Null after the last photo. */
  currentPhotoId: string | null;
}

/** The filter and the position that Review and the grid share while a project is open. */
export interface ReviewSession {
  store: StoreApi<ReviewState>;
  /** Shows the last viewed photo if it matches `filter`, and otherwise the first that does. */
  selectFilter: (filter: PhotoFilter) => void;
  /** Stores `photoId` as the last viewed photo. Selects `all` when the photo is not listed. */
  showPhoto: (photoId: string | null) => void;
  /** Lists photos as they start to match. Returns the function that unsubscribes. */
  subscribeToProject: () => () => void;
}

export function listMatchingPhotoIds(state: ProjectState, filter: PhotoFilter): readonly string[] {
  const isMatch = FILTER_PREDICATES[filter];
  return filter === 'all'
    ? state.photoIds
    : state.photoIds.filter((photoId) => isMatch(getPhoto(state, photoId)));
}

function createReviewState(state: ProjectState, filter: PhotoFilter): ReviewState {
  const photoIds = listMatchingPhotoIds(state, filter);
  const listedPhotoIds = new Set(photoIds);
  const { lastPhotoId } = state.project;
  const isLastPhotoListed = lastPhotoId !== null && listedPhotoIds.has(lastPhotoId);
  const currentPhotoId = isLastPhotoListed ? lastPhotoId : (photoIds[0] ?? null);
  return { filter, photoIds, listedPhotoIds, currentPhotoId };
}

function addMatchingPhotos(review: ReviewState, state: ProjectState): ReviewState {
  const { filter, listedPhotoIds } = review;
  const isMatch = FILTER_PREDICATES[filter];
  const photoIds = state.photoIds.filter(
    (photoId) => listedPhotoIds.has(photoId) || isMatch(getPhoto(state, photoId)),
  );
  const firstAddedPhotoId = photoIds.find((photoId) => !listedPhotoIds.has(photoId));
  if (firstAddedPhotoId === undefined) {
    return review;
  }
  const currentPhotoId = review.currentPhotoId ?? firstAddedPhotoId;
  return { filter, photoIds, listedPhotoIds: new Set(photoIds), currentPhotoId };
}

export function createReviewSession(database: Database, projectStore: ProjectStore): ReviewSession {
  const store = createStore(() => createReviewState(projectStore.getState(), 'all'));

  function saveLastPhotoId(lastPhotoId: string): void {
    const { project } = projectStore.getState();
    projectStore.setState({ project: { ...project, lastPhotoId } });
    database
      .runTransaction((transaction) => updateLastPhotoId(transaction, project.id, lastPhotoId))
      // The next move writes the position again, and a failed decision is reported separately.
      .catch(() => undefined);
  }

  function selectFilter(filter: PhotoFilter): void {
    store.setState(createReviewState(projectStore.getState(), filter));
  }

  function showPhoto(photoId: string | null): void {
    if (photoId !== null) {
      saveLastPhotoId(photoId);
    }
    if (photoId === null || store.getState().listedPhotoIds.has(photoId)) {
      store.setState({ currentPhotoId: photoId });
    } else {
      selectFilter('all');
    }
  }

  function handleProjectChange(state: ProjectState, previousState: ProjectState): void {
    const { filter, listedPhotoIds } = store.getState();
    const hasUnlistedMatch =
      state.changedPhotos !== previousState.changedPhotos &&
      state.changedPhotos.some(
        (photo) => FILTER_PREDICATES[filter](photo) && !listedPhotoIds.has(photo.id),
      );
    if (hasUnlistedMatch || state.photoIds !== previousState.photoIds) {
      store.setState((review) => addMatchingPhotos(review, state));
    }
  }

  return {
    store,
    selectFilter,
    showPhoto,
    subscribeToProject: () => projectStore.subscribe(handleProjectChange),
  };
}
