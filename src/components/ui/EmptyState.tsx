import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useIsCompactWindow } from '@/hooks/useIsCompactWindow';
import { SPACING } from '@/theme';

import { CardFanArt, type ArtTone } from './CardFanArt';
import type { IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: ArtTone;
  hasCheckmark?: boolean;
  /** The buttons below the message. */
  children?: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
}

/** Centers itself in the available space, and scrolls when that is too small. */
export function EmptyState({
  icon,
  title,
  message,
  tone,
  hasCheckmark,
  children,
  contentStyle,
}: EmptyStateProps): ReactNode {
  const isCompact = useIsCompactWindow();
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={[styles.content, contentStyle]}>
      <CardFanArt
        icon={icon}
        tone={tone}
        hasCheckmark={hasCheckmark}
        width={isCompact ? 150 : 290}
      />
      <View style={styles.texts}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </View>
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.xxxl,
    paddingVertical: SPACING.sm,
  },
  texts: { gap: SPACING.sm },
  actions: { gap: 10, marginTop: SPACING.sm },
});
