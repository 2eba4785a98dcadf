import {chosenOffer, listOffers, proStatus} from './offers';
import {entitlementsFor, PRODUCT_KEYS, PRODUCTS} from './products';

const owning = keys =>
  entitlementsFor(
    keys.map(key => PRODUCTS[key].id),
    0,
  );
const sold = (key, price = '1.00') => ({
  id: PRODUCTS[key].id,
  price,
  displayPrice: price,
});
const everything = PRODUCT_KEYS.map(key => sold(key));

test.each([
  ['12.00', '88.00', '0.38'],
  ['10.00', '60.00', '0.5'],
  ['1.99', '11.99', '0.49'],
  ['10.00', '119.50', undefined],
  ['10.00', '130.00', undefined],
  ['0.00', '0.00', undefined],
])('%s a month against %s a year saves %s', (monthly, yearly, saving) => {
  const [offer] = listOffers(
    [sold('monthly', monthly), sold('yearly', yearly)],
    [],
  );
  expect(offer.saving?.toString()).toBe(saving);
});

test('only what the store sells is offered, and no saving is claimed without a monthly price', () => {
  expect(listOffers([sold('car'), sold('yearly')], [])).toMatchObject([
    {product: 'yearly', saving: undefined},
    {product: 'car'},
  ]);
});

test.each([
  [['cart'], ['yearly', 'monthly', 'lifetime', 'bonus', 'move', 'car']],
  [['monthly'], ['yearly', 'lifetime']],
  [['lifetime'], []],
])('owning %j leaves %j for sale', (keys, forSale) => {
  const offers = listOffers(everything, owning(keys));
  const standing = wanted =>
    offers
      .filter(offer => offer.standing === wanted)
      .map(({product}) => product);
  expect(standing('forSale')).toEqual(forSale);
  expect(standing('owned')).toEqual(keys);
});

test.each([
  [[], {scenario: 'cart'}, 'cart'],
  [[], {scenario: 'cart', picked: 'lifetime'}, 'lifetime'],
  [[], {scenario: 'phone'}, 'yearly'],
  [['monthly'], {}, undefined],
  [['monthly'], {picked: 'yearly'}, 'yearly'],
  [['monthly'], {picked: 'cart'}, undefined],
])('owning %j with %j chooses %s', (keys, wish, product) => {
  const owned = owning(keys);
  expect(chosenOffer(listOffers(everything, owned), owned, wish)?.product).toBe(
    product,
  );
});

test('a lapse is told apart from never having subscribed', () => {
  const [monthly] = owning(['monthly']);
  expect(proStatus(owning(['cart']))).toBe('none');
  expect(proStatus([{...monthly, active: false}])).toBe('lapsed');
  expect(proStatus(owning(['monthly', 'lifetime']))).toBe(
    'lifetimeAndSubscribed',
  );
});
