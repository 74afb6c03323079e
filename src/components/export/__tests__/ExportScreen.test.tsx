import { pressButton } from '@test/support/pressButton';
import { createTestServices, renderApp } from '@test/support/renderApp';
import { createProPlatform } from '@test/support/testPro';
import { createTestProject } from '@test/support/testProject';
import { fireEvent, screen } from '@testing-library/react-native';

import type { LibraryPermission } from '@/platform';

/** The project has eight photos, of which the first `keepCount` are kept. */
async function renderExportScreen({
  isPro = true,
  keepCount = 3,
  permission = 'granted' as LibraryPermission,
} = {}) {
  const services = await createTestServices(isPro ? await createProPlatform() : undefined);
  const { projectId, photoIds, store } = await createTestProject(services, { photoCount: 8 });
  await services.decisions.applyDecisions(
    store,
    photoIds.slice(0, keepCount).map((photoId) => ({ photoId, decision: 'keep' })),
  );
  services.platform.photoLibrary.permission = permission;
  return {
    photoIds,
    ...(await renderApp({ services, initialUrl: `/projects/${projectId}/export` })),
  };
}

async function startFileExport(format: 'CSV' | 'ZIP') {
  fireEvent.press(await screen.findByRole('radio', { name: new RegExp(format) }));
  await pressButton(`Create ${format}`);
}

describe('ExportScreen', () => {
  it('is locked without Pro', async () => {
    await renderExportScreen({ isPro: false });

    expect(await screen.findByRole('button', { name: 'Unlock with Pro' })).toBeOnTheScreen();
  });

  it('shows the empty state when no photo is kept', async () => {
    await renderExportScreen({ keepCount: 0 });

    expect(await screen.findByText('Nothing kept yet')).toBeOnTheScreen();
  });

  it('names the saved album', async () => {
    await renderExportScreen();

    await pressButton('Save album');

    expect(
      await screen.findByText('3 photos are in “Lakeside wedding” in your photo library.'),
    ).toBeOnTheScreen();
  });

  it('lists the photos that were left out', async () => {
    const { platform } = await renderExportScreen();
    platform.photoLibrary.assets.splice(1, 1);

    await pressButton('Save album');

    expect(await screen.findByText('1 photo was left out')).toBeOnTheScreen();
    expect(screen.getByText('IMG_1.jpg')).toBeOnTheScreen();
  });

  it('expands a long list of omitted photos', async () => {
    const { platform } = await renderExportScreen({ keepCount: 8 });
    platform.photoLibrary.assets = [];
    await pressButton('Save album');

    await pressButton(/Show more/);

    expect(screen.getAllByText(/^IMG_/)).toHaveLength(8);
  });

  it('opens the system settings for an album under limited access', async () => {
    const { platform } = await renderExportScreen({ permission: 'limited' });
    const openSettings = jest.spyOn(platform.photoLibrary, 'openSystemSettings');

    await pressButton('Open Settings');

    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  it('offers the export after an undetermined permission is granted', async () => {
    await renderExportScreen({ permission: 'undetermined' });

    await pressButton('Allow access');

    expect(await screen.findByRole('button', { name: 'Save album' })).toBeOnTheScreen();
  });

  it('states how much storage a ZIP needs', async () => {
    const { platform } = await renderExportScreen();
    platform.fileStore.files.set('file:///originals/asset-0', new Uint8Array(2_000_000));
    platform.fileStore.getFreeByteCount = async () => 0;

    await startFileExport('ZIP');

    expect(await screen.findByText(/This export needs 102 MB/)).toBeOnTheScreen();
  });

  it('shows a failed export', async () => {
    const { platform } = await renderExportScreen();
    jest.spyOn(platform.fileStore, 'openWriter').mockRejectedValue(new Error('EIO'));

    await startFileExport('CSV');

    expect(await screen.findByText('The export didn’t finish')).toBeOnTheScreen();
  });

  it('returns to the formats after Cancel', async () => {
    const { platform } = await renderExportScreen();
    platform.photoLibrary.getOriginalUri = () => new Promise(() => {});
    await startFileExport('ZIP');

    await pressButton('Cancel');

    expect(screen.getByRole('button', { name: 'Create ZIP' })).toBeOnTheScreen();
  });

  it('shares the parts of a ZIP one at a time', async () => {
    const { services, platform, photoIds } = await renderExportScreen();
    const part = { mimeType: 'application/zip', byteCount: 1, photoCount: 4 } as const;
    jest.spyOn(services.exporter, 'exportKeptPhotos').mockResolvedValue({
      format: 'zip',
      exportedPhotoIds: photoIds,
      omissions: [],
      files: [
        { ...part, name: '1.zip', path: 'cache/1.zip' },
        { ...part, name: '2.zip', path: 'cache/2.zip' },
      ],
    });
    const shareFile = jest.spyOn(platform.shareSheet, 'shareFile');
    await startFileExport('ZIP');

    await pressButton('Share part 1 of 2');
    await pressButton('Share part 2 of 2');

    expect(shareFile.mock.calls).toEqual([
      ['cache/1.zip', 'application/zip'],
      ['cache/2.zip', 'application/zip'],
    ]);
  });
});
