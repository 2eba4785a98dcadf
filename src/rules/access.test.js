import {canOpenScenario, hasPro} from './access';
import {entitlementsFor, PRODUCT_KEYS, PRODUCTS} from './products';
import {SCENARIO_TYPES} from './records';

const ALL = ['bonus', 'cart', 'phone', 'move', 'car'];
const owning = keys =>
  entitlementsFor(
    keys.map(key => PRODUCTS[key].id),
    0,
  );
const opened = entitlements =>
  SCENARIO_TYPES.filter(type => canOpenScenario(type, entitlements));

test.each([
  [[], []],
  [['monthly'], ALL],
  [['yearly'], ALL],
  [['lifetime'], ALL],
  [['bonus'], ['bonus']],
  [['cart'], ['cart']],
  [['move'], ['move']],
  [['car'], ['car']],
  [
    ['bonus', 'cart', 'move', 'car'],
    ['bonus', 'cart', 'move', 'car'],
  ],
  [['cart', 'monthly'], ALL],
])('owning %j opens %j', (keys, scenarios) => {
  expect(opened(owning(keys))).toEqual(scenarios);
  expect(hasPro(owning(keys))).toBe(scenarios === ALL);
});

test('an entitlement that has ended opens nothing', () => {
  const ended = owning(PRODUCT_KEYS).map(record => ({
    ...record,
    active: false,
  }));
  expect(opened(ended)).toEqual([]);
});

test('a product that is not ours grants nothing', () => {
  expect(entitlementsFor(['app.afterwant.pack.phone'], 0)).toEqual([]);
});
