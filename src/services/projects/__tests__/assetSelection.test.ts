import { createFakePhotoLibrary, createTestAssets } from '@test/fakes/fakePhotoLibrary';
import { describe, expect, it } from 'vitest';

import { createAssetSelection } from '../assetSelection';

function createFixture({ projectPhotoCount = 0 } = {}) {
  const library = createFakePhotoLibrary();
  const projectAssetIds = new Set(createTestAssets(projectPhotoCount).map(({ id }) => id));
  const selection = createAssetSelection(library, projectAssetIds);
  const listSelectedIds = () => selection.listSelectedAssets().map(({ id }) => id);
  return { library, selection, listSelectedIds };
}

describe('selectAssets', () => {
  it.each([
    [1000, true],
    [1001, false],
  ])('reports whether %i assets fit', (assetCount, expected) => {
    const { selection } = createFixture();

    expect(selection.selectAssets(createTestAssets(assetCount))).toBe(expected);
  });

  it('skips the assets that the project already has', () => {
    const { selection, listSelectedIds } = createFixture({ projectPhotoCount: 2 });

    selection.selectAssets(createTestAssets(3));

    expect(listSelectedIds()).toEqual(['asset-2']);
  });

  it('stops when the project and the selection total 1,000', () => {
    const { selection, listSelectedIds } = createFixture({ projectPhotoCount: 998 });

    selection.selectAssets(createTestAssets(1005));

    expect(listSelectedIds()).toEqual(['asset-998', 'asset-999']);
  });
});

describe('deselectMissingAssets', () => {
  it('deselects an asset that was deleted from the library', async () => {
    const { library, selection, listSelectedIds } = createFixture();
    selection.selectAssets(createTestAssets(3));
    library.assets = createTestAssets(2);

    await selection.deselectMissingAssets([]);

    expect(listSelectedIds()).toEqual(['asset-0', 'asset-1']);
  });
});
