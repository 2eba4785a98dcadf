import {Platform} from 'react-native';
import {
  getActiveSubscriptions,
  getAvailablePurchases,
  type ActiveSubscription,
  type Purchase,
  type PurchaseAndroid,
  type PurchaseIOS,
} from 'react-native-iap';
import {SUBSCRIPTION_IDS} from '../../../rules/products';

export const isPaid = (purchase: Purchase) =>
  purchase.purchaseState === 'purchased';

/** The App Store does not say, and takes no harm from being told twice. */
export const isAcknowledged = (purchase: Purchase) =>
  (purchase as PurchaseAndroid).isAcknowledgedAndroid === true;

/** The App Store replays an unfinished transaction even after its expiry or refund. */
export function hasEnded(purchase: Purchase) {
  const {expirationDateIOS, revocationDateIOS} = purchase as PurchaseIOS;
  return !!revocationDateIOS || (expirationDateIOS || Infinity) <= Date.now();
}

const isInGracePeriod = ({renewalInfoIOS}: ActiveSubscription) =>
  (renewalInfoIOS?.gracePeriodExpirationDate ?? 0) > Date.now();

export async function readOwnership() {
  const purchases = await getAvailablePurchases();
  // Apple still entitles a subscriber while it retries their payment, but the list above drops them.
  const subscriptions =
    Platform.OS === 'ios' ? await getActiveSubscriptions(SUBSCRIPTION_IDS) : [];
  return {
    purchases,
    subscriptions,
    ownedIds: [
      ...purchases.filter(isPaid),
      ...subscriptions.filter(isInGracePeriod),
    ].map(({productId}) => productId),
  };
}

export type Ownership = Awaited<ReturnType<typeof readOwnership>>;
