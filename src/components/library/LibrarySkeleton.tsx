import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GridSkeleton } from '@/components/photo/GridSkeleton';
import { useTranslation } from '@/i18n';

export function LibrarySkeleton(): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.skeleton}>
      <GridSkeleton />
    </View>
  );
}

const styles = StyleSheet.create({ skeleton: { flex: 1, overflow: 'hidden' } });
