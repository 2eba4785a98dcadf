import fc from 'fast-check';
import {decimal, money} from '../rules/money';
import {parseAmount} from '../rules/parseAmount';
import {createFormat} from './format';

const region = (country, decimalSeparator, groupingSeparator) => ({
  country,
  decimalSeparator,
  groupingSeparator,
  uses24HourClock: true,
});
const regions = {
  CN: region('CN', '.', ','),
  DE: region('DE', ',', '.'),
  FR: region('FR', ',', '\u202f'),
  CH: region('CH', '.', '’'),
  IN: region('IN', '.', ','),
  US: region('US', '.', ','),
};

test.each([
  ['CNY', 'CN', '-499', '−\u2060¥499.00'],
  ['CNY', 'CN', '-0.004', '¥0.00'],
  ['CNY', 'CN', '1234.565', '¥1,234.57'],
  ['JPY', 'CN', '1980.495', '¥1,980'],
  ['EUR', 'DE', '1299.5', '1.299,50\u00a0€'],
  ['CHF', 'CH', '1299.5', 'CHF\u00a01’299.50'],
  ['INR', 'IN', '1234567', '₹12,34,567.00'],
])('%s in %s shows %s as %s', (currency, country, amount, shown) => {
  expect(
    createFormat(currency, 'en', regions[country]).money(decimal(amount)),
  ).toBe(shown);
});

test('any amount that is shown reads back as itself', () => {
  fc.assert(
    fc.property(
      fc.integer(),
      fc.constantFrom(...Object.values(regions)),
      fc.constantFrom('CNY', 'EUR', 'CHF', 'HKD'),
      (cents, where, currency) => {
        const amount = money(decimal(cents).div(100));
        const format = createFormat(currency, 'en', where);
        expect(
          [format.typed(amount), format.money(amount)].map(
            text => parseAmount(text).amount,
          ),
        ).toEqual([amount, amount]);
      },
    ),
  );
});

test('dates and the first weekday follow the language and region', () => {
  const shown = [
    ['en', 'US'],
    ['zh', 'CN'],
  ]
    .map(([language, country]) =>
      createFormat('CNY', language, regions[country]),
    )
    .map(format => [
      format.date('2027-01-15'),
      format.compact(15000),
      format.firstWeekday,
    ]);
  expect(shown).toEqual([
    ['Jan\u00a015', '15k', 0],
    ['1月15日', '1.5万', 1],
  ]);
});

test('an early hour on a 24-hour clock cannot be taken for the afternoon', () => {
  const china = {...regions.CN, uses24HourClock: true};
  const at = new Date(2027, 0, 9, 4, 5).getTime();
  expect(createFormat('CNY', 'en', china).time(at)).toBe('04:05');
});
