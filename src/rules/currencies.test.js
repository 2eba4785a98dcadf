import {CURRENCIES, CURRENCY_CODES} from './currencies';
import {decimal} from './money';
import {defaultProfile, defaultSubstitutes} from './profile';
import {profileSchema, substituteSchema} from './records';

test('yuan start with a threshold of 1,000 and substitutes at 30, 150 and 1,500', () => {
  expect(CURRENCIES.CNY).toMatchObject({
    largeThreshold: '1000.00',
    unitPrices: {coffee: '30.00', hotpot: '150.00', trip: '1500.00'},
  });
});

test('only yen and won lack minor units', () => {
  expect(CURRENCY_CODES.filter(code => CURRENCIES[code].places === 0)).toEqual([
    'JPY',
    'KRW',
  ]);
});

test.each(CURRENCY_CODES)(
  'the defaults of %s can be stored and typed in it',
  code => {
    const {largeThreshold} = profileSchema.parse(defaultProfile(code));
    const prices = defaultSubstitutes(code).map(
      substitute => substituteSchema.parse(substitute).unitPrice,
    );
    for (const amount of [largeThreshold, ...prices]) {
      expect(decimal(amount).decimalPlaces()).toBeLessThanOrEqual(
        CURRENCIES[code].places,
      );
    }
  },
);
