import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge, Icon, SegmentedProgressBar, Text, Touchable, type IconName } from '@/components/ui';
import { useProjectCard } from '@/hooks/projects/useProjectCard';
import { useTranslation } from '@/i18n';
import { type ProjectListItem, type ProjectStatus } from '@/services/projects/projectList';
import { createThemedStyles, RADII, SPACING } from '@/theme';

import { ProjectCover } from './ProjectCover';

const STATUS_ICONS: Record<ProjectStatus, IconName> = {
  local: 'lock-closed',
  uploading: 'cloud-upload',
  interrupted: 'alert-circle',
  shared: 'people',
  joined: 'enter',
  finished: 'checkmark-circle',
  roundWaiting: 'repeat',
  shortlistPublished: 'star',
  closed: 'archive',
};

interface ProjectCardProps {
  item: ProjectListItem;
  onPress: () => void;
  onMenuPress: () => void;
}

export function ProjectCard({ item, onPress, onMenuPress }: ProjectCardProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { title, photoCount, keepCount, skipCount } = item;
  const { status, labels } = useProjectCard(item);

  return (
    <View>
      <Touchable feedback="opaqueScale" onPress={onPress} onLongPress={onMenuPress}>
        <ProjectCover item={item} />
        <View style={styles.titleRow}>
          <Text variant="label" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          <Text variant="label">{labels.percent}</Text>
        </View>
        <Text variant="small" color="textSecondary" style={styles.counts}>
          <Text variant="small" weight="semibold" color="keepText">
            {labels.kept}
          </Text>
          {` · ${labels.skipped} · ${labels.undecided}`}
        </Text>
        <View aria-hidden>
          <SegmentedProgressBar
            label={labels.progress}
            segments={[
              { fraction: keepCount / photoCount, color: 'keep' },
              { fraction: skipCount / photoCount, color: 'skip' },
            ]}
          />
        </View>
        <Badge
          tone="lightOverlay"
          icon={STATUS_ICONS[status]}
          label={labels.status}
          style={styles.status}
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
