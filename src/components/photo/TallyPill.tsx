import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Text } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { RADII, SPACING, useTheme, type ColorName } from '@/theme';

interface TallyPillProps {
  keepCount: number;
  skipCount: number;
  background?: ColorName;
}

/** Highlights the side with more votes. A tie highlights neither. */
export function TallyPill({
  keepCount,
  skipCount,
  background = 'surface',
}: TallyPillProps): ReactNode {
  const { colors } = useTheme();
  const { t, formatNumber } = useTranslation();
  const keepColor = keepCount > skipCount ? 'keepText' : 'textSecondary';
  const skipColor = skipCount > keepCount ? 'text' : 'textSecondary';

  return (
    <View
      accessible
      role="img"
      aria-label={t('review.tally', { keepCount, skipCount })}
      style={[styles.pill, { backgroundColor: colors[background] }]}
    >
      <Icon name="thumbs-up" size={14} color={keepColor} />
      <Text variant="small" weight="medium" color={keepColor} style={styles.keepCount}>
        {formatNumber(keepCount)}
      </Text>
      <Icon name="thumbs-down" size={14} color={skipColor} />
      <Text variant="small" weight="medium" color={skipColor}>
        {formatNumber(skipCount)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: 28,
    paddingHorizontal: 10,
    borderRadius: RADII.full,
  },
  keepCount: { marginRight: SPACING.xs },
});
