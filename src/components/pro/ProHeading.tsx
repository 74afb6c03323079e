import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { useIsCompactWindow } from '@/hooks/useIsCompactWindow';
import { useTranslation } from '@/i18n';
import { SPACING } from '@/theme';

export function ProHeading({ title, message }: { title: string; message: string }): ReactNode {
  const { t } = useTranslation();
  const isCompact = useIsCompactWindow();
  return (
    <View style={styles.heading}>
      <Text weight="semibold" color="accentText">
        {t('settings.pro')}
      </Text>
      <Text role="heading" variant={isCompact ? 'heading' : 'title'}>
        {title}
      </Text>
      <Text color="textSecondary">{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({ heading: { gap: SPACING.sm } });
