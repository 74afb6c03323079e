import { androidpublisher, auth, type androidpublisher_v3 } from '@googleapis/androidpublisher';
import { PRO_PRODUCT_ID } from '@shortroll/contract';
import { z } from 'zod';

import { HttpError } from '../../http/httpError';
import type { GooglePlayClient, StoreTransaction } from './storeClients';

type AuthOptions = ConstructorParameters<typeof auth.JWT>[0];
type ProductPurchase = androidpublisher_v3.Schema$ProductPurchase;

const OAUTH_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const REQUEST_TIMEOUT_MS = 7000;
const PURCHASE_STATES = { purchased: 0, cancelled: 1 };
const ACKNOWLEDGED_STATE = 1;
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];

const voidedPurchaseSchema = z.object({
  orderId: z.string().nullish(),
  purchaseToken: z.string(),
  voidedTimeMillis: z.coerce.number(),
});

/** Returns 0 when no response arrived. */
function getResponseStatus(error: unknown): number {
  return z.object({ status: z.number() }).safeParse(error).data?.status ?? 0;
}

/** Drops the library's error, whose message can quote a URL that contains the purchase token. */
function throwUnavailableError(operation: string, error: unknown): never {
  const message = `Google Play ${operation} failed with status ${getResponseStatus(error)}`;
  throw new HttpError('purchases_unavailable', message);
}

/** A purchase with a promotional code has no order id. */
function getTransactionId(orderId: string | null | undefined, purchaseToken: string): string {
  return orderId || purchaseToken;
}

function mapPurchase(purchase: ProductPurchase, purchaseToken: string): StoreTransaction {
  const { productId, purchaseState, orderId, purchaseTimeMillis } = purchase;
  if (productId && productId !== PRO_PRODUCT_ID) {
    throw new HttpError('invalid_receipt', `productId must be ${PRO_PRODUCT_ID}`);
  }
  const isRefunded = purchaseState === PURCHASE_STATES.cancelled;
  if (!isRefunded && purchaseState !== PURCHASE_STATES.purchased) {
    throw new HttpError('receipt_pending', `purchaseState must be 0, received ${purchaseState}`);
  }
  return {
    store: 'google_play',
    transactionId: getTransactionId(orderId, purchaseToken),
    isRefunded,
    // The response has no cancellation time. A cancellation is final, so any later time serves.
    changedAt: isRefunded ? new Date() : new Date(Number(purchaseTimeMillis)),
  };
}

function mapVoidedPurchase(voidedPurchase: unknown): StoreTransaction {
  const { orderId, purchaseToken, voidedTimeMillis } = voidedPurchaseSchema.parse(voidedPurchase);
  return {
    store: 'google_play',
    transactionId: getTransactionId(orderId, purchaseToken),
    isRefunded: true,
    changedAt: new Date(voidedTimeMillis),
  };
}

/** `authOptions` holds the service account, so the library never looks for default credentials. */
export function createGooglePlayClient(
  packageName: string,
  authOptions: AuthOptions,
): GooglePlayClient {
  const authClient = new auth.JWT({
    ...authOptions,
    scopes: OAUTH_SCOPE,
    transporterOptions: { timeout: REQUEST_TIMEOUT_MS, ...authOptions?.transporterOptions },
  });
  // The app and the job queue retry, so the library does not.
  const { purchases } = androidpublisher({ version: 'v3', auth: authClient, retry: false });
  const product = { packageName, productId: PRO_PRODUCT_ID };

  async function fetchPurchase(token: string): Promise<ProductPurchase> {
    // A separate step, so that a 400 for refused credentials is not taken for an unknown token.
    await authClient
      .getAccessToken()
      .catch((error: unknown) => throwUnavailableError('authentication', error));
    try {
      return (await purchases.products.get({ ...product, token })).data;
    } catch (error) {
      if (UNKNOWN_TOKEN_STATUSES.includes(getResponseStatus(error))) {
        throw new HttpError('invalid_receipt', 'Google Play does not know purchaseToken');
      }
      return throwUnavailableError('products.get', error);
    }
  }

  return {
    verifyReceipt: async (token) => mapPurchase(await fetchPurchase(token), token),

    async acknowledgePurchase(token) {
      const { purchaseState, acknowledgementState } = await fetchPurchase(token);
      if (
        purchaseState === PURCHASE_STATES.purchased &&
        acknowledgementState !== ACKNOWLEDGED_STATE
      ) {
        await purchases.products
          .acknowledge({ ...product, token, requestBody: {} })
          .catch((error: unknown) => throwUnavailableError('products.acknowledge', error));
      }
    },

    async listVoidedPurchases() {
      const transactions: StoreTransaction[] = [];
      let pageToken: string | undefined;
      do {
        const { data } = await purchases.voidedpurchases.list({ packageName, token: pageToken });
        transactions.push(...(data.voidedPurchases ?? []).map(mapVoidedPurchase));
        pageToken = data.tokenPagination?.nextPageToken ?? undefined;
      } while (pageToken);
      return transactions;
    },
  };
}
