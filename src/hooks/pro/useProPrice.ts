import { useEffect, useState } from 'react';

import { useServices } from '../useServices';

export type ProPrice =
  { status: 'loading' | 'unavailable' } | { status: 'loaded'; displayPrice: string };

/** Loads the store's price, and again after a failure when the phone's status changes. */
export function useProPrice(): { price: ProPrice; reloadPrice: () => void } {
  const { pro, deviceStatus } = useServices();
  const [price, setPrice] = useState<ProPrice>({ status: 'loading' });

  useEffect(() => {
    if (price.status === 'unavailable') {
      return deviceStatus.subscribe(() => setPrice({ status: 'loading' }));
    }
    if (price.status === 'loading') {
      pro.loadPrice().then(
        (displayPrice) =>
          setPrice(displayPrice ? { status: 'loaded', displayPrice } : { status: 'unavailable' }),
        () => setPrice({ status: 'unavailable' }),
      );
    }
  }, [deviceStatus, price.status, pro]);

  return { price, reloadPrice: () => setPrice({ status: 'loading' }) };
}
