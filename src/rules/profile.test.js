import fc from 'fast-check';
import {CURRENCY_CODES} from './currencies';
import {
  defaultProfile,
  defaultSubstitutes,
  hourlyRateOf,
  missingSubstitutes,
  monthlyIncomeOf,
  reseedSubstitutes,
  reviseProfile,
  wageOf,
} from './profile';

describe('pay', () => {
  test.each([
    [
      'monthly',
      '10000.00',
      160,
      {pay: '10000.00', hours: 160},
      '62.5',
      '10000.00',
    ],
    ['monthly', '10000.00', undefined, undefined, undefined, '10000.00'],
    ['monthly', '0.00', 160, undefined, undefined, '0.00'],
    ['monthly', undefined, 160, undefined, undefined, undefined],
    ['hourly', '18.55', 121, {pay: '18.55', hours: 1}, '18.55', '2244.55'],
    [
      'hourly',
      '18.55',
      undefined,
      {pay: '18.55', hours: 1},
      '18.55',
      undefined,
    ],
  ])(
    '%s %s for %s h',
    (incomeMode, income, hoursPerMonth, wage, rate, monthly) => {
      const pay = {incomeMode, income, hoursPerMonth};
      expect(wageOf(pay)).toEqual(wage);
      expect(hourlyRateOf(pay)?.toFixed()).toBe(rate);
      expect(monthlyIncomeOf(pay)).toBe(monthly);
    },
  );
});

describe('revising the profile', () => {
  const before = {
    ...defaultProfile('CNY'),
    payday: 15,
    balance: {amount: '4200.00', on: '2027-01-01'},
  };
  const revise = draft =>
    reviseProfile(
      before,
      {currency: 'CNY', incomeMode: 'monthly', ...draft},
      '2027-01-20',
    );

  test('an unchanged balance keeps its date', () => {
    expect(revise({balance: '4200.00'}).balance).toEqual(before.balance);
  });

  test.each(['4200.01', '0.00', '-4200.00'])(
    'a balance changed to %s is dated today',
    amount => {
      expect(revise({balance: amount}).balance).toEqual({
        amount,
        on: '2027-01-20',
      });
    },
  );

  test('blanks are absent, except those that have a default', () => {
    expect(revise({currency: 'JPY'})).toEqual({
      currency: 'JPY',
      incomeMode: 'monthly',
      annualReturn: '0.03',
      largeThreshold: '20000.00',
    });
  });

  test('a return of 0 is kept', () => {
    expect(revise({annualReturn: '0'}).annualReturn).toBe('0');
  });
});

describe('substitutes', () => {
  test('untouched ones follow any series of currency changes', () => {
    fc.assert(
      fc.property(
        fc.array(fc.constantFrom(...CURRENCY_CODES), {minLength: 1}),
        codes => {
          const reseeded = codes.reduce(
            (substitutes, to, index) =>
              reseedSubstitutes(substitutes, codes[index - 1] ?? 'CNY', to),
            defaultSubstitutes('CNY'),
          );
          expect(reseeded).toEqual(defaultSubstitutes(codes.at(-1)));
        },
      ),
    );
  });

  const edited = [
    {id: 'coffee', preset: 'coffee', unitPrice: '28.00'},
    {id: 'hotpot', name: 'Barbecue', unitPrice: '150.00'},
  ];

  test('repriced, renamed and deleted ones stay as the user left them', () => {
    expect(reseedSubstitutes(edited, 'CNY', 'EUR')).toEqual(edited);
  });

  test('renamed and deleted defaults are offered again', () => {
    expect(missingSubstitutes(edited, 'EUR')).toMatchObject([
      {preset: 'hotpot', unitPrice: '20.00'},
      {preset: 'trip', unitPrice: '200.00'},
    ]);
  });
});
