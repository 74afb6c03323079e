import type { Photo } from '@/database/photoRepository';

export interface SceneSection {
  key: string;
  /** The capture time of the section's first photo. */
  startedAt: number | null;
  photoIds: string[];
}

/** `photos` must be in project order. */
export function groupPhotosByScene(photos: readonly Photo[]): SceneSection[] {
  const sections: SceneSection[] = [];
  for (const { id, sceneIndex, takenAt } of photos) {
    const key = String(sceneIndex);
    const lastSection = sections.at(-1);
    if (lastSection?.key === key) {
      lastSection.photoIds.push(id);
    } else {
      sections.push({ key, startedAt: takenAt, photoIds: [id] });
    }
  }
  return sections;
}
