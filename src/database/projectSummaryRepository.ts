import type { SqlReader } from './database';

export interface ProjectSummary {
  id: string;
  title: string;
  updatedAt: number;
  photoCount: number;
  keepCount: number;
  skipCount: number;
  /** The first kept photo, otherwise the first undecided one, otherwise the first one. */
  coverAssetId: string;
  /** Null until the server has confirmed a share. */
  shareStatus: 'uploading' | 'active' | 'revoked' | 'expired' | null;
  reviewerCount: number;
}

/**
 * Runs one statement that counts from indexes alone. An active share whose expiry is not after
 * `currentTime` is reported as expired, because the phone may not have polled since.
 */
export function listProjectSummaries(
  reader: SqlReader,
  currentTime: number,
): Promise<ProjectSummary[]> {
  const projectPhotos = 'FROM photos WHERE photos.project_id = projects.id';
  return reader.queryRows<ProjectSummary>(
    `SELECT projects.id, projects.title, projects.updated_at AS updatedAt,
       (SELECT max(sort_index) + 1 ${projectPhotos}) AS photoCount,
       (SELECT count(*) ${projectPhotos} AND decision = 'keep') AS keepCount,
       (SELECT count(*) ${projectPhotos} AND decision = 'skip') AS skipCount,
       coalesce(
         (SELECT asset_id ${projectPhotos} AND decision = 'keep' ORDER BY sort_index LIMIT 1),
         (SELECT asset_id ${projectPhotos} AND decision = 'undecided' ORDER BY sort_index LIMIT 1),
         (SELECT asset_id ${projectPhotos} ORDER BY sort_index LIMIT 1)
       ) AS coverAssetId,
       iif(shares.status = 'active' AND shares.expires_at <= ?, 'expired', shares.status)
         AS shareStatus,
       (SELECT count(*) FROM reviewers WHERE reviewers.project_id = projects.id) AS reviewerCount
     FROM projects
     LEFT JOIN shares ON shares.project_id = projects.id AND shares.code IS NOT NULL`,
    [currentTime],
  );
}
