import {
  ErrorCode,
  requestPurchase,
  type Purchase,
  type PurchaseError,
  type RequestPurchaseProps,
} from 'react-native-iap';
import {StoreUnavailable, type PurchaseOutcome} from '../../billing';
import {isPaid, type Ownership} from './ownership';

type Status = PurchaseOutcome['status'];
type StoreEvent = {update?: Purchase; error?: PurchaseError};

/** Events travel apart from the request's own promise, and can trail it. */
const TRAILING_EVENT_MS = 2000;

const UNREACHABLE = [
  ErrorCode.BillingUnavailable,
  ErrorCode.ConnectionClosed,
  ErrorCode.IapNotAvailable,
  ErrorCode.InitConnection,
  ErrorCode.NetworkError,
  ErrorCode.NotPrepared,
  ErrorCode.ServiceDisconnected,
  ErrorCode.ServiceError,
  ErrorCode.ServiceTimeout,
];

function statusIn(
  {ownedIds, purchases, subscriptions}: Ownership,
  productId: string,
): Status | undefined {
  if (ownedIds.includes(productId)) {
    return 'purchased';
  }
  if (purchases.some(purchase => purchase.productId === productId)) {
    return 'pending';
  }
  const renewsAsThis = subscriptions.some(
    ({renewalInfoIOS}) => renewalInfoIOS?.autoRenewPreference === productId,
  );
  return renewsAsThis ? 'scheduled' : undefined;
}

/** Runs one purchase at a time. The request resolves alike for every outcome, which only events tell. */
export function createCheckout(askOwnership: () => Promise<Ownership>) {
  let waiter: {productId: string; hear(event: StoreEvent): void} | undefined;

  function nextEvent(productId: string, request: RequestPurchaseProps) {
    if (waiter) {
      throw new Error('Another purchase is under way.');
    }
    return new Promise<StoreEvent>((hear, reject) => {
      waiter = {productId, hear};
      requestPurchase(request).then(
        () => setTimeout(() => hear({}), TRAILING_EVENT_MS),
        reject,
      );
    }).finally(() => {
      waiter = undefined;
    });
  }

  async function run(
    productId: string,
    request: RequestPurchaseProps,
  ): Promise<Status> {
    const {update, error} = await nextEvent(productId, request);
    if (update) {
      return isPaid(update) ? 'purchased' : 'pending';
    }
    if (!error) {
      // The App Store is silent about a product already owned, and about a change to a shorter plan.
      return statusIn(await askOwnership(), productId) ?? 'cancelled';
    }
    switch (error.code) {
      case ErrorCode.UserCancelled:
        return 'cancelled';
      case ErrorCode.DeferredPayment:
      case ErrorCode.Pending:
        return 'pending';
      case ErrorCode.AlreadyOwned:
      case ErrorCode.DuplicatePurchase: {
        const status = statusIn(await askOwnership(), productId);
        if (status) {
          return status;
        }
      }
    }
    const Failure = UNREACHABLE.includes(error.code) ? StoreUnavailable : Error;
    throw new Failure(error.message);
  }

  return {
    run,
    /** Says whether a purchase under way was waiting for this update. */
    takeUpdate(update: Purchase) {
      const awaited = waiter?.productId === update.productId;
      if (awaited) {
        waiter?.hear({update});
      }
      return awaited;
    },
    takeError(error: PurchaseError) {
      if (!error.productId || error.productId === waiter?.productId) {
        waiter?.hear({error});
      }
    },
  };
}
