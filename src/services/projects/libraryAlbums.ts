import type { LibraryAlbum, PhotoLibrary } from '@/platform';

export interface AlbumOption {
  /** Null for the whole library. */
  album: LibraryAlbum | null;
  coverAssetId: string;
}

/** Lists the whole library first, then its albums. Omits those that hold no photo. */
export async function listAlbumOptions(photoLibrary: PhotoLibrary): Promise<AlbumOption[]> {
  const albums = await photoLibrary.listAlbums();
  const options = await Promise.all(
    [null, ...albums].map(async (album) => {
      const [cover] = await photoLibrary.listAssets({ albumId: album?.id, offset: 0, limit: 1 });
      return cover ? [{ album, coverAssetId: cover.id }] : [];
    }),
  );
  return options.flat();
}
