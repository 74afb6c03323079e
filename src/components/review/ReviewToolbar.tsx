import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RunProgressRing } from '@/components/hints/RunProgressRing';
import { Icon, Text, Touchable, type IconName } from '@/components/ui';
import { useRunStates } from '@/hooks/hints/useRunStates';
import { useOpenProjectRoute, type ProjectRoute } from '@/hooks/review/useOpenProjectRoute';
import { useProjectState } from '@/hooks/useProjectStore';
import { useTranslation, type TranslationKey } from '@/i18n';
import { getRunFraction } from '@/services/hints/runTracker';
import { SIZES, SPACING } from '@/theme';

const TOOLBAR_ITEMS: { route: ProjectRoute; icon: IconName; labelKey: TranslationKey }[] = [
  { route: 'share', icon: 'person-add-outline', labelKey: 'review.toolbar.share' },
  { route: 'results', icon: 'podium-outline', labelKey: 'review.toolbar.results' },
  { route: 'notes', icon: 'chatbubbles-outline', labelKey: 'review.toolbar.notes' },
  { route: 'export', icon: 'download-outline', labelKey: 'review.toolbar.export' },
];

interface ToolbarButtonProps {
  route: ProjectRoute;
  label: string;
  'aria-label'?: string;
  /** The icon. */
  children: ReactNode;
}

function ToolbarButton({
  route,
  label,
  'aria-label': ariaLabel = label,
  children,
}: ToolbarButtonProps): ReactNode {
  const openRoute = useOpenProjectRoute();
  return (
    <Touchable
      aria-label={ariaLabel}
      feedback="opacity"
      onPress={() => openRoute(route)}
      style={styles.item}
    >
      <View style={styles.icon}>{children}</View>
      <Text variant="caption" color="textSecondary" numberOfLines={1}>
        {label}
      </Text>
    </Touchable>
  );
}

function AiReviewButton(): ReactNode {
  const { t, formatPercent } = useTranslation();
  const runs = useRunStates(useProjectState((state) => state.project.id));
  const fraction = getRunFraction(runs.device) ?? getRunFraction(runs.cloud);
  const isRunning = fraction !== null;
  return (
    <ToolbarButton
      route="ai-review"
      label={t('review.toolbar.aiReview')}
      aria-label={
        isRunning
          ? t('hints.progress.buttonLabel', { percent: formatPercent(fraction) })
          : undefined
      }
    >
      {isRunning ? <RunProgressRing fraction={fraction} /> : <Icon name="sparkles-outline" />}
    </ToolbarButton>
  );
}

export const ReviewToolbar = memo(function ReviewToolbar(): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="toolbar" style={styles.toolbar}>
      <AiReviewButton />
      {TOOLBAR_ITEMS.map(({ route, icon, labelKey }) => (
        <ToolbarButton key={route} route={route} label={t(labelKey)}>
          <Icon name={icon} />
        </ToolbarButton>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', paddingHorizontal: SPACING.sm },
  icon: { justifyContent: 'center', height: 26 },
  item: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: '17%',
    minHeight: SIZES.row,
  },
});
