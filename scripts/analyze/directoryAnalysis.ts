import { deriveHints, type DerivedHint, type MeasuredPhoto } from '@shortroll/analysis';

import { describeError } from '../../dev/describeError';
import type { Engine } from './engines';
import { listPhotoFilenames, measurePhotoFile } from './photoFiles';

type OutputFields = Record<string, string | number>;

function selectOutputFields({ measurements }: MeasuredPhoto, hint: DerivedHint): OutputFields {
  const { blurScore, faceCount, perceptualHash } = measurements;
  const fields = { blurScore, faceCount, perceptualHash };
  if (measurements.source === 'device') {
    return fields;
  }
  const { closedEyeFaceCount } = measurements;
  return { ...fields, closedEyeFaceCount, suggestion: hint.suggestion, reason: hint.reason ?? '' };
}

/** Returns one record for each photo, by filename. The photos count as one project. */
export async function analyzeDirectory(engine: Engine, directory: string): Promise<OutputFields[]> {
  const filenames = await listPhotoFilenames(directory);
  const fieldsByFilename = new Map<string, OutputFields>();
  const photos: MeasuredPhoto[] = [];
  for (const filename of filenames) {
    try {
      photos.push(await measurePhotoFile(engine, directory, filename));
    } catch (error) {
      fieldsByFilename.set(filename, { error: describeError(error) });
    }
  }
  deriveHints(photos).forEach((hint, index) => {
    fieldsByFilename.set(hint.photoId, selectOutputFields(photos[index]!, hint));
  });
  return filenames.map((filename) => ({ filename, ...fieldsByFilename.get(filename) }));
}
