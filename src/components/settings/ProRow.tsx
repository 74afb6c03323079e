import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { Row } from '@/components/ui';
import { useTranslation } from '@/i18n';

export function ProRow(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Row
      icon="star-outline"
      label={t('settings.pro')}
      hasChevron
      onPress={() => router.navigate('/pro')}
    />
  );
}
