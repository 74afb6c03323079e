import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useSelectionHaptic } from '@/hooks/useSelectionHaptic';
import { useTranslation } from '@/i18n';
import { createThemedStyles, RADII, SIZES } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** `radio` and `checkbox` announce `isSelected`. A `button` chip opens something. */
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  count?: number;
  icon?: IconName;
  trailingIcon?: IconName;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  count,
  icon,
  trailingIcon,
}: ChipProps): ReactNode {
  const styles = useStyles();
  const { formatNumber } = useTranslation();
  const handlePress = useSelectionHaptic(onPress);
  const color = isSelected ? 'background' : 'text';

  return (
    <Touchable
      role={role}
      aria-label={count === undefined ? label : `${label} ${formatNumber(count)}`}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={handlePress}
      style={styles.touchTarget}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="small" weight="medium" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {count !== undefined && (
          <Text variant="small" color={isSelected ? 'border' : 'textSecondary'}>
            {formatNumber(count)}
          </Text>
        )}
        {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  touchTarget: {
    justifyContent: 'center',
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 36,
    maxWidth: 260,
    paddingHorizontal: 14,
    borderRadius: RADII.full,
    backgroundColor: colors.fill,
  },
  selected: { backgroundColor: colors.text },
  label: { flexShrink: 1 },
}));
