import fc from 'fast-check';
import cases from '../../../test/cases/cost.json';
import {plusDays} from '../calendar';
import {money, toFixed} from '../money';
import {defaultProfile} from '../profile';
import {paidInFull} from './payment';
import {safeDate} from './safeDate';
import {simulatePurchase} from './simulation';

function figures({
  price,
  monthlyIncome,
  balance,
  today,
  unitPrice,
  monthlyContribution,
  ...profile
}) {
  const {work, substitutes, savings, goals, curve} = simulatePurchase(
    paidInFull({price}, today),
    {
      today,
      profile: {
        ...defaultProfile('CNY'),
        ...profile,
        income: monthlyIncome,
        balance: {amount: balance, on: today},
      },
      substitutes: [{unitPrice}],
      budgets: [],
      goals: [{target: '1', saved: '0', monthlyContribution}],
    },
  );
  return {
    hours: toFixed(work.hours, 1),
    substitutes: substitutes[0].count,
    savings: savings.map(({value}) => money(value)),
    goalDelayDays: goals[0].days ?? null,
    lowest: money(curve.lowest),
    day30: money(curve.points[30].ifBought),
    daysBelowZero: curve.daysBelowZero,
    safeDate: safeDate(price, curve.flow, today) ?? null,
  };
}

test.each(cases)('$given.price on $given.today', ({given, then}) => {
  expect(figures(given)).toEqual(then);
});

/** top / bottom in units of the last place, rounded half up. */
function exact(top, bottom, places = 2) {
  const size = ((top < 0n ? -top : top) * 2n + bottom) / (bottom * 2n);
  const digits = String(size).padStart(places + 1, '0');
  return `${top < 0n && size > 0n ? '-' : ''}${digits.slice(0, -places)}.${digits.slice(-places)}`;
}

test('every figure agrees with exact fractions and a day-by-day search', () => {
  const cents = (min, max) =>
    fc.oneof(
      fc.bigInt(min, max),
      fc.bigInt(1n, 200n).map(round => round * 10000n),
    );
  const inputs = fc.record({
    price: cents(1n, 999999999n),
    income: cents(1n, 9000000n),
    balance: cents(-500000n, 9000000n),
    out: cents(0n, 3000000n),
    unit: cents(1n, 200000n),
    contribution: cents(1n, 900000n),
    hours: fc.bigInt(1n, 744n),
    basisPoints: fc.bigInt(0n, 3000n),
    payday: fc.integer({min: 1, max: 28}),
    offset: fc.nat(1500),
  });
  fc.assert(
    fc.property(
      inputs,
      ({
        price,
        income,
        balance,
        out,
        unit,
        contribution,
        hours,
        basisPoints,
        payday,
        offset,
      }) => {
        const dayAt = day => new Date(Date.UTC(2027, 0, 1 + offset + day));
        let paid = 0n;
        // In thirtieths of a cent.
        const left = Array.from({length: 396}, (_, day) => {
          paid += day > 0 && dayAt(day).getUTCDate() === payday ? income : 0n;
          return (balance - price + paid) * 30n - out * BigInt(day);
        });
        const month = left.slice(0, 31);
        const safe = left
          .slice(0, 366)
          .findIndex((_, day) =>
            left.slice(day, day + 31).every(value => value >= 0n),
          );
        expect(
          figures({
            price: exact(price, 1n),
            monthlyIncome: exact(income, 1n),
            balance: exact(balance, 1n),
            fixedMonthlyOut: exact(out, 1n),
            unitPrice: exact(unit, 1n),
            monthlyContribution: exact(contribution, 1n),
            annualReturn: exact(basisPoints, 1n, 4),
            hoursPerMonth: Number(hours),
            payday,
            today: plusDays('2027-01-01', offset),
          }),
        ).toEqual({
          hours: exact(price * hours * 10n, income, 1),
          substitutes: Number(price / unit),
          savings: [12n, 60n, 120n].map(months => {
            const power = base =>
              Array.from({length: Number(months)}).reduce(
                product => product * base,
                1n,
              );
            return exact(price * power(120000n + basisPoints), power(120000n));
          }),
          goalDelayDays: Number(
            (price * 30n + contribution - 1n) / contribution,
          ),
          lowest: exact(
            month.reduce((a, b) => (a < b ? a : b)),
            30n,
          ),
          day30: exact(month[30], 30n),
          daysBelowZero: month.flatMap((value, day) => (value < 0n ? day : [])),
          safeDate: safe < 0 ? null : dayAt(safe).toISOString().slice(0, 10),
        });
      },
    ),
  );
});
