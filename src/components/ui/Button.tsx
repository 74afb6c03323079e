import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { RADII, SIZES, SPACING, useTheme, type ColorName } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'fill', foreground: 'text' },
  keep: { background: 'keep', foreground: 'onKeep' },
  danger: { background: 'dangerText', foreground: 'background' },
  text: { background: 'transparent', foreground: 'text' },
  dangerText: { background: 'transparent', foreground: 'dangerText' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  size?: 'large' | 'small';
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers when the label alone is ambiguous. */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isLoading = false,
  isDisabled = false,
  'aria-label': ariaLabel = label,
  style,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const isLarge = size === 'large';
  const isFilled = VARIANT_COLORS[variant].background !== 'transparent';
  const { background, foreground } = VARIANT_COLORS[isDisabled && isFilled ? 'secondary' : variant];

  return (
    <Touchable
      aria-label={ariaLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      feedback={isFilled ? 'scale' : 'opacity'}
      onPress={() => onPress()}
      style={[
        styles.button,
        isLarge && isFilled && styles.large,
        isDisabled && styles.disabled,
        { backgroundColor: colors[background] },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator color={colors[foreground]} aria-hidden />}
      {icon && !isLoading && <Icon name={icon} size={isLarge ? 21 : 18} color={foreground} />}
      <Text
        variant={isLarge ? 'label' : 'small'}
        weight={isFilled ? 'semibold' : 'medium'}
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.full,
  },
  large: { minHeight: SIZES.button },
  disabled: { opacity: 0.55 },
  label: { flexShrink: 1 },
});
