import { deriveHints } from '@shortroll/analysis';
import type { AiHint, AiRun } from '@shortroll/contract';

import type { RunPhotoRow, RunRow } from './aiTables';

function mapHints(photos: RunPhotoRow[]): AiHint[] {
  const measuredPhotos = photos.flatMap(({ photoId, captureOffsetMs, measurements }) =>
    measurements ? [{ photoId, takenAt: captureOffsetMs, measurements }] : [],
  );
  return deriveHints(measuredPhotos).map((hint, index) => ({
    ...hint,
    measurements: measuredPhotos[index]!.measurements,
  }));
}

export function mapRun(run: RunRow, photos: RunPhotoRow[]): AiRun {
  function listPhotoIds(status: RunPhotoRow['status']): string[] {
    return photos.filter((photo) => photo.status === status).map((photo) => photo.photoId);
  }

  return {
    runId: run.id,
    status: run.status,
    photoCount: photos.length,
    measuredCount: listPhotoIds('measured').length,
    missingPhotoIds: listPhotoIds('missing'),
    failedPhotoIds: listPhotoIds('failed'),
    hints: run.status === 'running' ? [] : mapHints(photos),
  };
}
