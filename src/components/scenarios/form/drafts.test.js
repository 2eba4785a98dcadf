import fc from 'fast-check';
import {demoSample} from '../../../../dev/samples/demo';
import {i18nFor} from '../../../i18n';
import {scenarioRunSchema} from '../../../rules/records';
import {workOutRun} from '../../../rules/scenarios/run';
import {createFieldRules} from '../../../utils/fieldRules';
import {createFormat} from '../../../utils/format';
import {bonusSchema, bonusValues} from '../bonus/bonusFields';
import {carSchema, carValues} from '../car/carFields';
import {cartSchema, cartValues, lineSchema} from '../cart/cartFields';
import {moveSchema, moveValues} from '../move/moveFields';
import {phoneSchema, phoneValues} from '../phone/phoneFields';

const {t} = i18nFor('en');
const format = createFormat('EUR', 'en', {
  country: 'DE',
  decimalSeparator: ',',
  groupingSeparator: '.',
});
const rules = createFieldRules(t, format);
const demo = demoSample(Date.UTC(2027, 0, 7), 'en');
const savedRun = type => demo.scenarioRuns.find(run => run.type === type);

const LARGEST = '999999999999.99';
const goals = [
  ...demo.goals,
  {
    id: 'vast',
    name: 'Vast',
    target: LARGEST,
    saved: '0.00',
    monthlyContribution: '0.01',
  },
];
const FORMS = {
  bonus: [
    bonusSchema({goals, wishes: savedRun('bonus').inputs.wishes}, format),
    bonusValues,
  ],
  cart: [cartSchema, cartValues],
  phone: [phoneSchema, phoneValues],
  move: [moveSchema, moveValues],
  car: [carSchema, carValues],
};
const parserOf = type => FORMS[type][0](rules, t);
const typedRun = type => FORMS[type][1](savedRun(type), format, demo.profile);

const oneOf = fc.constantFrom;
const positive = fc.oneof(
  oneOf('0,01', LARGEST, '1.5万', ' ¥1,299.50 '),
  fc.integer({min: 1, max: 1e7}).map(String),
);
const amount = fc.oneof(positive, positive, oneOf('0', '-0'));
const blankOr = value => fc.oneof(oneOf('', ' '), value);
const years = oneOf('0,5', '1', '2.25', '20');
const rate = oneOf('0', '-0', '0.0001', '3,125%', '99.9999', '100');
const index = oneOf('10', '87,35', '1000');
const each = (names, value) =>
  Object.fromEntries(names.split(' ').map(name => [name, value]));
const line = fc
  .record({
    name: oneOf('<b>x</b>', '长'.repeat(120)),
    price: oneOf('0.01', '19,99', '9999999.99'),
    quantity: oneOf('1', '999'),
    desire: fc.integer({min: 1, max: 5}),
    categoryId: oneOf(undefined, 'home', 'eating', 'deleted'),
  })
  .map(typed => lineSchema(rules).parse(typed));

const TYPED = {
  bonus: {
    amount: positive,
    shares: fc.record({vast: blankOr(amount), travel: oneOf('', '12000')}),
    savings: blankOr(amount),
    wishIds: fc.subarray(['headphones', 'deleted']),
  },
  cart: {
    lines: fc
      .array(line, {minLength: 1})
      .map(lines => lines.map((one, at) => ({...one, id: `line-${at}`}))),
    ...each('every off', blankOr(positive)),
    ...each('coupon couponFrom shipping freeShippingFrom', blankOr(amount)),
  },
  phone: {
    newPrice: positive,
    ...each('currentPrice tradeIn', amount),
    ...each('years yearsOwned', fc.oneof(years, oneOf('0.1'))),
    ...each('repairs tradeInNextYear newResale', blankOr(amount)),
  },
  move: {
    ...each('income rent commute living newRent newCommute', amount),
    ...each('newIncome otherFixed oneOff', blankOr(amount)),
    newIndex: index,
    currentIndex: blankOr(index),
  },
  car: {
    price: positive,
    years: fc.oneof(years, oneOf('30')),
    ...each('depreciation loanRate', rate),
    ...each('insurance fuel parking loanAmount', amount),
    ...each('upkeep fees', blankOr(amount)),
    loanMonths: oneOf('1', '36', '120'),
  },
};

const finances = fc
  .record({
    currency: oneOf('EUR', 'JPY'),
    incomeMode: oneOf('monthly', 'hourly'),
    income: oneOf(undefined, '0.00', '0.01', '12000.00', LARGEST),
    hoursPerMonth: oneOf(undefined, 1, 744),
    annualReturn: oneOf('0', '0.03', '1'),
  })
  .map(profile => ({
    today: '2027-01-07',
    profile,
    substitutes: [],
    goals,
    budgets: demo.categories.map(category => ({category, spent: '1000.00'})),
  }));

describe.each(Object.keys(FORMS))('the %s form', type => {
  const parser = parserOf(type);

  test('lets through only what can be stored and loaded again', () => {
    const typed = fc.record({
      ...TYPED[type],
      name: oneOf('', ' ', 'x'.repeat(120)),
    });
    fc.assert(
      fc.property(typed, finances, (values, today) => {
        const draft = parser.safeParse(values).data;
        fc.pre(draft !== undefined);
        const run = workOutRun({id: 'run', createdAt: 0}, draft, today, 0);
        expect(
          scenarioRunSchema.parse(JSON.parse(JSON.stringify(run))),
        ).toEqual(run);
      }),
    );
  });

  test('gives a saved run back unchanged, with decimal commas', () => {
    const {name, inputs} = savedRun(type);
    expect(parser.parse(typedRun(type))).toEqual({type, name, inputs});
  });
});

test.each([
  ['phone', {years: '0'}, 'years', 'Enter a number from 0,1 to 20.'],
  [
    'phone',
    {tradeInNextYear: '1801'},
    'tradeInNextYear',
    'Enter no more than today’s trade-in value.',
  ],
  [
    'phone',
    {newResale: '7000'},
    'newResale',
    'Enter no more than the new phone’s price.',
  ],
  ['car', {years: '0'}, 'years', 'Enter a number from 0,5 to 30.'],
  [
    'car',
    {loanAmount: '150001'},
    'loanAmount',
    'Enter no more than the price and fees together.',
  ],
  [
    'car',
    {loanAmount: ''},
    'loanAmount',
    'Enter the amount borrowed, or clear the rate and term.',
  ],
  [
    'car',
    {loanRate: ''},
    'loanRate',
    'Enter the loan’s rate, or 0 if it is interest-free.',
  ],
  [
    'car',
    {loanMonths: ''},
    'loanMonths',
    'Enter how many months the loan runs.',
  ],
  ['car', {price: 'abc'}, 'price', t('errors.amount.unclear')],
  ['move', {rent: ''}, 'rent', 'Enter an amount.'],
  [
    'cart',
    {every: ''},
    'every',
    'An offer needs both amounts, as in 50 off every 300.',
  ],
  ['cart', {every: 'abc'}, 'every', t('errors.amount.unclear')],
  [
    'cart',
    {off: '300'},
    'off',
    'The discount must be less than the amount that earns it.',
  ],
  ['cart', {lines: []}, 'lines', 'Add at least one thing to the cart.'],
  [
    'bonus',
    {shares: {travel: '12001'}},
    'shares.travel',
    'This goal needs only 12.000,00\u00a0€ more.',
  ],
  [
    'bonus',
    {shares: {travel: 'abc'}},
    'shares.travel',
    t('errors.amount.unclear'),
  ],
])('%s with %j is refused beside %s', (type, changes, field, message) => {
  const {error} = parserOf(type).safeParse({...typedRun(type), ...changes});
  expect(
    error.issues.map(issue => [issue.path.join('.'), issue.message]),
  ).toEqual([[field, message]]);
});
