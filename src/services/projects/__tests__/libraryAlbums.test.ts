import { createFakePhotoLibrary, createTestAssets } from '@test/fakes/fakePhotoLibrary';
import { describe, expect, it } from 'vitest';

import { listAlbumOptions } from '../libraryAlbums';

function createLibrary(albumAssetIds: string[]) {
  const library = createFakePhotoLibrary();
  library.assets = createTestAssets(3);
  library.albums = [{ id: 'album', title: 'Lisbon', assetIds: albumAssetIds }];
  return library;
}

describe('listAlbumOptions', () => {
  it('uses the newest photo as each cover', async () => {
    expect(await listAlbumOptions(createLibrary(['asset-0', 'asset-1']))).toEqual([
      { album: null, coverAssetId: 'asset-2' },
      { album: { id: 'album', title: 'Lisbon' }, coverAssetId: 'asset-1' },
    ]);
  });

  it('omits an album without photos', async () => {
    expect(await listAlbumOptions(createLibrary([]))).toMatchObject([{ album: null }]);
  });
});
