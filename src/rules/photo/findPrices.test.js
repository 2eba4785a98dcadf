import fc from 'fast-check';
import {findPrices, parseAmount} from '..';
import cases from '../../../test/cases/photo-lines.json';

const amountsIn = lines =>
  findPrices(
    lines.map(line => (typeof line === 'string' ? {text: line} : line)),
  ).map(({amount}) => amount);

test.each(cases)('$lines offers $first first', ({lines, first}) => {
  expect(amountsIn(lines)[0] ?? null).toBe(first);
});

test.each([
  [['35€99'], '35.99'],
  [['1 299 € 99'], '1299.99'],
  [['35, 99 €'], '35.99'],
  [['$35 99'], '35.99'],
  [['$35⁹⁹'], '35.99'],
  [['¥89', '.9'], '89.90'],
  [['12', '299', '元'], '299.00'],
  [['iPhone 15 128GB', 'Y5999'], '5999.00'],
  [['42', '羊299'], '299.00'],
  [['42', '+299'], '299.00'],
  [['¥299 128GB'], '299.00'],
  [['¥299，128GB'], '299.00'],
  [['¥299。24期免息'], '299.00'],
  [['$35 12 left'], '35.00'],
  [['¥29.9包邮'], '29.90'],
  [['9.9包邮'], '9.90'],
  [['¥199-299'], '199.00'],
  [['¥10/3个'], '10.00'],
  [['2 $35'], '35.00'],
  [['原价', '¥599', '到手价', '¥', '399'], '399.00'],
  [['立省¥100 ¥899'], '899.00'],
  [['¥50优惠券', '¥899'], '899.00'],
  [['¥250/月', '¥5999'], '5999.00'],
  [['¥249.96×24期', '¥5999'], '5999.00'],
  [['List price: $80.00', '$56.00'], '56.00'],
  [['$10 off', 'Free shipping over $50', '$24.99'], '24.99'],
  [['UVP 129,99 €', '89,99 €'], '89.99'],
  [['1 499 kr'], '1499.00'],
])('%j offers %s first', (lines, first) => {
  expect(amountsIn(lines)[0]).toBe(first);
});

test.each([
  '2027-01-07 21:40:05',
  '07.01.2027',
  '1/7/2027',
  '2027年1月7日',
  '7 January 2027',
  'Jan 7, 2027',
  '8.5折 87%',
  '已售2万+',
  '1.2万人付款',
  '2K+ bought in past month',
  '12GB+256GB 5000mAh 6.1英寸 500ml',
  '6901234567892',
  '6 901234 567892',
  '400-820-8820',
  '每满300减50',
  '满300元减50元',
  '4.8 out of 5 (1,204)',
  'WH-1000XM5',
  '¥0.00',
  '¥10,000,000.00',
])('%j holds no price', line => {
  expect(amountsIn([line])).toEqual([]);
});

test('each price is offered once, and the former one last', () => {
  expect(amountsIn(['原价¥599', '¥399', '¥429', '¥399.00'])).toEqual([
    '399.00',
    '429.00',
    '599.00',
  ]);
});

test('prices side by side stay apart', () => {
  expect(amountsIn(['¥249 599'])).toEqual(['249.00', '599.00']);
  expect(amountsIn(['35 € 40 €'])).toEqual(['35.00', '40.00']);
});

test('taller text comes first, even when its mark was not read', () => {
  const small = {text: '¥59', height: 0.01};
  expect(amountsIn([small, {text: '¥899', height: 0.02}])[0]).toBe('899.00');
  expect(amountsIn([small, {text: '899', height: 0.05}])[0]).toBe('899.00');
});

test('a following number as tall as the price is not its cents', () => {
  expect(
    amountsIn([
      {text: '$35', height: 40},
      {text: '42', height: 40},
    ])[0],
  ).toBe('35.00');
});

test('a marked price is read as it would be if typed', () => {
  fc.assert(
    fc.property(
      fc.integer({min: 1, max: 999_999_999}),
      fc.constantFrom(
        ['zh-CN', 'CNY'],
        ['en-US', 'USD'],
        ['de-DE', 'EUR'],
        ['fr-FR', 'EUR'],
        ['de-CH', 'CHF'],
        ['en-IN', 'INR'],
      ),
      (cents, [locale, currency]) => {
        const text = (cents / 100).toLocaleString(locale, {
          style: 'currency',
          currency,
        });
        const amount = (cents / 100).toFixed(2);
        expect(amountsIn([text])).toEqual([amount]);
        expect(parseAmount(text)).toEqual({amount});
      },
    ),
  );
});

test('whatever the text, only amounts that the price field accepts are offered', () => {
  const unit = fc.constantFrom(..."0123456789.,' -/:%¥$€万元满Yx⁹");
  fc.assert(
    fc.property(fc.array(fc.string({unit, maxLength: 30})), lines => {
      for (const amount of amountsIn(lines)) {
        expect(amount).toMatch(/^(?!0\.00)\d{1,7}\.\d\d$/);
      }
    }),
  );
});

test.each(['1', '1,', '1-', '¥', '¥ ', 'a'])(
  'a price after a very long run of %j is still found',
  run => {
    expect(amountsIn([`${run.repeat(20_000)} now ¥299`])[0]).toBe('299.00');
  },
);
