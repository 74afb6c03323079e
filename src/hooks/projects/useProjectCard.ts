import { useStore } from 'zustand';

import { useTranslation, type TranslationKey } from '@/i18n';
import {
  getProjectStatus,
  type ProjectListItem,
  type ProjectStatus,
} from '@/services/projects/projectList';

import { useServices } from '../useServices';

const STATUS_LABEL_KEYS: Record<ProjectStatus, TranslationKey> = {
  local: 'projects.status.local',
  uploading: 'projects.status.uploading',
  interrupted: 'projects.status.interrupted',
  shared: 'projects.status.shared',
  joined: 'projects.status.joined',
  closed: 'projects.status.closed',
  finished: 'reviewer.status.finished',
  roundWaiting: 'reviewer.status.roundWaiting',
  shortlistPublished: 'reviewer.status.shortlistPublished',
};

interface ProjectCardModel {
  status: ProjectStatus;
  labels: {
    status: string;
    kept: string;
    skipped: string;
    undecided: string;
    percent: string;
    progress: string;
  };
}

export function useProjectCard(item: ProjectListItem): ProjectCardModel {
  const { t, formatPercent } = useTranslation();
  const { uploadStore } = useServices().sharing;
  const status = useStore(uploadStore, (uploads) => getProjectStatus(item, uploads[item.id]));
  const statusLabel =
    item.kind === 'project' && status === 'shared' && item.reviewerCount > 0
      ? t('projects.status.reviewing', { count: item.reviewerCount })
      : t(STATUS_LABEL_KEYS[status]);

  const decidedCount = item.keepCount + item.skipCount;
  const kept = t('projects.counts.kept', { count: item.keepCount });
  const skipped = t('projects.counts.skipped', { count: item.skipCount });
  const undecided = t('projects.counts.undecided', { count: item.photoCount - decidedCount });
  // Rounded down, so that 100% means that no photo is undecided.
  const decidedPercent = Math.floor((100 * decidedCount) / Math.max(item.photoCount, 1));
  const percent = formatPercent(decidedPercent / 100);
  const progress = t('projects.counts.progress', { percent });

  return {
    status,
    labels: { status: statusLabel, kept, skipped, undecided, percent, progress },
  };
}
