import {blocked, bought, times} from '../../../test/support/reportData';
import {personalityOf} from './personality';
import {findTriggers} from './triggers';

const labelOf = items =>
  personalityOf(items, findTriggers(items).sources[0].key)?.label;
const month = (blocks, purchases, facts) => [
  ...times(blocks, blocked, facts),
  ...times(purchases, bought, facts),
];
const priced = (...prices) => prices.map(price => bought({price}));

test.each([
  ['two decisions', month(2, 0), undefined],
  ['three decisions', month(3, 0), 'calm'],
  ['exactly 60% blocked', month(3, 2), 'calm'],
  ['59.6% blocked', month(149, 101), 'balanced'],
  [
    '60% blocked, though large and from livestreams',
    month(3, 2, {source: 'livestream', price: 5000}),
    'calm',
  ],
  [
    'exactly 40% blocked, from social media',
    month(2, 3, {source: 'social'}),
    'balanced',
  ],
  [
    '39.6% blocked, from social media',
    month(99, 151, {source: 'social'}),
    'chaser',
  ],
  [
    'large purchases from livestreams',
    month(0, 3, {source: 'livestream', price: 5000}),
    'chaser',
  ],
  ['purchases from ads', month(0, 3, {source: 'ad'}), 'balanced'],
  ['a median equal to the threshold', priced(9000, 20, 1000), 'dreamer'],
  ['a median a cent under it', priced(9000, 20, 999.99), 'balanced'],
  ['an even median equal to it', priced(1, 900, 1100, 20000), 'dreamer'],
  [
    'an even median half a cent under it',
    priced(1, 999.99, 1000, 20000),
    'balanced',
  ],
])('%s', (_, items, label) => {
  expect(labelOf(items)).toBe(label);
});

test('a tie for the top source goes to the larger total', () => {
  const tied = price => [
    ...times(2, bought, {source: 'livestream', price}),
    ...times(2, bought, {price: 100}),
  ];
  expect(labelOf(tied(100.01))).toBe('chaser');
  expect(labelOf(tied(100))).toBe('balanced');
});

test('the threshold is that of the last decision', () => {
  const early = times(2, bought, {price: 500, threshold: 1000});
  const last = bought({price: 500, threshold: 500});
  expect(labelOf([early[0], last, early[1]])).toBe('dreamer');
});
