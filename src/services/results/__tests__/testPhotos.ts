import type { Photo, PhotoHint } from '@/database/photoRepository';

export function createHint(overrides: Partial<PhotoHint> = {}): PhotoHint {
  return {
    source: 'device',
    blurScore: 0.1,
    faceCount: 0,
    similarGroup: null,
    similarGroupSize: 0,
    rankInGroup: null,
    suggestion: 'none',
    reason: null,
    ...overrides,
  };
}

export function createVotes(keepVoteCount: number, skipVoteCount: number) {
  return { keepVoteCount, skipVoteCount };
}

/** Returns undecided photos of one scene, with the ids `p0`, `p1` and so on. */
export function createPhotos(overridesByPhoto: Partial<Photo>[]): Photo[] {
  return overridesByPhoto.map((overrides, sortIndex) => ({
    id: `p${sortIndex}`,
    assetId: `asset-${sortIndex}`,
    filename: `${sortIndex}.jpg`,
    takenAt: null,
    width: 4,
    height: 3,
    sortIndex,
    sceneIndex: 0,
    decision: 'undecided',
    hostHint: '',
    keepVoteCount: 0,
    skipVoteCount: 0,
    noteCount: 0,
    hint: null,
    notCheckedCause: null,
    ...overrides,
  }));
}
