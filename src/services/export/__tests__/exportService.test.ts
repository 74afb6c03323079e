import { describe, expect, it } from 'vitest';

import { createExportService } from '../exportService';
import { createExportFixture } from './exportFixture';

describe('exportService', () => {
  it('records an export event with the exported and omitted counts', async () => {
    const fixture = await createExportFixture();
    fixture.deleteAsset('asset-0');

    await fixture.runExport('zip');

    expect(await fixture.listExportEvents()).toMatchObject([
      { payload: { format: 'zip', photoCount: 2, omittedCount: 1 } },
    ]);
  });

  it('records no event when every photo is omitted', async () => {
    const fixture = await createExportFixture({ filenames: ['a.jpg'] });
    fixture.deleteAsset('asset-0');

    await fixture.runExport('zip');

    expect(await fixture.listExportEvents()).toEqual([]);
  });

  it('records no event for a cancelled export', async () => {
    const fixture = await createExportFixture();

    await fixture.runCancelledExport('zip').catch(() => undefined);

    expect(await fixture.listExportEvents()).toEqual([]);
  });

  it.each([
    ['album', 'limited', 'full_access_required'],
    ['album', 'denied', 'permission_denied'],
    ['zip', 'denied', 'permission_denied'],
  ] as const)('rejects %s under %s access with %s', async (format, permission, problem) => {
    const fixture = await createExportFixture();
    fixture.platform.photoLibrary.permission = permission;

    await expect(fixture.runExport(format)).rejects.toMatchObject({ problem });
  });

  it('exports a CSV without photo access', async () => {
    const fixture = await createExportFixture();
    fixture.platform.photoLibrary.permission = 'denied';

    expect((await fixture.exportFiles('csv')).files).toHaveLength(1);
  });

  it('deletes a file that was never shared when the next export starts', async () => {
    const fixture = await createExportFixture();
    await fixture.exportFiles('zip');

    const { files } = await fixture.exportFiles('csv');

    expect(fixture.listOutputPaths()).toEqual([files[0].path]);
  });

  it('keeps a shared file when the next export starts', async () => {
    const fixture = await createExportFixture();
    const { files } = await fixture.exportFiles('zip');
    await fixture.exporter.shareFile(files[0]);

    await fixture.exportFiles('csv');

    expect(fixture.listOutputPaths()).toContain(files[0].path);
  });

  it('deletes a shared file at the next launch', async () => {
    const fixture = await createExportFixture();
    const { files } = await fixture.exportFiles('zip');
    await fixture.exporter.shareFile(files[0]);

    createExportService(fixture.core).startBackgroundWork();

    await expect.poll(fixture.listOutputPaths).toEqual([]);
  });
});
