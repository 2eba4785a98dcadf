import {money} from '../../src/rules/money';
import {
  entitlementsFor,
  isSubscription,
  PRODUCT_KEYS,
  PRODUCTS,
  type ProductKey,
} from '../../src/rules/products';
import {
  StoreUnavailable,
  withinTimeLimit,
  type BillingService,
} from '../../src/services/billing';
import type {Clock} from '../../src/services/clock';
import {createCell, createSignal, type Cell, type Remember} from './cell';

/** `delay` outlasts the app's time limit. `fail` lists its prices and refuses all else. */
export const STORE_MODES = [
  'succeed',
  'delay',
  'fail',
  'cancel',
  'pending',
] as const;

const DELAY_MS = 12_000;
const PRICES_CNY: Record<ProductKey, number> = {
  monthly: 12,
  yearly: 88,
  lifetime: 198,
  bonus: 18,
  cart: 18,
  move: 18,
  car: 18,
};

const idOf = (product: ProductKey) => PRODUCTS[product].id;
const renews = (product: ProductKey) => isSubscription(PRODUCTS[product]);

export function createBilling(
  remember: Remember,
  clock: Clock,
  offline: Cell<boolean>,
) {
  const mode = createCell<(typeof STORE_MODES)[number]>('succeed');
  const owned = remember<ProductKey[]>('owned', []);
  const pending = remember<ProductKey | null>('pendingPurchase', null);
  const unacknowledged = remember<ProductKey[]>('unacknowledged', []);
  const timesManaged = createCell(0);
  const latePurchases = createSignal();

  async function reach() {
    if (offline.get()) {
      throw new StoreUnavailable('The device is offline.');
    }
    if (mode.get() === 'delay') {
      await new Promise<void>(resolve => setTimeout(resolve, DELAY_MS));
    }
  }

  async function reachAccount() {
    await reach();
    if (mode.get() === 'fail') {
      throw new Error('The test store is set to fail.');
    }
  }

  function sell(product: ProductKey) {
    const kept = owned
      .get()
      .filter(old => old !== product && !(renews(old) && renews(product)));
    owned.set([...kept, product]);
    unacknowledged.set([...unacknowledged.get(), product]);
  }

  async function getEntitlements() {
    await withinTimeLimit(reachAccount());
    return entitlementsFor(owned.get().map(idOf), clock.now());
  }

  const service: BillingService = {
    async getProducts() {
      await withinTimeLimit(reach());
      return PRODUCT_KEYS.map(product => {
        const price = money(PRICES_CNY[product]);
        return {id: idOf(product), price, displayPrice: `¥${price}`};
      });
    },
    async purchase(productId) {
      await reachAccount();
      const product = PRODUCT_KEYS.find(key => idOf(key) === productId);
      if (!product) {
        throw new Error(`The test store does not sell ${productId}.`);
      }
      if (mode.get() === 'cancel') {
        return {status: 'cancelled'};
      }
      if (mode.get() === 'pending') {
        pending.set(product);
        return {status: 'pending'};
      }
      sell(product);
      return {
        status: 'purchased',
        entitlements: entitlementsFor([productId], clock.now()),
      };
    },
    restore: getEntitlements,
    getEntitlements,
    acknowledge: async productIds =>
      unacknowledged.set(
        unacknowledged.get().filter(key => !productIds.includes(idOf(key))),
      ),
    manageSubscription: async () => timesManaged.set(timesManaged.get() + 1),
    onLatePurchase: latePurchases.subscribe,
  };

  function approvePending() {
    const product = pending.get();
    if (product) {
      pending.set(null);
      sell(product);
      latePurchases.emit();
    }
  }

  return {
    ...service,
    mode,
    owned,
    pending,
    unacknowledged,
    timesManaged,
    approvePending,
  };
}
