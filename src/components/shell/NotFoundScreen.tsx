import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { Button, EmptyState, Screen } from '@/components/ui';
import { useTranslation } from '@/i18n';

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Screen>
      <EmptyState
        icon="compass"
        tone="neutral"
        title={t('errors.notFound.title')}
        message={t('errors.notFound.message')}
      >
        <Button label={t('errors.notFound.openProjects')} onPress={() => router.dismissTo('/')} />
        <Button
          label={t('errors.notFound.enterCode')}
          variant="secondary"
          onPress={() => router.replace('/join')}
        />
      </EmptyState>
    </Screen>
  );
}
