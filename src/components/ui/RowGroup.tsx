import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme';

import { Card } from './Card';
import { Text } from './Text';

interface RowGroupProps {
  title?: string;
  footnote?: string;
  role?: 'radiogroup';
  children: ReactNode;
}

export function RowGroup({ title, footnote, role, children }: RowGroupProps): ReactNode {
  return (
    <View style={styles.group}>
      {title !== undefined && (
        <Text
          role="heading"
          variant="small"
          weight="semibold"
          color="textSecondary"
          style={styles.caption}
        >
          {title}
        </Text>
      )}
      <Card role={role} aria-label={role && title} style={styles.card}>
        <View style={styles.rows}>{children}</View>
      </Card>
      {footnote !== undefined && (
        <Text variant="caption" color="textSecondary" style={styles.caption}>
          {footnote}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
  caption: { paddingHorizontal: SPACING.xs },
  card: { padding: 0 },
  // Every row draws a separator above itself. The card clips that of the first row.
  rows: { marginTop: -1, paddingHorizontal: SPACING.lg },
});
