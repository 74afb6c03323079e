import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useIsCompactWindow } from '@/hooks/useIsCompactWindow';
import { SPACING } from '@/theme';

import { CardFanArt, type ArtTone } from './CardFanArt';
import { CenteredHeading } from './CenteredHeading';
import type { IconName } from './Icon';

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
      <CenteredHeading title={title} message={message} />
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
  actions: { gap: 10, marginTop: SPACING.sm },
});
