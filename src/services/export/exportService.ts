import { Mutex } from 'async-mutex';

import { insertHistoryEvents } from '@/database/historyEventRepository';
import type { FilePath } from '@/platform';
import { listPhotos, type ProjectStore } from '@/store/projectStore';

import type { CoreServices } from '../core/coreServices';
import { throwIfAborted } from '../tasks/abortSignals';
import { exportAlbum } from './albumExport';
import { exportCsv } from './csvExport';
import {
  assertDiskNotFull,
  findAccessProblem,
  LibraryAccessError,
  OutOfSpaceError,
} from './deviceChecks';
import type {
  AlbumExportOutput,
  ExportFile,
  ExportFormat,
  ExportJob,
  FileExportOutput,
} from './exportJob';
import { exportZip } from './zip/zipExport';

const EXPORTS_DIRECTORY = 'cache/exports';

type ExportOutput = AlbumExportOutput | FileExportOutput;

export type ExportResult = ExportOutput & { exportedPhotoIds: string[] };

export interface ExportOptions extends Pick<ExportJob, 'signal' | 'onProgress'> {
  format: ExportFormat;
}

export interface ExportService {
  /**
   * Rejects with `LibraryAccessError`, with `OutOfSpaceError` or on abort, and then leaves no file.
   * An album keeps the photos that were added until then.
   */
  exportKeptPhotos(store: ProjectStore, options: ExportOptions): Promise<ExportResult>;
  shareFile(file: ExportFile): Promise<void>;
  /** Deletes the files of earlier launches. */
  startBackgroundWork(): () => void;
}

export function createExportService(core: CoreServices): ExportService {
  const { platform, database, getTime } = core;
  const { fileStore } = platform;
  const mutex = new Mutex();
  // The receiver of a shared file may still be reading it, so it stays until the next launch.
  const sharedPaths: FilePath[] = [];

  async function deleteUnusedExports(): Promise<void> {
    for (const name of await fileStore.listDirectory(EXPORTS_DIRECTORY)) {
      const directory: FilePath = `${EXPORTS_DIRECTORY}/${name}`;
      if (!sharedPaths.some((path) => path.startsWith(directory))) {
        await fileStore.deletePath(directory);
      }
    }
  }

  async function writeOutput(format: ExportFormat, job: ExportJob): Promise<ExportOutput> {
    try {
      switch (format) {
        case 'album':
          return await exportAlbum(core, job);
        case 'csv':
          return await exportCsv(platform, job);
        case 'zip':
          return await exportZip(platform, job);
      }
    } catch (error) {
      if (!(error instanceof OutOfSpaceError)) {
        await assertDiskNotFull(fileStore);
      }
      throw error;
    }
  }

  async function runJob(format: ExportFormat, job: ExportJob): Promise<ExportResult> {
    const output = await writeOutput(format, job);
    throwIfAborted(job.signal);
    const omittedIds = new Set(output.omissions.map(({ photo }) => photo.id));
    const exportedPhotoIds = job.photos.map(({ id }) => id).filter((id) => !omittedIds.has(id));
    if (exportedPhotoIds.length > 0) {
      const payload = {
        format,
        photoCount: exportedPhotoIds.length,
        omittedCount: omittedIds.size,
      };
      await database.runTransaction((transaction) =>
        insertHistoryEvents(transaction, job.project.id, [
          { type: 'export', payload, at: getTime() },
        ]),
      );
    }
    return { ...output, exportedPhotoIds };
  }

  async function exportKeptPhotos(
    store: ProjectStore,
    { format, signal, onProgress }: ExportOptions,
  ): Promise<ExportResult> {
    const accessProblem = findAccessProblem(format, await platform.photoLibrary.getPermission());
    if (accessProblem) {
      throw new LibraryAccessError(accessProblem);
    }
    await deleteUnusedExports();
    const { project } = store.getState();
    const photos = listPhotos(store.getState()).filter(({ decision }) => decision === 'keep');
    const outputDirectory: FilePath = `${EXPORTS_DIRECTORY}/${platform.createUuid()}`;
    try {
      return await runJob(format, { project, photos, outputDirectory, signal, onProgress });
    } catch (error) {
      await fileStore.deletePath(outputDirectory);
      throw error;
    }
  }

  return {
    exportKeptPhotos: (store, options) =>
      mutex.runExclusive(() => exportKeptPhotos(store, options)),

    shareFile({ path, mimeType }) {
      sharedPaths.push(path);
      return platform.shareSheet.shareFile(path, mimeType);
    },

    startBackgroundWork() {
      // The next export repeats a failed deletion.
      mutex.runExclusive(deleteUnusedExports).catch(() => undefined);
      return () => {};
    },
  };
}
