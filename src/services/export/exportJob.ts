import type { HistoryPayloads } from '@/database/historyEventRepository';
import type { Photo } from '@/database/photoRepository';
import type { Project } from '@/database/projectRepository';
import type { FilePath } from '@/platform';

export type ExportFormat = HistoryPayloads['export']['format'];

export const OMISSION_REASONS = [
  'missing',
  'not_allowed',
  'in_cloud',
  'unreadable',
  'too_large',
] as const;

export type OmissionReason = (typeof OMISSION_REASONS)[number];

export type ExportPhoto = Pick<
  Photo,
  'id' | 'assetId' | 'filename' | 'takenAt' | 'decision' | 'keepVoteCount' | 'skipVoteCount'
>;

export interface Omission {
  photo: ExportPhoto;
  reason: OmissionReason;
}

export interface ExportProgress {
  phase: 'checking' | 'writing';
  processedCount: number;
  totalCount: number;
}

export interface ExportFile {
  name: string;
  path: FilePath;
  mimeType: 'text/csv' | 'application/zip';
  byteCount: number;
  photoCount: number;
}

/** The input of each format's exporter. */
export interface ExportJob {
  project: Pick<Project, 'id' | 'title'>;
  photos: readonly ExportPhoto[];
  outputDirectory: FilePath;
  signal: AbortSignal;
  onProgress(progress: ExportProgress): void;
}

export interface FileExportOutput {
  format: 'csv' | 'zip';
  files: ExportFile[];
  omissions: Omission[];
}

export interface AlbumExportOutput {
  format: 'album';
  albumTitle: string;
  /** Excludes the photos that the album already contained. */
  addedCount: number;
  omissions: Omission[];
}
