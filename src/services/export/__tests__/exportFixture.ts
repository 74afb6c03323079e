import { randomBytes } from 'node:crypto';

import { createTestAssets } from '@test/fakes/fakePhotoLibrary';
import { createFakePlatform } from '@test/fakes/fakePlatform';
import { createTestProject } from '@test/support/testProject';

import { listHistoryRuns } from '@/database/historyRunRepository';
import type { Decision } from '@/database/photoRepository';
import { createCoreServices } from '@/services/core/coreServices';

import type { ExportFormat, FileExportOutput } from '../exportJob';
import { createExportService, type ExportOptions, type ExportResult } from '../exportService';

/** A project whose photos `asset-0`, `asset-1` and so on have `filenames` and are all kept. */
export async function createExportFixture({
  title = 'Lakeside wedding',
  filenames = ['a.jpg', 'b.jpg', 'c.jpg'],
  originalByteCount = 100,
} = {}) {
  const platform = createFakePlatform();
  const { fileStore, photoLibrary } = platform;
  const core = await createCoreServices(platform);
  const exporter = createExportService(core);
  const assets = createTestAssets(filenames.length).map((asset, index) => ({
    ...asset,
    filename: filenames[index],
  }));
  const originals = assets.map(() => randomBytes(originalByteCount));
  assets.forEach(({ id }, index) =>
    fileStore.files.set(`file:///originals/${id}`, originals[index]),
  );
  const { projectId, photoIds, store } = await createTestProject(core, { title, assets });
  await core.decisions.applyDecisions(
    store,
    photoIds.map((photoId) => ({ photoId, decision: 'keep' })),
  );

  function runExport(format: ExportFormat, options: Partial<ExportOptions> = {}) {
    const { signal } = new AbortController();
    return exporter.exportKeptPhotos(store, { format, signal, onProgress() {}, ...options });
  }

  return {
    core,
    platform,
    exporter,
    store,
    originals,
    runExport,
    exportFiles: (format: 'csv' | 'zip') =>
      runExport(format) as Promise<ExportResult & FileExportOutput>,
    /** Aborts when the export starts to write its second photo. */
    runCancelledExport(format: ExportFormat) {
      const controller = new AbortController();
      return runExport(format, {
        signal: controller.signal,
        onProgress: ({ phase, processedCount }) =>
          phase === 'writing' && processedCount === 1 && controller.abort(),
      });
    },
    decidePhoto: (index: number, decision: Decision) =>
      core.decisions.applyDecisions(store, [{ photoId: photoIds[index], decision }]),
    deleteAsset(assetId: string) {
      photoLibrary.assets = photoLibrary.assets.filter(({ id }) => id !== assetId);
      fileStore.files.delete(`file:///originals/${assetId}`);
    },
    listOutputPaths: () => [...fileStore.files.keys()].filter((path) => path.startsWith('cache/')),
    listExportEvents: () =>
      listHistoryRuns(core.database, { projectId, type: 'export' }, { limit: 10 }),
  };
}

export function listOmissions({ omissions }: ExportResult) {
  return omissions.map(({ photo, reason }) => [photo.filename, reason]);
}
