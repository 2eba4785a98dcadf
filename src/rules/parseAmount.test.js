import fc from 'fast-check';
import cases from '../../test/cases/typed-amounts.json';
import {createNumberFormat} from '../utils/numberFormat';
import {parseAmount} from '.';
import {parseNumber} from './parseAmount';

test.each(cases)('"$text" is read as $amount', ({text, amount}) => {
  expect(parseAmount(text).amount ?? null).toBe(amount);
});

test.each([
  ['HK$ 1,280', '1280.00'],
  ['1\u202f299,50\u00a0€', '1299.50'],
  ['CHF 1’299.–', '1299.00'],
  ['299,--', '299.00'],
  ['Rs. 12,34,567.50', '1234567.50'],
  ['1，299．5', '1299.50'],
  ['١٬٢٩٩٫٥', '1299.50'],
  ['१२३', '123.00'],
  ['\u200e299\n', '299.00'],
  ['1.234万', '12340.00'],
  ['1,200万円', '12000000.00'],
  ['5만원', '50000.00'],
  ['$35⁹⁹', '35.99'],
  ['35.⁹⁹', '35.99'],
  ['−¥300', '-300.00'],
  ['-0', '0.00'],
])('%j is read as %s', (text, amount) => {
  expect(parseAmount(text)).toEqual({amount});
});

test.each([
  [' ', 'blank'],
  ['¥', 'unclear'],
  ['.', 'unclear'],
  ['--5', 'unclear'],
  ['12 13', 'unclear'],
  ['100-200', 'unclear'],
  ['12,34,56', 'unclear'],
  ['10²', 'unclear'],
  ['2½', 'unclear'],
  ['1万2', 'unclear'],
  ['1,299.999', 'tooPrecise'],
  ['1.2345678万', 'tooPrecise'],
])('%j is refused as %s', (text, problem) => {
  expect(parseAmount(text)).toEqual({problem});
});

test('a pasted page of digits is refused', () => {
  expect(parseAmount('9'.repeat(100_000))).toEqual({problem: 'unclear'});
});

test('an amount as any region shows it is read back unchanged', () => {
  const regions = [
    ['US', '.', ','],
    ['IN', '.', ','],
    ['DE', ',', '.'],
    ['FR', ',', '\u202f'],
    ['CH', '.', '’'],
  ];
  fc.assert(
    fc.property(
      fc.oneof(fc.nat(2000), fc.integer({min: 0, max: 999_999_999_999})),
      fc.nat(99),
      fc.constantFrom(...regions),
      fc.constantFrom('CNY', 'EUR', 'HKD', 'CHF', 'INR'),
      (
        whole,
        cents,
        [country, decimalSeparator, groupingSeparator],
        currency,
      ) => {
        const amount = `${whole}.${String(cents).padStart(2, '0')}`;
        const format = createNumberFormat(currency, {
          country,
          decimalSeparator,
          groupingSeparator,
        });
        expect(parseAmount(format.typed(amount))).toEqual({amount});
        expect(parseAmount(format.money(amount))).toEqual({amount});
      },
    ),
  );
});

test.each([
  ['3.125', '3.125'],
  ['3,125 %', '3.125'],
  ['１６０', '160'],
  ['1,000.5', undefined],
  ['1e3', undefined],
  ['', undefined],
])('the rate or count %j is read as %s', (text, value) => {
  expect(parseNumber(text).value?.toFixed()).toBe(value);
});
