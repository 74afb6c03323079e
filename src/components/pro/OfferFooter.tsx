import type { ComponentProps, ReactNode } from 'react';

import { Button, Notice } from '@/components/ui';
import type { ProOffer } from '@/hooks/pro/useProOffer';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useTranslation } from '@/i18n';
import type { OfferNotice } from '@/services/pro/offerNotice';

type FixedNotice = Exclude<OfferNotice, 'failed'>;

const NOTICE_STYLES: Record<FixedNotice, Pick<ComponentProps<typeof Notice>, 'tone' | 'icon'>> = {
  offline: { tone: 'warning', icon: 'cloud-offline-outline' },
  storeUnavailable: { tone: 'warning', icon: 'storefront-outline' },
  pending: { tone: 'warning', icon: 'hourglass-outline' },
  unconfirmed: { tone: 'success' },
  cancelled: { tone: 'neutral' },
  nothingToRestore: { tone: 'neutral' },
  refused: { tone: 'danger', icon: 'card-outline' },
};

function CheckoutNotice({ notice }: { notice: FixedNotice }): ReactNode {
  const { t } = useTranslation();
  const title = t(`pro.notices.${notice}.title`);
  const style = NOTICE_STYLES[notice];
  // A danger notice announces itself.
  useAnnouncement(style.tone === 'danger' ? null : title);
  return <Notice {...style} title={title} message={t(`pro.notices.${notice}.message`)} />;
}

function PurchaseButton({ offer }: { offer: ProOffer }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { price, notice, runningAction } = offer;
  const buttonProps = {
    isDisabled: !isOnline,
    onPress: () => offer.startCheckout('purchase'),
  };

  if (runningAction !== null) {
    return <Button {...buttonProps} label={t(`pro.offer.running.${runningAction}`)} isLoading />;
  }
  if (notice === 'unconfirmed') {
    return <Button {...buttonProps} label={t('pro.offer.confirmPurchase')} />;
  }
  if (price.status === 'loaded') {
    const label = t('pro.offer.buyForPrice', { price: price.displayPrice });
    return (
      <Button
        {...buttonProps}
        label={label}
        variant={notice === 'pending' ? 'secondary' : 'primary'}
      />
    );
  }
  if (price.status === 'unavailable' && isOnline) {
    return <Button variant="secondary" label={t('common.retry')} onPress={offer.reloadPrice} />;
  }
  return <Button {...buttonProps} label={t('pro.offer.buy')} isLoading={isOnline} />;
}

export function OfferFooter({
  offer,
  onRedeem,
}: {
  offer: ProOffer;
  onRedeem: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { notice, errorMessage, runningAction } = offer;
  return (
    <>
      {notice === 'failed' && errorMessage !== null && (
        <Notice tone="danger" message={errorMessage} />
      )}
      {notice !== 'failed' && notice !== null && <CheckoutNotice notice={notice} />}
      <PurchaseButton offer={offer} />
      <Button
        variant="text"
        label={t('pro.redeem.label')}
        isDisabled={runningAction !== null}
        onPress={onRedeem}
      />
    </>
  );
}
