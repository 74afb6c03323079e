import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { SPACING } from '@/theme';

const NARROW_WINDOW_WIDTH = 360;

export function ProHeading({ title, message }: { title: string; message: string }): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  return (
    <View style={styles.heading}>
      <Text weight="semibold" color="accentText">
        {t('settings.pro')}
      </Text>
      <Text role="heading" variant={isNarrow ? 'heading' : 'title'}>
        {title}
      </Text>
      <Text color="textSecondary">{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({ heading: { gap: SPACING.sm } });
