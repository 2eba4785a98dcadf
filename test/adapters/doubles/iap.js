import {Platform} from 'react-native';
import {isSubscription, PRODUCTS} from '../../../src/rules/products';

// A double of react-native-iap, with the quirks of each platform that the adapter has to survive.
export const {ErrorCode} = jest.requireActual('react-native-iap');

let store;
const android = () => Platform.OS === 'android';
const failure = code => Object.assign(new Error(code), {code});

export function resetStore() {
  store = {
    reachable: true,
    connected: false,
    prices: {monthly: 12, yearly: 88, lifetime: 198, cart: 18},
    purchases: [],
    subscriptions: [],
    requests: [],
    finished: [],
    /** What happens on the payment sheet. */
    onSheet: sku => store.emitUpdate(store.record(sku)),
    record(productId, changes) {
      const purchase = {
        id: `order-${productId}`,
        productId,
        purchaseToken: `token-${productId}`,
        purchaseState: 'purchased',
        ...(android() && {isAcknowledgedAndroid: false}),
        ...changes,
      };
      store.purchases.push(purchase);
      return purchase;
    },
  };
  return store;
}

function requireConnection() {
  if (!store.connected) {
    throw failure(ErrorCode.NotPrepared);
  }
}

export const purchaseUpdatedListener = listener =>
  (store.emitUpdate = listener);
export const purchaseErrorListener = listener => (store.emitError = listener);

export async function initConnection() {
  await store.stall;
  store.connected = store.reachable;
  if (!store.connected && android()) {
    throw failure(ErrorCode.InitConnection);
  }
  return store.connected;
}

const priced = price => ({price, displayPrice: `¥${price}.00`});

function listing([key, {id, kind}]) {
  const price = store.prices[key];
  const type = isSubscription({kind}) ? 'subs' : 'in-app';
  const product = {id, type, platform: Platform.OS, ...priced(price)};
  if (!android()) {
    return price ? product : [];
  }
  if (!price) {
    return {...product, displayPrice: '', productStatusAndroid: 'not-found'};
  }
  const offer = (name, amount) => ({
    id: name,
    basePlanIdAndroid: 'base',
    offerTokenAndroid: `${name}-${key}`,
    ...priced(amount),
  });
  const promoted = {
    ...priced(1),
    subscriptionOffers: [offer('intro', 1), offer('base', price)],
  };
  return {
    ...product,
    productStatusAndroid: 'ok',
    ...(type === 'subs' && promoted),
  };
}

export async function fetchProducts({skus, type = 'in-app'}) {
  requireConnection();
  return Object.entries(PRODUCTS)
    .flatMap(listing)
    .filter(
      product =>
        skus.includes(product.id) && ['all', product.type].includes(type),
    );
}

export async function requestPurchase({type, request: {apple, google}}) {
  const sku = android() ? google?.skus[0] : apple?.sku;
  const product = Object.values(PRODUCTS).find(({id}) => id === sku);
  if (
    !product ||
    isSubscription(product) !== (type === 'subs') ||
    (type === 'in-app' && google?.subscriptionOffers)
  ) {
    throw failure(ErrorCode.DeveloperError);
  }
  store.requests.push(android() ? google : apple);
  if (store.connected) {
    await store.onSheet(sku);
  } else {
    store.emitError({code: ErrorCode.NotPrepared});
  }
  return [];
}

export async function getAvailablePurchases() {
  requireConnection();
  if (store.queryFails) {
    throw new Error('An error with no code');
  }
  return store.purchases.map(purchase => ({...purchase}));
}

export const getActiveSubscriptions = async () => store.subscriptions;

export async function finishTransaction({purchase, isConsumable}) {
  requireConnection();
  if (store.losesAcknowledgements) {
    return;
  }
  store.finished.push(purchase.productId);
  store.purchases = store.purchases.flatMap(row => {
    if (row.id !== purchase.id || !android()) {
      return row;
    }
    return isConsumable ? [] : {...row, isAcknowledgedAndroid: true};
  });
}

export async function restorePurchases() {
  requireConnection();
  if (store.restoreFails) {
    throw failure(store.restoreFails);
  }
}

export async function deepLinkToSubscriptions(options) {
  store.managed = options;
}
