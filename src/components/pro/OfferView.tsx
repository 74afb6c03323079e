import { DEFAULT_REDEEM_LIMIT } from '@shortroll/contract';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { Screen, Text, TopBar } from '@/components/ui';
import { useAccount } from '@/hooks/account/useAccount';
import type { ProFeature } from '@/hooks/pro/useOpenPro';
import { useProOffer } from '@/hooks/pro/useProOffer';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useTranslation } from '@/i18n';

import { OfferFooter } from './OfferFooter';
import { PlanComparison } from './PlanComparison';
import { ProHeading } from './ProHeading';

export function OfferView({ feature }: { feature?: ProFeature }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const account = useAccount();
  const isOnline = useIsOnline();
  const offer = useProOffer();
  const restoreAction = {
    label: t('pro.offer.restore'),
    isDisabled: !isOnline || offer.runningAction !== null,
    onPress: () => offer.startCheckout('restore'),
  };

  function openRedeem(): void {
    router.navigate({ pathname: '/pro/redeem', params: { feature } });
  }

  return (
    <Screen
      isScrollable
      header={<TopBar backIcon="close" action={restoreAction} />}
      footer={<OfferFooter offer={offer} onRedeem={openRedeem} />}
    >
      <ProHeading
        title={t('pro.offer.title')}
        message={t('pro.offer.message', { phoneCount: DEFAULT_REDEEM_LIMIT })}
      />
      <PlanComparison highlightedFeature={feature} />
      {offer.notice === null && (
        <Text variant="caption" color="textSecondary" align="center">
          {account
            ? t('pro.offer.signedInFootnote', { email: account.email })
            : t('pro.offer.signedOutFootnote')}
        </Text>
      )}
    </Screen>
  );
}
