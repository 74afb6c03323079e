import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { SPACING } from '@/theme';

import { Text } from './Text';

interface CenteredHeadingProps {
  title: string;
  message: string;
  style?: StyleProp<ViewStyle>;
}

export function CenteredHeading({ title, message, style }: CenteredHeadingProps): ReactNode {
  return (
    <View style={[styles.heading, style]}>
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ heading: { gap: SPACING.sm } });
