import type { SqlReader } from '@/database/database';
import { countHints, type HintCounts } from '@/database/hintRepository';
import {
  listUnmeasuredPhotos,
  type AnalysisScope,
  type AnalysisSource,
  type NotCheckedCause,
} from '@/database/photoAnalysisRepository';

export interface SourceCoverage {
  measuredCount: number;
  /** The photos that the source has not attempted. */
  pendingPhotoIds: string[];
  notCheckedPhotos: { id: string; cause: NotCheckedCause }[];
}

export interface AnalysisOverview {
  counts: HintCounts;
  coverage: Record<AnalysisSource, SourceCoverage>;
}

async function loadCoverage(
  reader: SqlReader,
  scope: AnalysisScope,
  photoCount: number,
): Promise<SourceCoverage> {
  const photos = await listUnmeasuredPhotos(reader, scope);
  return {
    measuredCount: photoCount - photos.length,
    pendingPhotoIds: photos.filter((photo) => photo.notCheckedCause === null).map(({ id }) => id),
    notCheckedPhotos: photos.flatMap(({ id, notCheckedCause: cause }) =>
      cause ? { id, cause } : [],
    ),
  };
}

export async function loadAnalysisOverview(
  reader: SqlReader,
  projectId: string,
): Promise<AnalysisOverview> {
  const counts = await countHints(reader, projectId);
  const device = await loadCoverage(reader, { projectId, source: 'device' }, counts.photoCount);
  const cloud = await loadCoverage(reader, { projectId, source: 'cloud' }, counts.photoCount);
  return { counts, coverage: { device, cloud } };
}
