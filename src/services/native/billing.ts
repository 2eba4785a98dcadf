import {
  deepLinkToSubscriptions,
  ErrorCode,
  finishTransaction,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  restorePurchases,
  type Purchase,
  type PurchaseError,
} from 'react-native-iap';
import {entitlementsFor} from '../../rules/products';
import {
  StoreUnavailable,
  withinTimeLimit,
  type BillingService,
} from '../billing';
import {createInbox} from '../inbox';
import {readProducts} from './iap/catalogue';
import {createCheckout} from './iap/checkout';
import {hasEnded, isAcknowledged, isPaid, readOwnership} from './iap/ownership';
import {purchaseRequest} from './iap/purchaseRequest';

const ANDROID_PACKAGE = 'app.afterwant';

/** Before every question, because Google Play drops its connection without telling. */
async function connect() {
  if (!(await initConnection())) {
    throw new StoreUnavailable('The store refused the connection.');
  }
}

export function createBilling(): BillingService {
  const checkout = createCheckout(askOwnership);
  const latePurchases = createInbox<void>();
  const unfinished = new Map<string, Purchase>();

  async function finish(purchase: Purchase) {
    unfinished.delete(purchase.id);
    // After a failure the store lists it as unfinished again, and the next reading retries.
    await finishTransaction({purchase, isConsumable: false}).catch(() => {});
  }

  purchaseErrorListener(checkout.takeError);
  purchaseUpdatedListener(purchase => {
    if (hasEnded(purchase)) {
      // It grants nothing, and the App Store would hand it back in place of a new purchase.
      finish(purchase);
      return;
    }
    const awaited = checkout.takeUpdate(purchase);
    if (isPaid(purchase)) {
      unfinished.set(purchase.id, purchase);
      if (!awaited) {
        latePurchases.post();
      }
    }
  });

  async function askOwnership() {
    const ownership = await withinTimeLimit(connect().then(readOwnership));
    ownership.purchases
      .filter(purchase => isPaid(purchase) && !isAcknowledged(purchase))
      .forEach(purchase => unfinished.set(purchase.id, purchase));
    return ownership;
  }

  const getEntitlements = async () =>
    entitlementsFor((await askOwnership()).ownedIds, Date.now());

  return {
    getProducts: () => withinTimeLimit(connect().then(readProducts)),
    getEntitlements,
    async purchase(productId) {
      const request = await withinTimeLimit(
        connect().then(() => purchaseRequest(productId)),
      );
      const status = await checkout.run(productId, request);
      return status === 'purchased'
        ? {status, entitlements: entitlementsFor([productId], Date.now())}
        : {status};
    },
    async restore() {
      await withinTimeLimit(connect());
      try {
        await restorePurchases();
      } catch (cause) {
        if ((cause as PurchaseError).code === ErrorCode.UserCancelled) {
          return undefined;
        }
        throw new StoreUnavailable(String(cause));
      }
      return getEntitlements();
    },
    async acknowledge(productIds) {
      const delivered = [...unfinished.values()].filter(({productId}) =>
        productIds.includes(productId),
      );
      await Promise.all(delivered.map(finish));
    },
    async manageSubscription(productId) {
      await withinTimeLimit(connect());
      await deepLinkToSubscriptions({
        skuAndroid: productId,
        packageNameAndroid: ANDROID_PACKAGE,
      });
    },
    onLatePurchase: latePurchases.subscribe,
  };
}
