export type PublicationStatus = 'unpublished' | 'published' | 'outdated';

/** `publishedIds` is null when no shortlist is published. The order of the ids does not matter. */
export function getPublicationStatus(
  publishedIds: readonly string[] | null,
  publishableIds: readonly string[],
): PublicationStatus {
  if (publishedIds === null) {
    return 'unpublished';
  }
  const publishedIdSet = new Set(publishedIds);
  const isCurrent =
    publishedIdSet.size === publishableIds.length &&
    publishableIds.every((photoId) => publishedIdSet.has(photoId));
  return isCurrent ? 'published' : 'outdated';
}
