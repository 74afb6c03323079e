import type { SqlReader } from '@/database/database';
import { listProjectSummaries, type ProjectSummary } from '@/database/projectSummaryRepository';

import type { UploadState } from '../sharing/uploadQueue';

export type ProjectListItem = ProjectSummary & { kind: 'project' };

export type ProjectStatus = 'local' | 'uploading' | 'interrupted' | 'shared' | 'joined' | 'closed';

/** Lists the user's own projects and joined reviews together, most recently changed first. */
export async function listProjectItems(
  reader: SqlReader,
  currentTime: number,
): Promise<ProjectListItem[]> {
  const projects = await listProjectSummaries(reader, currentTime);
  const items = [...projects.map((project): ProjectListItem => ({ ...project, kind: 'project' }))];
  return items.sort((left, right) => right.updatedAt - left.updatedAt);
}

export function getProjectStatus(
  item: ProjectListItem,
  upload: UploadState | undefined,
): ProjectStatus {
  switch (item.shareStatus) {
    case null:
      return 'local';
    case 'uploading':
      return upload?.status === 'failed' ? 'interrupted' : 'uploading';
    case 'active':
      return 'shared';
    case 'revoked':
    case 'expired':
      return 'closed';
  }
}
