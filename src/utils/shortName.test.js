import {shortName} from './shortName';

test.each([
  ['Trail shoes', 'Trail shoes'],
  ['Trail shoes, the limited anniversary edition', 'Trail shoes, the limited…'],
  [
    '越野跑鞋十周年限量纪念版全套配件豪华礼盒装',
    '越野跑鞋十周年限量纪念版全套配…',
  ],
  ['🎁'.repeat(20), `${'🎁'.repeat(7)}…`],
])('%s fits a sentence as %s', (name, short) => {
  expect(shortName(name)).toBe(short);
});
