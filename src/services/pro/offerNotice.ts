import type { CheckoutOutcome } from './checkout';
import type { ProState } from './entitlementCache';

export type OfferNotice =
  Exclude<CheckoutOutcome, 'unlocked'> | 'unconfirmed' | 'offline' | 'failed';

interface OfferConditions {
  isOnline: boolean;
  isPriceUnavailable: boolean;
  paymentStatus: ProState['paymentStatus'];
  /** The result of the last Buy or Restore on this screen. */
  outcome: CheckoutOutcome | 'failed' | null;
}

/** Selects the one notice that the offer shows. A buyer who has paid hears about that first. */
export function selectOfferNotice({
  isOnline,
  isPriceUnavailable,
  paymentStatus,
  outcome,
}: OfferConditions): OfferNotice | null {
  if (paymentStatus === 'unconfirmed') {
    return 'unconfirmed';
  }
  if (!isOnline) {
    return 'offline';
  }
  if (outcome !== null && outcome !== 'unlocked') {
    return outcome;
  }
  if (paymentStatus === 'pending') {
    return 'pending';
  }
  return isPriceUnavailable ? 'storeUnavailable' : null;
}
