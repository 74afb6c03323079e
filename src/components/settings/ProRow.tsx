import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { Badge, Row } from '@/components/ui';
import { useIsPro } from '@/hooks/pro/useIsPro';
import { useTranslation } from '@/i18n';

export function ProRow(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const isPro = useIsPro();
  return (
    <Row
      icon="star-outline"
      label={t('settings.pro')}
      description={t(isPro ? 'pro.row.holderDescription' : 'pro.row.offerDescription')}
      trailing={isPro && <Badge tone="success" label={t('pro.row.active')} />}
      hasChevron
      onPress={() => router.navigate('/pro')}
    />
  );
}
