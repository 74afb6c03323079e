import {
  Environment,
  NotificationTypeV2,
  SignedDataVerifier,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';
import { PRO_PRODUCT_ID } from '@shortroll/contract';
import { z } from 'zod';

import { HttpError } from '../../http/httpError';
import type { Settings } from '../../settings';
import type { AppStoreClient, StoreTransaction } from './storeClients';

/** Apple's verifier checks neither `productId` nor `revocationDate`. */
const proTransactionSchema = z.object({
  productId: z.literal(PRO_PRODUCT_ID),
  originalTransactionId: z.string(),
  purchaseDate: z.number(),
  revocationDate: z.number().optional(),
});

/** The environments come from the settings, because Xcode and LocalTesting skip the signature. */
function createVerifiers(settings: Settings, rootCertificates: Buffer[]): SignedDataVerifier[] {
  const environments = settings.APP_STORE_ACCEPT_SANDBOX
    ? [Environment.PRODUCTION, Environment.SANDBOX]
    : [Environment.PRODUCTION];
  return environments.map(
    (environment) =>
      new SignedDataVerifier(
        rootCertificates,
        settings.APP_STORE_ONLINE_CHECKS,
        environment,
        settings.APP_STORE_BUNDLE_ID,
        settings.APP_STORE_APPLE_ID,
      ),
  );
}

export function createAppStoreClient(
  settings: Settings,
  rootCertificates: Buffer[],
): AppStoreClient {
  const verifiers = createVerifiers(settings, rootCertificates);

  async function verifyInAnyEnvironment<Payload>(
    decodePayload: (verifier: SignedDataVerifier) => Promise<Payload>,
  ): Promise<Payload> {
    const statusNames: string[] = [];
    for (const verifier of verifiers) {
      try {
        return await decodePayload(verifier);
      } catch (error) {
        if (!(error instanceof VerificationException)) {
          throw error;
        }
        if (error.status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE) {
          throw new HttpError('purchases_unavailable', 'The OCSP request failed', { cause: error });
        }
        statusNames.push(VerificationStatus[error.status]);
      }
    }
    throw new HttpError('invalid_receipt', `Verification failed: ${statusNames.join(', ')}`);
  }

  async function verifyTransaction(signedTransaction: string): Promise<StoreTransaction | null> {
    const payload = await verifyInAnyEnvironment((verifier) =>
      verifier.verifyAndDecodeTransaction(signedTransaction),
    );
    const result = proTransactionSchema.safeParse(payload);
    if (!result.success) {
      return null;
    }
    const { originalTransactionId, purchaseDate, revocationDate } = result.data;
    return {
      store: 'app_store',
      transactionId: originalTransactionId,
      isRefunded: revocationDate !== undefined,
      changedAt: new Date(revocationDate ?? purchaseDate),
    };
  }

  return {
    async verifyReceipt(purchaseToken) {
      const transaction = await verifyTransaction(purchaseToken);
      if (!transaction) {
        throw new HttpError('invalid_receipt', `productId must be ${PRO_PRODUCT_ID}`);
      }
      return transaction;
    },

    async verifyNotification(signedPayload) {
      const { notificationType, signedDate, data } = await verifyInAnyEnvironment((verifier) =>
        verifier.verifyAndDecodeNotification(signedPayload),
      );
      if (!data?.signedTransactionInfo) {
        return null;
      }
      const transaction = await verifyTransaction(data.signedTransactionInfo);
      // The transaction has no field for the time of a reversal.
      return transaction && signedDate && notificationType === NotificationTypeV2.REFUND_REVERSED
        ? { ...transaction, isRefunded: false, changedAt: new Date(signedDate) }
        : transaction;
    },
  };
}
