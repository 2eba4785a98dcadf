import {hasPro, owns} from './access';
import {decimal, type Decimal} from './money';
import {
  isPack,
  isSubscription,
  PRODUCT_KEYS,
  PRODUCTS,
  type ProductKey,
  type StoreProduct,
} from './products';
import type {Entitlement, ScenarioType} from './records';

export interface Offer extends StoreProduct {
  product: ProductKey;
  standing: 'forSale' | 'owned' | 'included';
  /** The yearly plan's saving on twelve monthly payments, as a fraction. */
  saving?: Decimal;
}

function standingOf(
  product: ProductKey,
  entitlements: readonly Entitlement[],
): Offer['standing'] {
  if (owns(product, entitlements)) {
    return 'owned';
  }
  const included = isPack(product)
    ? hasPro(entitlements)
    : owns('lifetime', entitlements);
  return included ? 'included' : 'forSale';
}

/** Rounded down to a whole percent, so that it is never overstated. */
function yearlySaving(monthly?: StoreProduct, yearly?: StoreProduct) {
  if (!monthly?.price || !yearly?.price) {
    return undefined;
  }
  const twelveMonths = decimal(monthly.price).times(12);
  const percent = twelveMonths.minus(yearly.price).times(100).div(twelveMonths);
  return percent.gte(1) ? percent.floor().div(100) : undefined;
}

/** What the store sells, set against what the user has. */
export function listOffers(
  products: readonly StoreProduct[],
  entitlements: readonly Entitlement[],
): Offer[] {
  const find = (product: ProductKey) =>
    products.find(({id}) => id === PRODUCTS[product].id);
  return PRODUCT_KEYS.flatMap(product => {
    const sold = find(product);
    if (!sold) {
      return [];
    }
    return {
      ...sold,
      product,
      standing: standingOf(product, entitlements),
      saving:
        product === 'yearly' ? yearlySaving(find('monthly'), sold) : undefined,
    };
  });
}

/** The user's pick, else the pack they came for, else a plan. Someone with Pro is steered to nothing. */
export function chosenOffer(
  offers: readonly Offer[],
  entitlements: readonly Entitlement[],
  {picked, scenario}: {picked?: ProductKey; scenario?: ScenarioType},
): Offer | undefined {
  const forSale = offers.filter(({standing}) => standing === 'forSale');
  return (
    forSale.find(({product}) => product === picked) ??
    forSale.find(({product}) => product === scenario) ??
    forSale.find(({product}) => !isPack(product) && !hasPro(entitlements))
  );
}

export const runningSubscription = (entitlements: readonly Entitlement[]) =>
  entitlements.find(record => record.active && isSubscription(record));

export type ProStatus =
  'none' | 'lapsed' | 'subscribed' | 'lifetime' | 'lifetimeAndSubscribed';

export function proStatus(entitlements: readonly Entitlement[]): ProStatus {
  const subscribed = runningSubscription(entitlements);
  if (owns('lifetime', entitlements)) {
    return subscribed ? 'lifetimeAndSubscribed' : 'lifetime';
  }
  if (subscribed) {
    return 'subscribed';
  }
  return entitlements.some(isSubscription) ? 'lapsed' : 'none';
}
