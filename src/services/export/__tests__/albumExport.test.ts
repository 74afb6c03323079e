import type { FakePhotoLibrary } from '@test/fakes/fakePhotoLibrary';
import { createTestProject } from '@test/support/testProject';
import { describe, expect, it, vi } from 'vitest';

import { createExportFixture, listOmissions } from './exportFixture';

/** Makes albums hold copies with new ids, and suffixes a taken filename, as Android does. */
function enableAssetCopying(library: FakePhotoLibrary) {
  let nextId = 0;
  library.addAssetsToAlbum = async (albumId, [assetId]) => {
    const original = library.assets.find(({ id }) => id === assetId)!;
    const copies = await library.listAssets({ albumId, offset: 0, limit: 100 });
    const isTaken = copies.some(({ filename }) => filename === original.filename);
    const filename = isTaken ? original.filename.replace('.', '_0.') : original.filename;
    const copy = { ...original, id: `copy-${nextId++}`, filename, takenAt: null };
    library.assets = [...library.assets, copy];
    library.albums.find(({ id }) => id === albumId)!.assetIds.push(copy.id);
  };
  library.createAlbum = async (title, firstAssetId) => {
    // An Android album id is a hash of the directory's path.
    library.albums.push({ id: title, title, assetIds: [] });
    await library.addAssetsToAlbum(title, [firstAssetId]);
    return { id: title, title };
  };
}

describe.each(['references', 'copies'])('album export with albums of %s', (albumKind) => {
  async function createAlbumFixture(filenames?: string[], title?: string) {
    const fixture = await createExportFixture({ filenames, title });
    const library = fixture.platform.photoLibrary;
    if (albumKind === 'copies') {
      enableAssetCopying(library);
    }
    /** Returns the sorted filenames of each album. */
    function listAlbumContents() {
      return library.albums.map(({ assetIds }) =>
        assetIds
          .flatMap((assetId) => library.assets.find(({ id }) => id === assetId)?.filename ?? [])
          .sort(),
      );
    }
    return { ...fixture, library, listAlbumContents };
  }

  it('creates an album of the kept photos', async () => {
    const fixture = await createAlbumFixture();
    await fixture.decidePhoto(1, 'skip');

    const result = await fixture.runExport('album');

    expect(result).toMatchObject({ albumTitle: 'Lakeside wedding', addedCount: 2 });
    expect(fixture.listAlbumContents()).toEqual([['a.jpg', 'c.jpg']]);
  });

  it('adds nothing the second time', async () => {
    const fixture = await createAlbumFixture();
    await fixture.runExport('album');

    await fixture.runExport('album');

    expect(fixture.listAlbumContents()).toEqual([['a.jpg', 'b.jpg', 'c.jpg']]);
  });

  it('adds nothing the second time when filenames are equal', async () => {
    const fixture = await createAlbumFixture(['IMG_1.jpg', 'IMG_1.jpg', 'IMG.jpg']);
    await fixture.runExport('album');

    expect(await fixture.runExport('album')).toMatchObject({ addedCount: 0 });
  });

  it('adds a newly kept photo that has the filename of an exported one', async () => {
    const fixture = await createAlbumFixture(['a.jpg', 'a.jpg']);
    await fixture.decidePhoto(0, 'skip');
    await fixture.runExport('album');
    await fixture.decidePhoto(0, 'keep');
    const addAssets = vi.spyOn(fixture.library, 'addAssetsToAlbum');

    await fixture.runExport('album');

    expect(addAssets).toHaveBeenCalledExactlyOnceWith(expect.any(String), ['asset-0']);
  });

  it('adds only the remaining photos after a cancellation', async () => {
    const fixture = await createAlbumFixture();
    await expect(fixture.runCancelledExport('album')).rejects.toThrow('signal was aborted');

    await fixture.runExport('album');

    expect(fixture.listAlbumContents()).toEqual([['a.jpg', 'b.jpg', 'c.jpg']]);
  });

  it('creates the album again after the user deleted it', async () => {
    const fixture = await createAlbumFixture();
    await fixture.runExport('album');
    fixture.library.albums = [];

    await fixture.runExport('album');

    expect(fixture.listAlbumContents()).toEqual([['a.jpg', 'b.jpg', 'c.jpg']]);
  });

  it('adds a photo again after the user removed it from the album', async () => {
    const fixture = await createAlbumFixture();
    await fixture.runExport('album');
    fixture.library.albums[0].assetIds.shift();

    await fixture.runExport('album');

    expect(fixture.listAlbumContents()).toEqual([['a.jpg', 'b.jpg', 'c.jpg']]);
  });

  it('does not reuse the title of one of the user’s albums', async () => {
    const fixture = await createAlbumFixture();
    fixture.library.albums = [{ id: 'own', title: 'lakeside WEDDING', assetIds: [] }];

    expect(await fixture.runExport('album')).toMatchObject({ albumTitle: 'Lakeside wedding (2)' });
  });

  it('shortens a taken title that leaves no room for a counter', async () => {
    const fixture = await createAlbumFixture(['a.jpg'], '🎉'.repeat(60));
    fixture.library.albums = [
      { id: 'first', title: '🎉'.repeat(60), assetIds: [] },
      { id: 'second', title: '🎉'.repeat(50), assetIds: [] },
    ];

    const result = await fixture.runExport('album');

    expect(result).toMatchObject({ albumTitle: `${'🎉'.repeat(50)} (2)` });
  });

  it('does not add to another project’s album that has the id of the deleted one', async () => {
    const { core, exporter, library, runExport } = await createAlbumFixture();
    await runExport('album');
    library.albums = [];
    const assets = library.assets.slice(0, 1);
    const { store, photoIds } = await createTestProject(core, {
      title: 'Lakeside wedding',
      assets,
    });
    await core.decisions.applyDecisions(store, [{ photoId: photoIds[0], decision: 'keep' }]);
    const { signal } = new AbortController();
    await exporter.exportKeptPhotos(store, { format: 'album', signal, onProgress() {} });

    expect(await runExport('album')).toMatchObject({ albumTitle: 'Lakeside wedding (2)' });
  });

  it('omits a missing first photo', async () => {
    const fixture = await createAlbumFixture();
    fixture.deleteAsset('asset-0');

    const result = await fixture.runExport('album');

    expect(listOmissions(result)).toEqual([['a.jpg', 'missing']]);
    expect(fixture.listAlbumContents()).toEqual([['b.jpg', 'c.jpg']]);
  });

  it('omits a photo that the library rejects', async () => {
    const fixture = await createAlbumFixture();
    vi.spyOn(fixture.library, 'createAlbum').mockRejectedValueOnce(new Error('EIO'));

    expect(listOmissions(await fixture.runExport('album'))).toEqual([['a.jpg', 'unreadable']]);
  });

  it('stops when the disk is full', async () => {
    const fixture = await createAlbumFixture();
    vi.spyOn(fixture.library, 'addAssetsToAlbum').mockRejectedValue(new Error('ENOSPC'));
    fixture.platform.fileStore.getFreeByteCount = async () => 0;

    await expect(fixture.runExport('album')).rejects.toMatchObject({ name: 'OutOfSpaceError' });
  });
});
