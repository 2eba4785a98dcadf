import {money} from '../money';
import {defaultProfile} from '../profile';
import {cartVerdict, workOutCart} from './cart';

const budget = (id, monthlyLimit, spent) => ({
  category: {id, name: id, monthlyLimit},
  spent,
});
const finances = {
  today: '2026-11-10',
  profile: {...defaultProfile('CNY'), income: '12000.00', hoursPerMonth: 160},
  substitutes: [],
  goals: [],
  budgets: [
    budget('home', '900.00', '1000.00'),
    budget('clothes', '1500.00', '0.00'),
  ],
};
const linesOf = (...rows) =>
  rows.map(([price, desire, categoryId, quantity = 1], index) => ({
    id: `line-${index}`,
    price: money(price),
    desire,
    categoryId,
    quantity,
  }));
const festival = {
  lines: linesOf(
    [2499, 5, 'home'],
    [899, 4, 'clothes'],
    [599, 4, 'clothes'],
    [399, 2, 'home'],
    [199, 2, 'clothes'],
  ),
  offer: {off: '50.00', every: '300.00'},
};

test('the offer is worked out again for each option', () => {
  expect(workOutCart(festival, finances)).toMatchObject({
    everything: {total: '3845.00', hours: '51.3'},
    top: {total: '3347.00', hours: '44.6'},
    difference: '498.00',
  });
});

test('the bill is shared among the categories to the cent', () => {
  expect(workOutCart(festival, finances).everything.squeeze).toMatchObject([
    {
      categoryId: 'home',
      charge: '2424.99',
      overrun: '2524.99',
      alreadyOver: '100.00',
    },
    {categoryId: 'clothes', charge: '1420.01', overrun: '-79.99'},
  ]);
});

test('the top 3 go by desire, then the cheaper line, then entry order', () => {
  const lines = linesOf(
    [10, 3, undefined, 9],
    [50, 3],
    [50, 3],
    [20, 3],
    [900, 5],
  );
  expect(workOutCart({lines}, finances).topIds).toEqual([
    'line-4',
    'line-3',
    'line-1',
  ]);
});

test('a top 3 that misses the coupon and free shipping can cost more', () => {
  const inputs = {
    lines: linesOf([30, 5], [30, 5], [30, 5], [10, 1]),
    coupon: '20.00',
    couponFrom: '100.00',
    shipping: '8.00',
    freeShippingFrom: '100.00',
  };
  const result = workOutCart(inputs, finances);
  expect([result.everything.total, result.top.total]).toEqual([
    '80.00',
    '98.00',
  ]);
  expect(cartVerdict({inputs, result})).toBe('topNoCheaper');
});

test('one line is its own top 3, and a coupon never pays out', () => {
  const inputs = {lines: linesOf([30, 3]), coupon: '50.00', shipping: '6.00'};
  const result = workOutCart(inputs, {
    ...finances,
    profile: defaultProfile('CNY'),
  });
  expect(result.top).toMatchObject({total: '6.00', hours: undefined});
  expect(cartVerdict({inputs, result})).toBe('fewLines');
});

test('two hundred lines add up exactly', () => {
  const lines = linesOf(...Array(200).fill([19.99, 3, 'home']));
  expect(workOutCart({...festival, lines}, finances)).toMatchObject({
    everything: {subtotal: '3998.00', total: '3348.00'},
    top: {total: '59.97'},
  });
});
