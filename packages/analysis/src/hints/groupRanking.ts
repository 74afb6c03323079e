import type { CloudMeasurements, PhotoMeasurements } from '../measurements';
import { findDefect, type Defect } from './defects';
import type { Recommendation } from './hint';
import type { HintReason } from './hintReason';
import { isSimilarPair } from './similarGroups';
import type { TimedPhoto } from './timeline';

// Penalties are in units of blurScore.
const CLOSED_EYES_PENALTY = 0.3;
const SMILE_PENALTY = -0.1;
/** A frame with less excess penalty than this is as good as the best one. */
const MIN_REPORTED_PENALTY = 0.08;
/** Reframing alone changes the blurScore of a sharp scene by about 0.1. */
const MIN_SKIP_PENALTY = 0.18;

const CRITERIA = ['blur', 'faceBlur', 'closedEyes', 'smiles'] as const;
type Criterion = (typeof CRITERIA)[number];
type Penalties = Record<Criterion, number>;

const CRITERION_REASONS: Record<Criterion, { best: HintReason; other: HintReason }> = {
  blur: { best: 'sharpest_in_group', other: 'softer_than_best' },
  faceBlur: { best: 'sharpest_faces_in_group', other: 'softer_than_best' },
  closedEyes: { best: 'open_eyes_in_group', other: 'closed_eyes' },
  smiles: { best: 'most_smiles_in_group', other: 'fewer_smiles_than_best' },
};

const BEST_REASON_BY_RUNNER_UP_DEFECT: Record<Defect, HintReason> = {
  blurry: 'sharpest_in_group',
  soft_face: 'sharpest_faces_in_group',
  underexposed: 'best_exposed_in_group',
  overexposed: 'best_exposed_in_group',
};

interface ScoredFrame {
  photo: TimedPhoto;
  defect: Defect | null;
  penalties: Penalties;
  totalPenalty: number;
}

interface RankedFrame {
  photo: TimedPhoto;
  recommendation: Recommendation;
}

function isCloudMeasured(measurements: PhotoMeasurements): measurements is CloudMeasurements {
  return measurements.source === 'cloud';
}

/** A criterion applies only if every frame has its measurement, so an absent one is no advantage. */
function scoreFrames(group: readonly TimedPhoto[]): ScoredFrame[] {
  const cloudFrames = group.map((photo) => photo.measurements).filter(isCloudMeasured);
  const hasExpressions = cloudFrames.length === group.length;
  const hasFaceBlur = cloudFrames.every(({ faceBlurScore }) => faceBlurScore !== null);

  return group.map((photo, index) => {
    const cloud = hasExpressions ? cloudFrames[index] : undefined;
    const penalties = {
      blur: photo.measurements.blurScore,
      faceBlur: hasFaceBlur ? (cloud?.faceBlurScore ?? 0) : 0,
      closedEyes: CLOSED_EYES_PENALTY * (cloud?.closedEyeFaceCount ?? 0),
      smiles: SMILE_PENALTY * (cloud?.smilingFaceCount ?? 0),
    };
    const totalPenalty = CRITERIA.reduce((sum, criterion) => sum + penalties[criterion], 0);
    return { photo, defect: findDefect(photo.measurements), penalties, totalPenalty };
  });
}

function compareFrames(a: ScoredFrame, b: ScoredFrame): number {
  return Number(a.defect !== null) - Number(b.defect !== null) || a.totalPenalty - b.totalPenalty;
}

function findDecidingCriterion(best: ScoredFrame, other: ScoredFrame): Criterion {
  const margins = CRITERIA.map(
    (criterion) => other.penalties[criterion] - best.penalties[criterion],
  );
  return CRITERIA[margins.indexOf(Math.max(...margins))]!;
}

function hasFewerFaces(frame: ScoredFrame, other: ScoredFrame): boolean {
  return frame.photo.measurements.faceCount < other.photo.measurements.faceCount;
}

function recommendBestFrame(best: ScoredFrame, runnerUp: ScoredFrame): Recommendation {
  if (best.defect) {
    // Every frame has a defect, and skipping all of them would leave none of this scene.
    return { suggestion: 'none', reason: best.defect };
  }
  if (runnerUp.defect) {
    return { suggestion: 'keep', reason: BEST_REASON_BY_RUNNER_UP_DEFECT[runnerUp.defect] };
  }
  const criterion = findDecidingCriterion(best, runnerUp);
  // A face that has turned away or left the frame has no closed eyes, but no open ones either.
  return criterion === 'closedEyes' && hasFewerFaces(best, runnerUp)
    ? { suggestion: 'none', reason: 'similar_to_best' }
    : { suggestion: 'keep', reason: CRITERION_REASONS[criterion].best };
}

function recommendOtherFrame(best: ScoredFrame, frame: ScoredFrame): Recommendation {
  if (frame.defect) {
    return { suggestion: 'skip', reason: frame.defect };
  }
  const excessPenalty = frame.totalPenalty - best.totalPenalty;
  if (excessPenalty < MIN_REPORTED_PENALTY) {
    return { suggestion: 'none', reason: 'similar_to_best' };
  }
  const criterion = findDecidingCriterion(best, frame);
  const isReplaceable = isSimilarPair(best.photo, frame.photo) && !hasFewerFaces(best, frame);
  // A kiss or a serious portrait has fewer smiles on purpose.
  const isSkipped = isReplaceable && excessPenalty >= MIN_SKIP_PENALTY && criterion !== 'smiles';
  return { suggestion: isSkipped ? 'skip' : 'none', reason: CRITERION_REASONS[criterion].other };
}

/** Sorts a group of two or more photos from best to worst. Ties keep the order of `group`. */
export function rankGroup(group: readonly TimedPhoto[]): RankedFrame[] {
  const frames = scoreFrames(group).sort(compareFrames);
  const best = frames[0]!;
  return frames.map((frame) => ({
    photo: frame.photo,
    recommendation:
      frame === best ? recommendBestFrame(best, frames[1]!) : recommendOtherFrame(best, frame),
  }));
}
