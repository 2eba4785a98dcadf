import {Platform} from 'react-native';
import {PRODUCTS} from '../../src/rules/products';
import {StoreUnavailable} from '../../src/services/billing';
import {createBilling} from '../../src/services/native/billing';
import {resetStore} from './doubles/iap';

jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-iap', () => require('./doubles/iap'));

const NOW = Date.UTC(2027, 0, 7);
const [MONTHLY, YEARLY, LIFETIME, CART] = [
  'monthly',
  'yearly',
  'lifetime',
  'cart',
].map(key => PRODUCTS[key].id);

let store, billing, latePurchase;

function start(os) {
  jest.useFakeTimers({now: NOW});
  Platform.OS = os;
  store = resetStore();
  billing = createBilling();
  latePurchase = jest.fn();
  billing.onLatePurchase(latePurchase);
}

/** The answer or the error, once every timer has run. */
async function outcomeOf(promise) {
  const outcome = promise.catch(error => error);
  await jest.runAllTimersAsync();
  return outcome;
}

const buy = id => outcomeOf(billing.purchase(id));
const ownedIds = async () =>
  (await billing.getEntitlements()).map(({productId}) => productId);
const sheetFailsWith = code =>
  (store.onSheet = () => store.emitError({code, message: code}));

describe.each(['ios', 'android'])('on %s', os => {
  beforeEach(() => start(os));

  test('products carry their standing price, and unsold ones are left out', async () => {
    expect(await billing.getProducts()).toEqual([
      {id: MONTHLY, displayPrice: '¥12.00', price: '12.00'},
      {id: YEARLY, displayPrice: '¥88.00', price: '88.00'},
      {id: LIFETIME, displayPrice: '¥198.00', price: '198.00'},
      {id: CART, displayPrice: '¥18.00', price: '18.00'},
    ]);
  });

  test.each([
    ['getProducts', {prices: {}}],
    ['getProducts', {reachable: false}],
    ['getProducts', {stall: new Promise(() => {})}],
    ['getEntitlements', {reachable: false}],
    ['getEntitlements', {queryFails: true}],
    ['getEntitlements', {stall: new Promise(() => {})}],
    ['restore', {restoreFails: 'sync-error'}],
    ['purchase', {reachable: false}],
  ])('%s finds the store unavailable with %j', async (method, fault) => {
    Object.assign(store, fault);
    expect(await outcomeOf(billing[method](CART))).toBeInstanceOf(
      StoreUnavailable,
    );
  });

  test.each([
    [CART, 'pack'],
    [LIFETIME, 'lifetime'],
    [YEARLY, 'sub_year'],
  ])(
    '%s is granted, finished only when told, and not consumed',
    async (productId, kind) => {
      expect(await buy(productId)).toEqual({
        status: 'purchased',
        entitlements: [{productId, kind, active: true, verifiedAt: NOW}],
      });
      expect(store.finished).toEqual([]);
      await billing.acknowledge([productId]);
      expect(store.finished).toEqual([productId]);
      expect(await ownedIds()).toEqual([productId]);
      expect(latePurchase).not.toHaveBeenCalled();
    },
  );

  test('a payment may take minutes, and its event may trail the request', async () => {
    store.onSheet = async sku => {
      await new Promise(resolve => setTimeout(resolve, 300_000));
      setTimeout(() => store.emitUpdate(store.record(sku)), 500);
    };
    expect(await buy(CART)).toMatchObject({status: 'purchased'});
  });

  test.each([
    ['user-cancelled', {status: 'cancelled'}],
    ['deferred-payment', {status: 'pending'}],
    ['network-error', {name: 'StoreUnavailable'}],
    ['billing-unavailable', {name: 'StoreUnavailable'}],
    ['iap-not-available', {name: 'StoreUnavailable'}],
    ['purchase-error', {name: 'Error'}],
    ['already-owned', {name: 'Error'}],
  ])('the error %s ends as %j', async (code, outcome) => {
    sheetFailsWith(code);
    expect(await buy(CART)).toMatchObject(outcome);
    store.onSheet = sku => store.emitUpdate(store.record(sku));
    expect(await buy(CART)).toMatchObject({status: 'purchased'});
  });

  test.each(['already-owned', 'duplicate-purchase', undefined])(
    'buying what the account owns grants it when the store says %s',
    async code => {
      store.record(CART);
      store.onSheet = () => code && store.emitError({code});
      expect(await buy(CART)).toMatchObject({status: 'purchased'});
      await billing.acknowledge([CART]);
      expect(store.finished).toEqual([CART]);
    },
  );

  test('silence about a product that is not owned grants nothing', async () => {
    store.onSheet = () => {};
    expect(await buy(CART)).toEqual({status: 'cancelled'});
  });

  test('events about another product do not end the purchase', async () => {
    store.onSheet = () => {
      store.emitUpdate(store.record(MONTHLY));
      store.emitError({code: 'purchase-error', productId: MONTHLY});
      store.emitError({code: 'user-cancelled', productId: CART});
    };
    expect(await buy(CART)).toEqual({status: 'cancelled'});
    expect(latePurchase).toHaveBeenCalledTimes(1);
  });

  test('a second purchase is refused while the first goes on', async () => {
    store.onSheet = sku =>
      setTimeout(() => store.emitUpdate(store.record(sku)), 500);
    const both = Promise.allSettled([
      billing.purchase(CART),
      billing.purchase(LIFETIME),
    ]);
    expect(await outcomeOf(both)).toMatchObject([
      {value: {status: 'purchased'}},
      {status: 'rejected'},
    ]);
    expect(store.requests).toHaveLength(1);
  });

  test('a payment left by a killed app is finished after the next reading', async () => {
    store.record(LIFETIME);
    await billing.acknowledge(await ownedIds());
    expect(store.finished).toEqual([LIFETIME]);
  });

  test('a dropped connection is made again', async () => {
    await billing.getProducts();
    store.connected = false;
    expect(await buy(CART)).toMatchObject({status: 'purchased'});
  });

  test('restore gives what is owned, or nothing when the sign-in is dismissed', async () => {
    store.record(CART);
    expect(await billing.restore()).toMatchObject([{productId: CART}]);
    store.restoreFails = 'user-cancelled';
    expect(await billing.restore()).toBeUndefined();
  });

  test('the manage link names the plan and the app', async () => {
    await billing.manageSubscription(YEARLY);
    expect(store.managed).toEqual({
      skuAndroid: YEARLY,
      packageNameAndroid: 'app.afterwant',
    });
  });
});

describe('Google Play', () => {
  beforeEach(() => start('android'));

  test('a pending payment is neither granted nor finished until it is paid', async () => {
    store.onSheet = sku =>
      store.emitUpdate(store.record(sku, {purchaseState: 'pending'}));
    expect(await buy(CART)).toEqual({status: 'pending'});
    expect(await ownedIds()).toEqual([]);
    await billing.acknowledge([CART]);
    expect(store.finished).toEqual([]);
    sheetFailsWith('already-owned');
    expect(await buy(CART)).toEqual({status: 'pending'});

    store.purchases = [];
    store.emitUpdate(store.record(CART));
    expect(latePurchase).toHaveBeenCalledTimes(1);
    expect(await ownedIds()).toEqual([CART]);
  });

  test('a change of plan buys the base plan and names the one it replaces', async () => {
    await buy(MONTHLY);
    await buy(YEARLY);
    expect(store.requests).toEqual([
      {
        skus: [MONTHLY],
        subscriptionOffers: [{sku: MONTHLY, offerToken: 'base-monthly'}],
      },
      {
        skus: [YEARLY],
        subscriptionOffers: [{sku: YEARLY, offerToken: 'base-yearly'}],
        purchaseToken: `token-${MONTHLY}`,
        subscriptionProductReplacementParams: {
          oldProductId: MONTHLY,
          replacementMode: 'with-time-proration',
        },
      },
    ]);
  });

  test('an acknowledgement that silently failed is repeated until it holds', async () => {
    await buy(CART);
    store.losesAcknowledgements = true;
    await billing.acknowledge([CART]);
    store.losesAcknowledgements = false;
    await billing.acknowledge(await ownedIds());
    await billing.acknowledge(await ownedIds());
    expect(store.finished).toEqual([CART]);
  });
});

describe('the App Store', () => {
  beforeEach(() => start('ios'));

  test('a subscriber keeps Pro for the grace period and no longer', async () => {
    store.subscriptions = [
      {
        productId: YEARLY,
        isActive: false,
        renewalInfoIOS: {gracePeriodExpirationDate: NOW + 1000},
      },
    ];
    expect(await ownedIds()).toEqual([YEARLY]);
    jest.setSystemTime(NOW + 1000);
    expect(await ownedIds()).toEqual([]);
  });

  test('a change of plan that waits for the renewal is reported as scheduled', async () => {
    store.record(YEARLY);
    store.onSheet = sku =>
      store.subscriptions.push({
        productId: YEARLY,
        renewalInfoIOS: {autoRenewPreference: sku},
      });
    expect(await buy(MONTHLY)).toEqual({status: 'scheduled'});
  });

  test.each([{expirationDateIOS: NOW - 1}, {revocationDateIOS: NOW - 1}])(
    'a replayed transaction with %j is cleared and grants nothing',
    async ending => {
      store.onSheet = productId =>
        store.emitUpdate({
          id: 'old',
          productId,
          purchaseState: 'purchased',
          ...ending,
        });
      expect(await buy(MONTHLY)).toEqual({status: 'cancelled'});
      expect(store.finished).toEqual([MONTHLY]);
    },
  );
});
