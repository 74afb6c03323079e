import type { ReactNode } from 'react';
import { ActivityIndicator, View, type AccessibilityProps } from 'react-native';

import { createThemedStyles, SIZES, SPACING, useTheme } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface RowProps extends Pick<AccessibilityProps, 'role' | 'aria-checked' | 'aria-label'> {
  label: string;
  description?: string;
  value?: string;
  icon?: IconName;
  leading?: ReactNode;
  trailing?: ReactNode;
  hasChevron?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  onPress?: () => void;
}

/** A row of a `RowGroup`. */
export function Row({
  label,
  description,
  value,
  icon,
  leading,
  trailing,
  hasChevron = false,
  isDestructive = false,
  isDisabled = false,
  isLoading = false,
  onPress,
  ...accessibilityProps
}: RowProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const content = (
    <>
      {leading}
      {icon && <Icon name={icon} color={isDestructive ? 'dangerText' : 'textSecondary'} />}
      <View style={styles.texts}>
        <Text color={isDestructive ? 'dangerText' : 'text'}>{label}</Text>
        {description !== undefined && (
          <Text variant="small" color="textSecondary">
            {description}
          </Text>
        )}
      </View>
      {value !== undefined && (
        <Text variant="small" color="textSecondary" align="right" style={styles.value}>
          {value}
        </Text>
      )}
      {trailing}
      {isLoading && <ActivityIndicator color={colors.textSecondary} aria-hidden />}
      {hasChevron && <Icon name="chevron-forward" size={16} color="textSecondary" />}
    </>
  );

  if (!onPress) {
    return (
      <View style={styles.row} {...accessibilityProps}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      feedback="opacity"
      onPress={() => onPress()}
      style={[styles.row, isDisabled && styles.disabled]}
      {...accessibilityProps}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZES.row,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  disabled: { opacity: 0.4 },
  texts: { flex: 1 },
  value: { maxWidth: '45%' },
}));
