import {defaultProfile} from '../profile';
import {workOutCar} from './car';

const car = changes =>
  workOutCar(
    {
      price: '150000.00',
      years: '5',
      depreciation: '0.15',
      insurance: '4800.00',
      upkeep: '2400.00',
      fuel: '560.00',
      parking: '600.00',
      ...changes,
    },
    {...defaultProfile('CNY'), income: '12000.00', hoursPerMonth: 160},
  );
const loan = {amount: '100000.00', rate: '0.04', months: 36};

test('counts the value lost, and not the price on top of it', () => {
  expect(car()).toMatchObject({
    resale: '66555.80',
    monthlyCost: '3150.74',
    monthlyCash: '1760.00',
    hours: '42.0',
  });
});

test('a loan adds its interest to the cost and its payment to the cash', () => {
  expect(car({loan})).toMatchObject({
    monthlyCost: '3255.51',
    monthlyCash: '4712.40',
    upFront: '50000.00',
  });
});

test('an interest-free loan changes only the cash', () => {
  expect(car({loan: {...loan, rate: '0', months: 40}})).toMatchObject({
    monthlyCost: '3150.74',
    monthlyCash: '4260.00',
  });
});

test('interest stops when the car is sold', () => {
  const {loanInterest, loanPayment} = car({loan, years: '1'});
  let [owed, interest] = [100000, 0];
  for (let month = 0; month < 12; month++) {
    interest += owed / 300;
    owed += owed / 300 - loanPayment;
  }
  expect(Number(loanInterest)).toBeCloseTo(interest, 1);
});
