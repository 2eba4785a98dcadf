import fc from 'fast-check';
import {bought, times} from '../../../test/support/reportData';
import {SOURCES} from '../records';
import {findTriggers} from './triggers';

function rankings(items) {
  const {sources, weekdays, hours} = findTriggers(items);
  return [sources, weekdays, hours].map(ranking => ranking.map(({key}) => key));
}

const sundayAd = {source: 'ad', createdOn: '2027-01-03', createdHour: 23};
const mondayPost = {source: 'social', createdOn: '2026-12-28', createdHour: 0};

test('ranks by count, then total price, then a fixed order', () => {
  const sundayFirst = [
    ['ad', 'social'],
    [0, 1],
    [23, 0],
  ];
  expect(
    rankings([
      bought({...mondayPost, price: 9000}),
      ...times(2, bought, sundayAd),
    ]),
  ).toEqual(sundayFirst);
  expect(
    rankings([bought(mondayPost), bought({...sundayAd, price: 100.01})]),
  ).toEqual(sundayFirst);
  expect(rankings([bought(sundayAd), bought(mondayPost)])).toEqual([
    ['social', 'ad'],
    [1, 0],
    [0, 23],
  ]);
});

test('the tops coincide only when over half of the wishes share all three', () => {
  const evening = [bought(sundayAd), bought({...sundayAd, createdHour: 18})];
  expect(
    findTriggers([...evening, bought({...mondayPost, price: 1})]).coincide,
  ).toBe(true);
  expect(
    findTriggers([
      ...evening,
      ...times(2, bought, {...sundayAd, source: 'other'}),
    ]).coincide,
  ).toBe(false);
});

test('the order of the items changes no ranking', () => {
  const wish = fc.record({
    source: fc.constantFrom(...SOURCES),
    price: fc.constantFrom(10, 20),
    createdHour: fc.integer({min: 0, max: 23}),
    createdOn: fc.integer({min: 1, max: 7}).map(day => `2027-01-0${day}`),
  });
  fc.assert(
    fc.property(fc.array(wish.map(bought), {minLength: 1}), items => {
      expect(rankings([...items].reverse())).toEqual(rankings(items));
    }),
  );
});
