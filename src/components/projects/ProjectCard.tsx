import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge, Icon, SegmentedProgressBar, Text, Touchable, type IconName } from '@/components/ui';
import { useTranslation, type Translate } from '@/i18n';
import {
  getProjectStatus,
  type ProjectListItem,
  type ProjectStatus,
} from '@/services/projects/projectList';
import { createThemedStyles, RADII, SPACING } from '@/theme';

import { ProjectCover } from './ProjectCover';

const STATUS_ICONS: Record<ProjectStatus, IconName> = {
  local: 'lock-closed',
  uploading: 'cloud-upload',
  shared: 'people',
  joined: 'enter',
  closed: 'archive',
};

function getStatusLabel(t: Translate, item: ProjectListItem): string {
  const status = getProjectStatus(item);
  return item.kind === 'project' && status === 'shared' && item.reviewerCount > 0
    ? t('projects.status.reviewing', { count: item.reviewerCount })
    : t(`projects.status.${status}`);
}

interface ProjectCardProps {
  item: ProjectListItem;
  onPress: () => void;
  onMenuPress: () => void;
}

export function ProjectCard({ item, onPress, onMenuPress }: ProjectCardProps): ReactNode {
  const styles = useStyles();
  const { t, formatPercent } = useTranslation();
  const { title, photoCount, keepCount, skipCount } = item;
  const statusLabel = getStatusLabel(t, item);
  const keptText = t('projects.counts.kept', { count: keepCount });
  const skippedText = t('projects.counts.skipped', { count: skipCount });
  const undecidedText = t('projects.counts.undecided', {
    count: photoCount - keepCount - skipCount,
  });
  const percent = formatPercent((keepCount + skipCount) / Math.max(photoCount, 1));
  const progressLabel = t('projects.counts.progress', { percent });

  return (
    <View>
      <Touchable
        aria-label={[title, statusLabel, keptText, skippedText, undecidedText, progressLabel].join(
          ', ',
        )}
        onPress={onPress}
        onLongPress={onMenuPress}
      >
        <ProjectCover item={item} />
        <Badge
          tone="lightOverlay"
          icon={STATUS_ICONS[getProjectStatus(item)]}
          label={statusLabel}
          style={styles.status}
        />
        <View style={styles.titleRow}>
          <Text variant="label" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          <Text variant="label">{percent}</Text>
        </View>
        <Text variant="small" color="textSecondary" style={styles.counts}>
          <Text variant="small" weight="semibold" color="keepText">
            {keptText}
          </Text>
          {` · ${skippedText} · ${undecidedText}`}
        </Text>
        <SegmentedProgressBar
          label={progressLabel}
          segments={[
            { fraction: keepCount / photoCount, color: 'keep' },
            { fraction: skipCount / photoCount, color: 'skip' },
          ]}
        />
      </Touchable>
      <Touchable
        aria-label={t('projects.menu.open', { title })}
        onPress={onMenuPress}
        style={styles.menuButton}
      >
        <View style={styles.menuCircle}>
          <Icon name="ellipsis-horizontal" size={16} color="onLightOverlay" />
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  status: { position: 'absolute', top: SPACING.md, left: SPACING.md, maxWidth: '75%' },
  titleRow: { flexDirection: 'row', gap: SPACING.md, marginTop: 10, paddingHorizontal: 2 },
  title: { flex: 1 },
  counts: { marginTop: 2, marginBottom: SPACING.sm, paddingHorizontal: 2 },
  menuButton: { position: 'absolute', top: 0, right: 0, padding: SPACING.md },
  menuCircle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 28,
    height: 28,
    borderRadius: RADII.full,
    backgroundColor: colors.lightOverlay,
  },
}));
