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
