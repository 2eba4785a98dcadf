import {searchAmong} from './search';

const finds = (query, name, note) =>
  searchAmong([{name, note}])(query).length === 1;

test.each([
  ['IPHONE', 'iPhone 17'],
  ['ｉｐｈｏｎｅ　１７', 'iPhone 17'],
  ['ps5', 'ＰＳ５'],
  ['creme brulee', 'Crème brûlée torch'],
  ['café', 'Cafe\u0301 table'],
  ['fussball', 'Fußball'],
  ['rode', 'Røde microphone'],
  ['levi’s', "Levi's 501"],
  ['ｶﾒﾗ', 'カメラ'],
  ['耳机', '降噪耳机'],
  ['  shoes   trail ', 'Trail shoes'],
  ['c++ (2nd', 'C++ (2nd edition)'],
])('%j finds %j', (query, name) => {
  expect(finds(query, name)).toBe(true);
});

test.each([
  ['trail boots', 'Trail shoes'],
  ['.*', 'Trail shoes'],
  ['undefined', 'Trail shoes'],
  ['バッグ', 'ハック'],
])('%j does not find %j', (query, name) => {
  expect(finds(query, name)).toBe(false);
});

test('notes are searched too', () => {
  expect(finds('commute head', 'Headphones', 'For the commute')).toBe(true);
});
