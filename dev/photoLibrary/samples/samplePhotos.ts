export function listSamplePhotos(): never[] {
  return [];
}
