import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, Icon, OptionCard, Text, type IconName } from '@/components/ui';
import type { AnalysisSource } from '@/database/photoAnalysisRepository';
import { useTranslation } from '@/i18n';
import type { AnalysisOverview } from '@/services/hints/analysisOverview';
import { getRunFraction, isRunUnfinished, type RunState } from '@/services/hints/runTracker';
import { SPACING } from '@/theme';

import { SourceProgress } from './SourceProgress';

const BENEFITS = ['quality', 'faces', 'groups'] as const;

const SOURCE_ICONS: Record<AnalysisSource, IconName> = {
  device: 'phone-portrait-outline',
  cloud: 'cloud-outline',
};

interface SourceCardProps {
  source: AnalysisSource;
  overview: AnalysisOverview;
  run: RunState | undefined;
  isSelected: boolean;
  /** Omits the benefits, so that the card below fits a short screen. */
  isCollapsed: boolean;
  isLocked: boolean;
  onSelect: () => void;
}

function BenefitList({ source }: { source: AnalysisSource }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.benefits}>
      {BENEFITS.map((benefit) => (
        <View key={benefit} style={styles.benefit}>
          <Icon name="checkmark" size={18} color="keepText" />
          <Text variant="small" color="textSecondary" style={styles.benefitText}>
            {t(`hints.${source}.benefits.${benefit}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** Shows the source's benefits, or its progress once it is selected and has started. */
export function SourceCard({
  source,
  overview,
  run,
  isSelected,
  isCollapsed,
  isLocked,
  onSelect,
}: SourceCardProps): ReactNode {
  const { t, formatPercent } = useTranslation();
  const pendingCount = overview.coverage[source].pendingPhotoIds.length;
  const hasStarted = isRunUnfinished(run) || pendingCount < overview.counts.photoCount;
  const isProgressShown = isSelected && hasStarted;
  const fraction = getRunFraction(run);

  return (
    <OptionCard
      icon={SOURCE_ICONS[source]}
      title={t(`hints.${source}.title`)}
      description={t(`hints.${source}.description`)}
      isSelected={isLocked ? undefined : isSelected}
      onPress={isProgressShown ? undefined : onSelect}
      trailing={
        <>
          {isLocked && (
            <Badge label={t('hints.cloud.proBadge')} tone="inverse" icon="lock-closed" />
          )}
          {!isSelected && fraction !== null && (
            <Badge label={formatPercent(fraction)} tone="accent" />
          )}
        </>
      }
    >
      {isProgressShown ? (
        <SourceProgress source={source} overview={overview} run={run} />
      ) : (
        !isCollapsed && <BenefitList source={source} />
      )}
    </OptionCard>
  );
}

const styles = StyleSheet.create({
  benefits: { gap: SPACING.sm },
  benefit: { flexDirection: 'row', gap: SPACING.sm },
  benefitText: { flex: 1 },
});
