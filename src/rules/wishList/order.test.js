import {sortItems} from './order';

test.each([
  ['newest', ['decided today', 'newer', 'older']],
  ['price', ['older', 'decided today', 'newer']],
  ['desire', ['newer', 'older', 'decided today']],
])('sorted by %s, ties go to the newer item', (order, names) => {
  const items = [
    {
      name: 'older',
      status: 'cooling',
      price: '1000.00',
      desire: 5,
      createdAt: 2,
    },
    {
      name: 'newer',
      status: 'cooling',
      price: '999.99',
      desire: 5,
      createdAt: 3,
    },
    {
      name: 'decided today',
      status: 'blocked',
      price: '999.99',
      desire: 1,
      createdAt: 1,
      decidedAt: 4,
    },
  ];
  expect(sortItems(items, order).map(({name}) => name)).toEqual(names);
});
