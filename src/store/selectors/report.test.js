import {
  blocked,
  bought,
  dataWith,
  expense,
  times,
} from '../../../test/support/reportData';
import {startStore} from '../../../test/support/store';
import {
  categoryDeleted,
  categorySaved,
  itemDeleted,
  profileSaved,
} from '../events';
import {selectReport, selectReportYears} from './report';

const withProfile = (state, changes) =>
  profileSaved({
    profile: {...state.profile, ...changes},
    previousCurrency: 'CNY',
  });
const WAGE = {income: '10000.00', hoursPerMonth: 160};

test('a wish counts in the month of its decision, with the weekday and hour of its creation', async () => {
  const item = blocked({
    createdOn: '2026-12-31',
    createdHour: 23,
    decidedOn: '2027-01-02',
  });
  const {state} = await startStore({data: dataWith([item])});
  expect(selectReport(state(), '2026-12').decided).toEqual([]);
  const {weekdays, hours} = selectReport(state(), '2027-01').triggers;
  expect([weekdays[0].key, hours[0].key]).toEqual([4, 23]);
});

test('the regret rate counts answers only, and a neutral one is no regret', async () => {
  const items = ['yes', 'no', 'no', 'neutral', undefined].map(regret =>
    bought({regret}),
  );
  const {state} = await startStore({
    data: dataWith([...items, bought({decidedOn: '2026-12-30'})]),
  });
  const {rate, ...counts} = selectReport(state(), '2027-01').regret;
  expect(rate.toNumber()).toBe(0.25);
  expect(counts).toEqual({regretted: 1, answered: 4, pending: 1});
  expect(selectReport(state(), '2026-12').regret.rate).toBeUndefined();
});

test('the trend spans six months across a new year', async () => {
  const items = [
    blocked({decidedOn: '2026-07-31', price: 7}),
    blocked({decidedOn: '2026-08-01', price: 0.1}),
    blocked({price: 0.2}),
    bought({price: 900}),
  ];
  const {state} = await startStore({data: dataWith(items)});
  const {trend, trendTotal} = selectReport(state(), '2027-01');
  expect(trend.map(({blockedTotal}) => blockedTotal.toNumber())).toEqual([
    0.1, 0, 0, 0, 0, 0.2,
  ]);
  expect(trendTotal.toString()).toBe('0.3');
});

test('a wage entered later in the same month gives its blocks their hours', async () => {
  const {state, dispatch} = await startStore({
    data: dataWith([blocked({price: 500})]),
  });
  expect(selectReport(state(), '2027-01').blockedHours).toBeUndefined();
  dispatch(withProfile(state(), WAGE));
  expect(selectReport(state(), '2027-01').blockedHours.toNumber()).toBe(8);
});

test('a past month is unchanged by a new limit, name, threshold or wage, or a deleted category', async () => {
  const data = dataWith(
    [blocked({price: 1200}), ...times(2, bought, {price: 1500})],
    [expense('Food', 950, 1000)],
  );
  const {state, dispatch} = await startStore({data, now: '2027-02-10T10:00'});
  const before = selectReport(state(), '2027-01');
  expect(before).toMatchObject({
    personality: {label: 'dreamer'},
    cuts: [{categoryName: 'Food', monthlyLimit: '1000.00'}],
  });

  const category = {
    ...data.categories[0],
    name: 'Dining',
    monthlyLimit: '5000.00',
  };
  dispatch(categorySaved({category, month: '2027-02', spent: '10.00'}));
  dispatch(withProfile(state(), {...WAGE, largeThreshold: '9000.00'}));
  expect(selectReport(state(), '2027-01')).toEqual(before);
  dispatch(categoryDeleted({id: category.id, month: '2027-02'}));
  expect(selectReport(state(), '2027-01')).toEqual(before);
});

test('among ten years of items, a report reads six months and ignores changes to the rest', async () => {
  const {state, dispatch} = await startStore({sample: '5000'});
  const read = new Set();
  const items = new Proxy(state().items, {
    get: (months, month) => read.add(month) && months[month],
  });
  const report = selectReport({...state(), items}, '2027-01');
  expect(read.size).toBe(6);
  dispatch(itemDeleted(state().items['2020-05'][0]));
  expect(selectReport(state(), '2027-01')).toBe(report);
  expect(selectReportYears(state(), '2027-01')).toHaveLength(11);
});
