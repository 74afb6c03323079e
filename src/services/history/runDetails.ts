import type { SqlReader } from '@/database/database';
import {
  findHistoryRun,
  listRunPhotos,
  RUN_OUTCOMES,
  type HistoryRun,
  type RunOutcome,
  type RunPhoto,
} from '@/database/historyRunRepository';

export type PhotoRun = HistoryRun<'decision' | 'vote'>;

export interface OutcomeSection {
  key: RunOutcome;
  photoIds: string[];
}

export interface RunDetails {
  run: PhotoRun;
  sections: OutcomeSection[];
  photosById: Record<string, RunPhoto>;
}

export function isPhotoRun(run: HistoryRun): run is PhotoRun {
  return run.type === 'decision' || run.type === 'vote';
}

export function countRunPhotos({ photoCounts }: HistoryRun): number {
  return RUN_OUTCOMES.reduce((sum, outcome) => sum + photoCounts[outcome], 0);
}

/** Whether the run's keep or skip has been replaced or removed since. */
export function isSuperseded({ outcome, currentValue }: RunPhoto): boolean {
  return (outcome === 'keep' || outcome === 'skip') && outcome !== currentValue;
}

/** Returns null when the project has no run of decisions or votes with `runId`. */
export async function loadRunDetails(
  reader: SqlReader,
  projectId: string,
  runId: number,
): Promise<RunDetails | null> {
  const run = await findHistoryRun(reader, projectId, runId);
  if (!run || !isPhotoRun(run)) {
    return null;
  }
  const photos = await listRunPhotos(reader, runId);
  const sections = RUN_OUTCOMES.map((key) => ({
    key,
    photoIds: photos.filter(({ outcome }) => outcome === key).map(({ photoId }) => photoId),
  }));
  return {
    run,
    sections: sections.filter(({ photoIds }) => photoIds.length > 0),
    photosById: Object.fromEntries(photos.map((photo) => [photo.photoId, photo])),
  };
}
