import type { LibraryAlbum } from '@/platform';

/** An album that the app created. It lives in localStorage, so the photo directory never changes. */
export interface CreatedAlbum extends LibraryAlbum {
  assetIds: string[];
}

const STORAGE_KEY = 'shortroll-created-albums';

export function listCreatedAlbums(): CreatedAlbum[] {
  return JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '[]') as CreatedAlbum[];
}

export function findCreatedAlbum(albumId: string | undefined): CreatedAlbum | undefined {
  return listCreatedAlbums().find(({ id }) => id === albumId);
}

export function saveCreatedAlbum(album: CreatedAlbum): void {
  const otherAlbums = listCreatedAlbums().filter(({ id }) => id !== album.id);
  localStorage.setItem(STORAGE_KEY, JSON.stringify([...otherAlbums, album]));
}
