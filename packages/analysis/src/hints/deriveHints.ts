import type { PhotoMeasurements } from '../measurements';
import { findDefect, findOnlyGoodShots } from './defects';
import { rankGroup } from './groupRanking';
import type { DerivedHint, MeasuredPhoto, Recommendation } from './hint';
import { findSimilarGroups } from './similarGroups';
import { createTimeline, type TimedPhoto } from './timeline';

function recommendUngroupedPhoto(measurements: PhotoMeasurements): Recommendation {
  const defect = findDefect(measurements);
  if (defect) {
    return { suggestion: 'skip', reason: defect };
  }
  if (measurements.source === 'cloud') {
    // A kiss, a laugh and a downward gaze measure like a blink, so closed eyes alone never skip.
    if (measurements.closedEyeFaceCount > 0) {
      return { suggestion: 'none', reason: 'closed_eyes' };
    }
    if (measurements.faceCount > 0 && measurements.smilingFaceCount === measurements.faceCount) {
      return { suggestion: 'keep', reason: 'everyone_smiling' };
    }
  }
  return { suggestion: 'none', reason: null };
}

function createUngroupedHint({ photoId, measurements }: MeasuredPhoto): DerivedHint {
  return {
    photoId,
    source: measurements.source,
    blurScore: measurements.blurScore,
    faceCount: measurements.faceCount,
    similarGroup: null,
    similarGroupSize: 0,
    rankInGroup: null,
    ...recommendUngroupedPhoto(measurements),
  };
}

function createGroupHints(group: readonly TimedPhoto[]): DerivedHint[] {
  return rankGroup(group).map(({ photo, recommendation }, rankInGroup) => ({
    ...createUngroupedHint(photo),
    similarGroup: group[0]!.photoId,
    similarGroupSize: group.length,
    rankInGroup,
    ...recommendation,
  }));
}

function createOnlyGoodShotHint(photo: MeasuredPhoto): DerivedHint {
  const hint = createUngroupedHint(photo);
  return hint.reason ? hint : { ...hint, suggestion: 'keep', reason: 'only_good_shot' };
}

/**
 * Returns one hint for each photo of a project, in the order of `photos`. A photo's hint does not
 * depend on that order. Device and cloud measurements may be mixed.
 */
export function deriveHints(photos: readonly MeasuredPhoto[]): DerivedHint[] {
  const timeline = createTimeline(photos);
  const onlyGoodShotHints = findOnlyGoodShots(timeline).map(createOnlyGoodShotHint);
  const groupHints = findSimilarGroups(timeline).flatMap(createGroupHints);
  // Later entries take precedence.
  const hintsByPhotoId = new Map(
    [...onlyGoodShotHints, ...groupHints].map((hint) => [hint.photoId, hint]),
  );
  return photos.map((photo) => hintsByPhotoId.get(photo.photoId) ?? createUngroupedHint(photo));
}
