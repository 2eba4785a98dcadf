import {fetchProducts, type ProductOrSubscription} from 'react-native-iap';
import {money} from '../../../rules/money';
import {PRODUCTS, type StoreProduct} from '../../../rules/products';
import {StoreUnavailable} from '../../billing';

/** Google Play answers an id that it does not sell with a placeholder. */
const isSold = (product: ProductOrSubscription) =>
  product.displayPrice !== '' &&
  (product.platform === 'ios' ||
    (product.productStatusAndroid ?? 'ok') === 'ok');

export async function fetchSold(skus: string[]) {
  const products: ProductOrSubscription[] =
    (await fetchProducts({skus, type: 'all'})) ?? [];
  return products.filter(isSold);
}

/** A Google Play subscription's standing price. Its first offer may be a promotion. */
export const basePlanOf = (product: ProductOrSubscription) =>
  product.platform === 'android' && product.type === 'subs'
    ? product.subscriptionOffers.find(
        ({id, basePlanIdAndroid}) => id === basePlanIdAndroid,
      )
    : undefined;

export async function readProducts(): Promise<StoreProduct[]> {
  const products = await fetchSold(Object.values(PRODUCTS).map(({id}) => id));
  if (products.length === 0) {
    throw new StoreUnavailable('The store lists none of the products.');
  }
  return products.map(product => {
    const {displayPrice, price} = basePlanOf(product) ?? product;
    return {
      id: product.id,
      displayPrice,
      price: price ? money(price) : undefined,
    };
  });
}
