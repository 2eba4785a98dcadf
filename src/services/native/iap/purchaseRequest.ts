import {Platform} from 'react-native';
import {
  getAvailablePurchases,
  type RequestPurchaseProps,
  type RequestSubscriptionAndroidProps,
} from 'react-native-iap';
import {SUBSCRIPTION_IDS} from '../../../rules/products';
import {StoreUnavailable} from '../../billing';
import {basePlanOf, fetchSold} from './catalogue';
import {isPaid} from './ownership';

/** Google Play bills both plans unless the request names the one that it replaces. */
async function playSubscription(
  sku: string,
): Promise<RequestSubscriptionAndroidProps> {
  const [product] = await fetchSold([sku]);
  const offerToken = product && basePlanOf(product)?.offerTokenAndroid;
  if (!offerToken) {
    throw new StoreUnavailable(`Google Play has no base plan for ${sku}.`);
  }
  const replaced = (await getAvailablePurchases())
    .filter(isPaid)
    .find(
      ({productId}) =>
        productId !== sku && SUBSCRIPTION_IDS.includes(productId),
    );
  return {
    skus: [sku],
    subscriptionOffers: [{sku, offerToken}],
    ...(replaced && {
      purchaseToken: replaced.purchaseToken,
      subscriptionProductReplacementParams: {
        oldProductId: replaced.productId,
        replacementMode: 'with-time-proration',
      },
    }),
  };
}

export async function purchaseRequest(
  sku: string,
): Promise<RequestPurchaseProps> {
  if (!SUBSCRIPTION_IDS.includes(sku)) {
    return {type: 'in-app', request: {apple: {sku}, google: {skus: [sku]}}};
  }
  return {
    type: 'subs',
    request:
      Platform.OS === 'ios'
        ? {apple: {sku}}
        : {google: await playSubscription(sku)},
  };
}
