import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { RADII, SPACING, useTheme, type ColorName } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TextLink, type LabeledAction } from './TextLink';

const TONES = {
  neutral: { background: 'fill', foreground: 'text', icon: 'information-circle-outline' },
  accent: { background: 'accentFill', foreground: 'accentText', icon: 'sparkles-outline' },
  success: { background: 'keepFill', foreground: 'keepText', icon: 'checkmark-circle-outline' },
  warning: { background: 'warningFill', foreground: 'warningText', icon: 'warning-outline' },
  danger: { background: 'dangerFill', foreground: 'dangerText', icon: 'alert-circle-outline' },
} satisfies Record<string, { background: ColorName; foreground: ColorName; icon: IconName }>;

interface NoticeProps {
  message: string;
  title?: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
  action?: LabeledAction;
  style?: StyleProp<ViewStyle>;
}

export function Notice({
  message,
  title,
  tone = 'neutral',
  icon = TONES[tone].icon,
  action,
  style,
}: NoticeProps): ReactNode {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];
  // Accent text on its fill would be mistaken for the danger tone.
  const textColor = tone === 'accent' ? 'text' : foreground;
  const isAlert = tone === 'danger';
  useAnnouncement(isAlert ? message : null);

  return (
    <View
      role={isAlert ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: colors[background] }, style]}
    >
      <Icon name={icon} size={19} color={foreground} />
      <View style={styles.texts}>
        {title !== undefined && (
          <Text variant="small" weight="semibold" color={textColor}>
            {title}
          </Text>
        )}
        <Text variant="small" color={textColor}>
          {message}
        </Text>
        {action && <TextLink {...action} size="small" color="text" style={styles.action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: 10,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.card,
  },
  texts: { flex: 1, gap: 2 },
  action: { alignSelf: 'flex-start', marginTop: -SPACING.sm, marginBottom: -SPACING.md },
});
