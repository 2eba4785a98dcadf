import {expense} from '../../../test/support/reportData';
import {suggestCuts} from './cuts';

test('suggests categories from 90% of their limit, the largest overrun first', () => {
  const cuts = suggestCuts([
    expense('a cent under 90%', 899.99, 1000),
    expense('exactly 90%', 900, 1000),
    expense('far over a small limit', 30, 10),
    expense('a little over a large limit', 5160, 5000),
    expense('unused, with no allowance', 0, 0),
    expense('used, with no allowance', 5, 0),
  ]);
  expect(
    cuts.map(({categoryName, overrun}) => [categoryName, overrun.toNumber()]),
  ).toEqual([
    ['a little over a large limit', 160],
    ['far over a small limit', 20],
    ['used, with no allowance', 5],
    ['exactly 90%', -100],
  ]);
});
