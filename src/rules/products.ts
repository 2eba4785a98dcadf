import type {Timestamp} from './calendar';
import type {Money} from './money';
import type {Entitlement} from './records';

/** The seven products, under the ids that both stores use. A pack's key is its scenario. */
export const PRODUCTS = {
  monthly: {id: 'app.afterwant.pro.monthly', kind: 'sub_month'},
  yearly: {id: 'app.afterwant.pro.yearly', kind: 'sub_year'},
  lifetime: {id: 'app.afterwant.pro.lifetime', kind: 'lifetime'},
  cart: {id: 'app.afterwant.pack.cart', kind: 'pack'},
  bonus: {id: 'app.afterwant.pack.bonus', kind: 'pack'},
  move: {id: 'app.afterwant.pack.move', kind: 'pack'},
  car: {id: 'app.afterwant.pack.car', kind: 'pack'},
} as const satisfies Record<string, {id: string; kind: Entitlement['kind']}>;

export type ProductKey = keyof typeof PRODUCTS;

const PLANS = ['yearly', 'monthly', 'lifetime'] as const;
const PACKS = ['bonus', 'cart', 'move', 'car'] as const;
export const PRODUCT_KEYS: readonly ProductKey[] = [...PLANS, ...PACKS];

type Pack = (typeof PACKS)[number];

export const isPack = (name: string | undefined): name is Pack =>
  PACKS.some(pack => pack === name);

export const isSubscription = ({kind}: Pick<Entitlement, 'kind'>) =>
  kind === 'sub_month' || kind === 'sub_year';

export const SUBSCRIPTION_IDS: string[] = Object.values(PRODUCTS)
  .filter(isSubscription)
  .map(({id}) => id);

/** A product as the store sells it, in the store account's currency. */
export interface StoreProduct {
  id: string;
  /** The store's own wording of the price, shown as it is. */
  displayPrice: string;
  price?: Money;
}

/** One record for each of these products. An id that is not ours grants nothing. */
export const entitlementsFor = (
  productIds: readonly string[],
  verifiedAt: Timestamp,
): Entitlement[] =>
  Object.values(PRODUCTS)
    .filter(({id}) => productIds.includes(id))
    .map(({id, kind}) => ({productId: id, kind, active: true, verifiedAt}));
