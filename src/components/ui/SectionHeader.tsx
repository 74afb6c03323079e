import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { SIZES, SPACING } from '@/theme';

import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  /** Secondary text after the title, such as a count. */
  detail?: string;
  /** Usually a `TextLink`. */
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function SectionHeader({ title, detail, trailing, style }: SectionHeaderProps): ReactNode {
  return (
    <View style={[styles.header, style]}>
      <Text role="heading" variant="label" style={styles.title}>
        {title}
        {detail !== undefined && <Text variant="small" color="textSecondary">{` ${detail}`}</Text>}
      </Text>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZES.touchTarget,
  },
  title: { flex: 1 },
});
