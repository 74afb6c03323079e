import type { Entitlement } from '@shortroll/contract';
import { useEffect, type ReactNode } from 'react';

import { Button, Notice, Screen, TopBar } from '@/components/ui';
import { useAccessCodeActions } from '@/hooks/pro/useAccessCodeActions';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/hooks/useServices';
import { useTranslation } from '@/i18n';

import { AccessCodeCard } from './AccessCodeCard';
import { BenefitList } from './BenefitList';
import { ProHeading } from './ProHeading';

export function HolderView({ entitlement }: { entitlement: Entitlement }): ReactNode {
  const { t } = useTranslation();
  const { pro } = useServices();
  const isOnline = useIsOnline();
  const { copyCode, shareCode } = useAccessCodeActions(entitlement.accessCode);
  const hasUsesLeft = entitlement.redeemedCount < entitlement.redeemLimit;

  useEffect(() => void pro.refreshEntitlement(), [pro]);

  return (
    <Screen
      isScrollable
      header={<TopBar backIcon="close" />}
      footer={
        <Button
          icon="share-outline"
          label={t('pro.holder.shareCode')}
          isDisabled={!hasUsesLeft}
          onPress={shareCode}
        />
      }
    >
      <ProHeading
        title={t('pro.holder.title')}
        message={t(`pro.holder.source.${entitlement.source}`)}
      />
      {!isOnline && <Notice icon="cloud-offline-outline" message={t('pro.holder.offline')} />}
      <AccessCodeCard entitlement={entitlement} onCopy={copyCode} />
      <BenefitList />
    </Screen>
  );
}
