import fc from 'fast-check';
import {HOUR} from './calendar';
import {coolingHoursFor, extendCooling, isWaiting, timeLeft} from './cooling';
import {blockItem, createItem, editItem, reopenItem} from './items';
import {money} from './money';
import {defaultProfile} from './profile';
import {itemSchema} from './records';

const profile = defaultProfile('CNY');
const threshold = profile.largeThreshold;
const start = Date.UTC(2027, 0, 7);
const wish = (price, desire) =>
  createItem(
    {name: 'Lamp', source: 'ad', price: money(price), desire},
    'lamp',
    threshold,
    start,
  );

test.each([
  ['999.99', 3, 0],
  ['1000', 1, 24],
  ['200', 4, 24],
  ['2999.99', 5, 24],
  ['3000', 1, 48],
])('%s with %i stars cools for %i h', (price, desire, hours) => {
  expect(coolingHoursFor({price, desire}, threshold)).toBe(hours);
});

test('only a new price or a rise to four stars runs the rule again', () => {
  const item = wish(1500, 3);
  const endAfter = changes =>
    (editItem(item, {...item, ...changes}, threshold, start + 10 * HOUR)
      .coolingUntil -
      start) /
    HOUR;
  expect(
    [
      {name: 'Light'},
      {desire: 2},
      {desire: 4},
      {price: '1600.00'},
      {price: '3000.00'},
      {price: '5.00'},
    ].map(endAfter),
  ).toEqual([24, 24, 34, 34, 58, 24]);
});

test('a countdown rounds up', () => {
  expect(
    [48 * HOUR - 1, HOUR + 1, HOUR, HOUR / 2, 1].map(left =>
      Object.values(timeLeft(left, 0)).join(' '),
    ),
  ).toEqual(['hours 48', 'hours 2', 'hours 1', 'minutes 30', 'minutes 1']);
});

test('a decided item keeps its price, desire and source', () => {
  const blocked = blockItem(wish(100, 2), profile, start);
  expect(
    editItem(
      blocked,
      {name: 'Light', price: '1.00', desire: 5, source: 'friend'},
      threshold,
      start,
    ),
  ).toEqual({...blocked, name: 'Light'});
});

test('no sequence of edits, extensions and undone blocks shortens a wait', () => {
  const price = fc.integer({min: 1, max: 5000});
  const desire = fc.integer({min: 1, max: 5});
  const step = fc.oneof(
    fc
      .record({price: price.map(money), desire})
      .map(
        changes => (item, now) =>
          editItem(item, {...item, ...changes}, threshold, now),
      ),
    fc.constant(extendCooling),
    fc.constant((item, now) => reopenItem(blockItem(item, profile, now))),
  );
  fc.assert(
    fc.property(
      price,
      desire,
      fc.array(fc.tuple(fc.nat(30 * HOUR), step)),
      (firstPrice, firstDesire, steps) => {
        let [item, now] = [wish(firstPrice, firstDesire), start];
        for (const [pause, act] of steps) {
          now += pause;
          const next = itemSchema.parse(act(item, now));
          expect(next.coolingUntil ?? 0).toBeGreaterThanOrEqual(
            item.coolingUntil ?? 0,
          );
          expect(isWaiting(next, now) || !isWaiting(item, now)).toBe(true);
          item = next;
        }
      },
    ),
  );
});
