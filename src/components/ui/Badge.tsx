import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADII, useTheme, type ColorName } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const TONE_COLORS = {
  neutral: { background: 'fill', foreground: 'text' },
  accent: { background: 'accent', foreground: 'onAccent' },
  success: { background: 'keepFill', foreground: 'keepText' },
  warning: { background: 'warningFill', foreground: 'warningText' },
  danger: { background: 'dangerFill', foreground: 'dangerText' },
  inverse: { background: 'text', foreground: 'background' },
  lightOverlay: { background: 'lightOverlay', foreground: 'onLightOverlay' },
  darkOverlay: { background: 'darkOverlay', foreground: 'onDarkOverlay' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

type BadgeTone = keyof typeof TONE_COLORS;

interface BadgeProps extends ViewProps {
  label: string;
  tone?: BadgeTone;
  icon?: IconName;
  iconColor?: ColorName;
}

/** A pill that is not pressable. `children` follow the label. */
export function Badge({
  label,
  tone = 'neutral',
  icon,
  iconColor,
  style,
  children,
  ...viewProps
}: BadgeProps): ReactNode {
  const { colors } = useTheme();
  const { background, foreground } = TONE_COLORS[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }, style]} {...viewProps}>
      {icon && (
        <Icon name={icon} size={icon === 'ellipse' ? 9 : 14} color={iconColor ?? foreground} />
      )}
      <Text
        variant="small"
        weight="medium"
        color={foreground}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    minHeight: 28,
    maxWidth: '100%',
    paddingHorizontal: 10,
    borderRadius: RADII.full,
  },
  label: { flexShrink: 1, fontSize: 13 },
});
