import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Text } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { RADII, SPACING, useTheme, type ColorName } from '@/theme';

interface TallyPillProps {
  keepCount: number;
  skipCount: number;
  background?: ColorName;
  /** Fits two-digit counts on the narrowest photo tile, so its text does not scale. */
  isCompact?: boolean;
}

/** Highlights the side with more votes. A tie highlights neither. */
export function TallyPill({
  keepCount,
  skipCount,
  background = 'surface',
  isCompact = false,
}: TallyPillProps): ReactNode {
  const { colors } = useTheme();
  const { t, formatNumber } = useTranslation();
  const keepColor = keepCount > skipCount ? 'keepText' : 'textSecondary';
  const skipColor = skipCount > keepCount ? 'text' : 'textSecondary';
  const iconSize = isCompact ? 12 : 14;
  const textProps = {
    variant: isCompact ? 'caption' : 'small',
    weight: 'medium',
    allowFontScaling: !isCompact,
  } as const;

  return (
    <View
      accessible
      role="img"
      aria-label={t('review.tally', { keepCount, skipCount })}
      style={[styles.pill, isCompact && styles.compact, { backgroundColor: colors[background] }]}
    >
      <Icon name="thumbs-up" size={iconSize} color={keepColor} />
      <Text {...textProps} color={keepColor} style={styles.keepCount}>
        {formatNumber(keepCount)}
      </Text>
      <Icon name="thumbs-down" size={iconSize} color={skipColor} />
      <Text {...textProps} color={skipColor}>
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
  compact: { gap: 3, minHeight: 24, paddingHorizontal: 7 },
  keepCount: { marginRight: SPACING.xs },
});
