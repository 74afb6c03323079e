import { useState } from 'react';
import { useStore } from 'zustand';

import type { CheckoutOutcome } from '@/services/pro/checkout';
import { selectOfferNotice, type OfferNotice } from '@/services/pro/offerNotice';

import { useRunSignedIn } from '../account/useRunSignedIn';
import { useAsyncAction } from '../useAsyncAction';
import { useIsOnline } from '../useIsOnline';
import { useServices } from '../useServices';
import { useProPrice, type ProPrice } from './useProPrice';

type CheckoutAction = 'purchase' | 'restore';

export interface ProOffer {
  price: ProPrice;
  notice: OfferNotice | null;
  /** The text of the `failed` notice. */
  errorMessage: string | null;
  runningAction: CheckoutAction | null;
  startCheckout: (action: CheckoutAction) => void;
  reloadPrice: () => void;
}

export function useProOffer(): ProOffer {
  const { pro } = useServices();
  const isOnline = useIsOnline();
  const runSignedIn = useRunSignedIn('pro');
  const { price, reloadPrice } = useProPrice();
  const paymentStatus = useStore(pro.store, (state) => state.paymentStatus);
  const [lastAction, setLastAction] = useState<CheckoutAction | null>(null);
  const [outcome, setOutcome] = useState<CheckoutOutcome | null>(null);

  const { runAction, isPending, errorMessage } = useAsyncAction(
    (action: CheckoutAction) => {
      const runCheckout = action === 'purchase' ? pro.purchasePro : pro.restorePurchase;
      setLastAction(action);
      setOutcome(null);
      return runSignedIn(async () => setOutcome(await runCheckout()));
    },
    { errorDisplay: 'inline' },
  );

  const notice = selectOfferNotice({
    isOnline,
    isPriceUnavailable: price.status === 'unavailable',
    paymentStatus,
    outcome: errorMessage === null ? outcome : 'failed',
  });

  return {
    price,
    notice: isPending ? null : notice,
    errorMessage,
    runningAction: isPending ? lastAction : null,
    startCheckout: runAction,
    reloadPrice,
  };
}
