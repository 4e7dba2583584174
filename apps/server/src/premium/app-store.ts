import {
  APIError,
  APIException,
  AppStoreServerAPIClient,
  Environment,
  SignedDataVerifier,
  Status,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';
import { ProviderError } from '../errors';
import {
  createReceiptRejectedError,
  type Product,
  type PurchaseStatus,
  type PurchaseVerifier,
} from './purchase-verifier';

interface AppStoreOptions {
  /** null: only sandbox purchases are accepted. */
  readonly productionUrl: string | null;
  /** App Review buys in the sandbox, so a production server accepts sandbox purchases too. */
  readonly sandboxUrl: string;
  readonly signingKey: string;
  readonly keyId: string;
  readonly issuerId: string;
  readonly bundleId: string;
  readonly appAppleId: number;
  readonly rootCertificates: Buffer[];
  /** Checks certificate revocation with Apple's OCSP responder. */
  readonly enableOnlineChecks: boolean;
  readonly product: Product;
  readonly timeoutMs: number;
}

interface StoreEnvironment {
  readonly verifier: SignedDataVerifier;
  readonly client: AppStoreServerAPIClient;
}

/** The API errors that deny the transaction itself. Any other error must not revoke a purchase. */
const REJECTION_ERRORS: readonly (number | null)[] = [
  APIError.INVALID_TRANSACTION_ID,
  APIError.INVALID_ORIGINAL_TRANSACTION_ID,
  APIError.ACCOUNT_NOT_FOUND,
  APIError.ORIGINAL_TRANSACTION_ID_NOT_FOUND,
  APIError.TRANSACTION_ID_NOT_FOUND,
];

function createStoreEnvironment(options: AppStoreOptions, environment: Environment, baseUrl: string): StoreEnvironment {
  const { signingKey, keyId, issuerId, bundleId, appAppleId, rootCertificates, enableOnlineChecks } = options;
  type FetchMethod = AppStoreServerAPIClient['makeFetchRequest'];

  /** Adds baseUrl and a timeout, for which the library has no options. */
  class TimedClient extends AppStoreServerAPIClient {
    protected override makeFetchRequest(
      ...[path, query, method, body, headers]: Parameters<FetchMethod>
    ): ReturnType<FetchMethod> {
      const signal = AbortSignal.timeout(options.timeoutMs);
      const response = fetch(`${baseUrl}${path}?${query}`, { method, body, headers, signal });
      // The declared type is node-fetch's Response, of which the client reads only ok, status and json().
      return response as unknown as ReturnType<FetchMethod>;
    }
  }

  return {
    verifier: new SignedDataVerifier(rootCertificates, enableOnlineChecks, environment, bundleId, appAppleId),
    client: new TimedClient(signingKey, keyId, issuerId, bundleId, environment),
  };
}

async function getSubscriptionStatus(
  { verifier, client }: StoreEnvironment,
  originalTransactionId: string,
  productId: string,
): Promise<PurchaseStatus> {
  const { data = [] } = await client.getAllSubscriptionStatuses(originalTransactionId);
  const latest = data
    .flatMap((group) => group.lastTransactions ?? [])
    .find((item) => item.originalTransactionId === originalTransactionId);
  if (!latest?.signedTransactionInfo) throw new ProviderError('App Store status response lacks the transaction');
  const transaction = await verifier.verifyAndDecodeTransaction(latest.signedTransactionInfo);
  const isInGracePeriod = latest.status === Status.BILLING_GRACE_PERIOD;
  const renewal =
    isInGracePeriod && latest.signedRenewalInfo
      ? await verifier.verifyAndDecodeRenewalInfo(latest.signedRenewalInfo)
      : undefined;
  const isEntitled = latest.status === Status.ACTIVE || isInGracePeriod;
  return {
    state: isEntitled && transaction.productId === productId && !transaction.revocationDate ? 'active' : 'inactive',
    // In the grace period expiresDate has passed. With no end date, the daily check ends the entitlement.
    expiresAtMs: (isInGracePeriod ? renewal?.gracePeriodExpiresDate : transaction.expiresDate) ?? null,
  };
}

async function getOneTimeStatus(
  { verifier, client }: StoreEnvironment,
  transactionId: string,
): Promise<PurchaseStatus> {
  const { signedTransactionInfo = '' } = await client.getTransactionInfo(transactionId);
  const transaction = await verifier.verifyAndDecodeTransaction(signedTransactionInfo);
  return { state: transaction.revocationDate ? 'inactive' : 'active', expiresAtMs: transaction.expiresDate ?? null };
}

export function createAppStoreVerifier(options: AppStoreOptions): PurchaseVerifier {
  const { productionUrl, sandboxUrl, product } = options;
  const environmentByStore = new Map<string, StoreEnvironment>();
  if (productionUrl) {
    environmentByStore.set('app_store', createStoreEnvironment(options, Environment.PRODUCTION, productionUrl));
  }
  environmentByStore.set('app_store_sandbox', createStoreEnvironment(options, Environment.SANDBOX, sandboxUrl));

  return {
    async identifyPurchase(receipt) {
      for (const [store, { verifier }] of environmentByStore) {
        const transaction = await verifier.verifyAndDecodeTransaction(receipt).catch((cause: unknown) => {
          const status = cause instanceof VerificationException ? cause.status : VerificationStatus.FAILURE;
          if (status === VerificationStatus.INVALID_ENVIRONMENT) return null;
          if (status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE) {
            throw new ProviderError('App Store certificate check did not complete', { cause });
          }
          throw createReceiptRejectedError(VerificationStatus[status]);
        });
        if (!transaction) continue;
        if (transaction.productId !== product.id || !transaction.originalTransactionId) {
          throw createReceiptRejectedError(`it is not a transaction for productId=${product.id}`);
        }
        return { store, storePurchaseId: transaction.originalTransactionId };
      }
      throw createReceiptRejectedError('INVALID_ENVIRONMENT');
    },

    // A saved receipt shows no later renewal or refund, so the status always comes from the server API.
    async getPurchaseStatus({ store, storePurchaseId }) {
      const environment = environmentByStore.get(store);
      if (!environment) throw new ProviderError(`store=${store} is not configured`);
      const getStatus = product.type === 'subscription' ? getSubscriptionStatus : getOneTimeStatus;
      return getStatus(environment, storePurchaseId, product.id).catch((cause: unknown) => {
        if (!(cause instanceof APIException)) throw new ProviderError('App Store request failed', { cause });
        const details = `status=${cause.httpStatusCode}, apiError=${cause.apiError}`;
        if (REJECTION_ERRORS.includes(cause.apiError)) throw createReceiptRejectedError(details);
        throw new ProviderError(`App Store request failed: ${details}`);
      });
    },
  };
}
