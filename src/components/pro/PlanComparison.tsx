import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card, Icon, Text } from '@/components/ui';
import { PRO_FEATURES, type ProFeature } from '@/hooks/pro/useOpenPro';
import { useIsCompactWindow } from '@/hooks/useIsCompactWindow';
import { useTranslation } from '@/i18n';
import { createThemedStyles, SPACING } from '@/theme';

const FREE_FEATURES = ['review', 'deviceHints'] as const;

interface FeatureRowProps {
  name: string;
  description?: string;
  isFree?: boolean;
  isHighlighted?: boolean;
}

function FeatureRow({
  name,
  description,
  isFree = false,
  isHighlighted = false,
}: FeatureRowProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View
      accessible
      style={[styles.row, styles.featureRow, isHighlighted && styles.highlightedRow]}
    >
      <View style={styles.texts}>
        <Text weight={isHighlighted ? 'semibold' : 'regular'}>{name}</Text>
        {description !== undefined && (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        )}
      </View>
      <View
        role="img"
        aria-label={t(isFree ? 'pro.plans.inBoth' : 'pro.plans.proOnly')}
        style={styles.cells}
      >
        <View style={styles.cell}>
          <Icon name={isFree ? 'checkmark' : 'remove'} size={18} color="textSecondary" />
        </View>
        <View style={styles.cell}>
          <Icon name="checkmark-circle" color="accentText" />
        </View>
      </View>
    </View>
  );
}

export function PlanComparison({
  highlightedFeature,
}: {
  highlightedFeature?: ProFeature;
}): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  // On a small phone these rows would push the Pro features off the screen.
  const freeFeatures = useIsCompactWindow() ? [] : FREE_FEATURES;
  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.row}>
        <View style={styles.cells}>
          <Text
            variant="caption"
            color="textSecondary"
            align="center"
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.cell}
          >
            {t('pro.plans.free')}
          </Text>
          <Text variant="small" weight="bold" align="center" style={styles.cell}>
            {t('pro.plans.pro')}
          </Text>
        </View>
      </View>
      {freeFeatures.map((feature) => (
        <FeatureRow key={feature} name={t(`pro.plans.${feature}`)} isFree />
      ))}
      {PRO_FEATURES.map((feature) => (
        <FeatureRow
          key={feature}
          name={t(`pro.features.${feature}.name`)}
          description={t(`pro.features.${feature}.summary`)}
          isHighlighted={feature === highlightedFeature}
        />
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: 0, padding: 0 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    paddingVertical: 11,
  },
  featureRow: { borderTopWidth: 1, borderTopColor: colors.border },
  highlightedRow: { backgroundColor: colors.accentFill },
  texts: { flex: 1 },
  cells: { flexDirection: 'row', alignItems: 'center' },
  cell: { alignItems: 'center', width: 44 },
}));
