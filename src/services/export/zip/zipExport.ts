import type { FilePath } from '@/platform';

import { throwIfAborted } from '../../tasks/abortSignals';
import { assertFreeSpace } from '../deviceChecks';
import type { ExportFile, ExportJob, FileExportOutput } from '../exportJob';
import { sanitizeStem } from '../filenames';
import {
  findOmissionReason,
  inspectOriginals,
  readOriginal,
  type Original,
  type ZipPlatform,
} from './originals';
import { estimateZipByteCount, splitIntoParts } from './zipParts';
import { writeZip, type ZipEntry } from './zipWriter';

interface PartTarget {
  path: FilePath;
  signal: AbortSignal;
  onEntryStart(original: Original): void;
  onEntryFailure(original: Original): Promise<void>;
}

/** jszip cannot drop an entry that it has started, so a failed read causes a second pass. */
async function writePart(
  platform: ZipPlatform,
  originals: readonly Original[],
  target: PartTarget,
): Promise<Pick<ExportFile, 'byteCount' | 'photoCount'>> {
  const { path, signal } = target;
  const intactOriginals: Original[] = [];
  const entries = originals.map((original): ZipEntry => ({
    name: original.entryName,
    modifiedAt: original.photo.takenAt,
    async readContent(onChunk) {
      target.onEntryStart(original);
      try {
        await readOriginal(platform, original, { signal, onChunk });
        intactOriginals.push(original);
      } catch {
        throwIfAborted(signal);
        await target.onEntryFailure(original);
      }
    },
  }));
  const writer = await platform.fileStore.openWriter(path);
  const byteCount = await writeZip(entries, writer).finally(() => writer.close());
  return intactOriginals.length === originals.length
    ? { byteCount, photoCount: originals.length }
    : writePart(platform, intactOriginals, target);
}

function getPartName(title: string, partIndex: number, partCount: number): string {
  const suffix = partCount > 1 ? ` - ${partIndex + 1}` : '';
  return `${sanitizeStem(title)}${suffix}.zip`;
}

/** Each part is a complete archive. Entry names are unique across the parts. */
export async function exportZip(platform: ZipPlatform, job: ExportJob): Promise<FileExportOutput> {
  const { originals, omissions } = await inspectOriginals(platform, job);
  await assertFreeSpace(platform.fileStore, estimateZipByteCount(originals));

  function reportProgress(original: Original): void {
    const processedCount = originals.indexOf(original);
    job.onProgress({ phase: 'writing', processedCount, totalCount: originals.length });
  }

  async function recordOmission({ photo }: Original): Promise<void> {
    omissions.push({ photo, reason: await findOmissionReason(platform, photo) });
  }

  const parts = splitIntoParts(originals);
  const files: ExportFile[] = [];
  for (const [partIndex, part] of parts.entries()) {
    const name = getPartName(job.project.title, partIndex, parts.length);
    const path: FilePath = `${job.outputDirectory}/${name}`;
    const contents = await writePart(platform, part, {
      path,
      signal: job.signal,
      onEntryStart: reportProgress,
      onEntryFailure: recordOmission,
    });
    files.push({ name, path, mimeType: 'application/zip', ...contents });
  }
  return { format: 'zip', files: files.filter(({ photoCount }) => photoCount > 0), omissions };
}
