import {defaultProfile} from '../profile';
import {workOutMove} from './move';

const move = changes =>
  workOutMove(
    {
      income: '12000.00',
      rent: '4500.00',
      commute: '200.00',
      living: '3000.00',
      otherFixed: '500.00',
      newIncome: '11500.00',
      newRent: '3000.00',
      newCommute: '300.00',
      newIndex: '90',
      oneOff: '9000.00',
      ...changes,
    },
    {...defaultProfile('CNY'), fixedMonthlyOut: '6000.00'},
  );

test('the index scales living costs only, and the profile’s outflows are not taken again', () => {
  expect(move()).toMatchObject({
    before: {disposable: '3800.00'},
    after: {rent: '3000.00', living: '2700.00', disposable: '5000.00'},
    breakEvenIncome: '10300.00',
    paybackMonths: 8,
  });
});

test('two published indices work as their ratio', () => {
  expect(move({currentIndex: '45', newIndex: '40.5'})).toEqual(move());
});

test.each(['4200.00', '6000.00'])(
  'at a new rent of %s the move never pays back',
  newRent => {
    expect(move({newRent}).paybackMonths).toBe('never');
  },
);

test('left blank, the income stays and there is no payback', () => {
  expect(move({newIncome: undefined, oneOff: undefined})).toMatchObject({
    after: {disposable: '5500.00'},
    paybackMonths: undefined,
  });
});
