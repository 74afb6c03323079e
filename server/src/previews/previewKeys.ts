export const PREVIEW_VARIANTS = ['preview', 'thumbnail'] as const;
export type PreviewVariant = (typeof PREVIEW_VARIANTS)[number];

/** The first two characters of `previewId` spread the files over 256 directories. */
export function getPreviewKey(previewId: string, variant: PreviewVariant): string {
  return `${variant}s/${previewId.slice(0, 2)}/${previewId}.jpg`;
}

/** Returns the key of each variant, or none for a photo without a preview. */
export function listPreviewKeys(previewId: string | null): string[] {
  return previewId ? PREVIEW_VARIANTS.map((variant) => getPreviewKey(previewId, variant)) : [];
}
