import { startOfDay } from 'date-fns/startOfDay';

import type { LibraryAsset } from '@/platform';

export interface LibraryDay {
  /** Local midnight in epoch milliseconds, or null for the assets without a capture time. */
  startTime: number | null;
  assets: LibraryAsset[];
  /** False when the next page may hold more assets of this day. */
  isComplete: boolean;
}

export function getDayStartTime({ takenAt }: LibraryAsset): number | null {
  return takenAt === null ? null : startOfDay(takenAt).getTime();
}

export function groupAssetsByDay(
  assets: readonly LibraryAsset[],
  hasNextPage: boolean,
): LibraryDay[] {
  const daysByStartTime = new Map<number | null, LibraryDay>();
  let day: LibraryDay | undefined;
  for (const asset of assets) {
    const startTime = getDayStartTime(asset);
    day = daysByStartTime.get(startTime) ?? { startTime, assets: [], isComplete: true };
    day.assets.push(asset);
    daysByStartTime.set(startTime, day);
  }
  if (day && hasNextPage) {
    day.isComplete = false;
  }
  return [...daysByStartTime.values()];
}
