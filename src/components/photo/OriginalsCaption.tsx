import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Text } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { SPACING } from '@/theme';

/** States, below a primary button, that the originals are not uploaded. */
export function OriginalsCaption(): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.caption}>
      <Icon name="lock-closed" size={12} color="textSecondary" />
      <Text variant="caption" color="textSecondary" style={styles.text}>
        {t('common.originalsStay')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
  text: { flexShrink: 1 },
});
