import Papa from 'papaparse';

import type { Platform } from '@/platform';

import type { ExportFile, ExportJob, ExportPhoto, FileExportOutput } from './exportJob';
import { sanitizeStem } from './filenames';

const COLUMN_NAMES = ['filename', 'keep votes', 'skip votes', 'host decision'];

/** Papa's default pattern misses leading spaces, full-width operators and multi-line values. */
const FORMULA_PREFIX = /^[\t\r\n]|^\s*[=+\-@＝＋－＠]/;

/** Excel splits columns at semicolons in the regions whose decimal separator is a comma. */
function getDelimiter(languageTags: string[]): string {
  return new Intl.NumberFormat(languageTags).format(0.5).includes(',') ? ';' : ',';
}

function formatCsv(photos: readonly ExportPhoto[], delimiter: string): string {
  const data = photos.map((photo) => [
    photo.filename,
    photo.keepVoteCount,
    photo.skipVoteCount,
    photo.decision,
  ]);
  const csv = Papa.unparse(
    { fields: COLUMN_NAMES, data },
    { delimiter, escapeFormulae: FORMULA_PREFIX },
  );
  // Without a byte order mark, Excel decodes the file with the system's legacy code page.
  return Papa.BYTE_ORDER_MARK + csv;
}

/** Lists every photo, because a row does not need the original. */
export async function exportCsv(platform: Platform, job: ExportJob): Promise<FileExportOutput> {
  const csv = formatCsv(job.photos, getDelimiter(platform.getLanguageTags()));
  const bytes = new TextEncoder().encode(csv);
  const name = `${sanitizeStem(job.project.title)}.csv`;
  const file: ExportFile = {
    name,
    path: `${job.outputDirectory}/${name}`,
    mimeType: 'text/csv',
    byteCount: bytes.length,
    photoCount: job.photos.length,
  };
  const writer = await platform.fileStore.openWriter(file.path);
  await writer.write(bytes).finally(() => writer.close());
  return { format: 'csv', files: [file], omissions: [] };
}
