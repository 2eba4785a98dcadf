import {HOUR} from './calendar';
import {previewCooling, previewCost} from './itemPreview';
import {blockItem, createItem} from './items';
import {money} from './money';
import {defaultProfile, defaultSubstitutes} from './profile';

const profile = {
  ...defaultProfile('CNY'),
  income: money(10000),
  hoursPerMonth: 160,
};

describe('the cost', () => {
  const budget = (id, limit, spent) => ({
    category: {id, monthlyLimit: money(limit)},
    spent: money(spent),
  });
  const finances = {
    today: '2027-01-07',
    profile,
    substitutes: defaultSubstitutes('CNY'),
    budgets: [budget('gadgets', 1500, 400), budget('eating', 1200, 1360)],
    goals: [],
  };

  test('is given in hours and in the first substitute', () => {
    const {hours, instead} = previewCost({price: money(500)}, finances);
    expect(hours.toFixed(1)).toBe('8.0');
    expect(instead).toMatchObject({count: 16, substitute: {preset: 'coffee'}});
  });

  test.each([
    [1100, 'gadgets', false],
    [1100.01, 'gadgets', true],
    [5, 'eating', true],
    [1100, undefined, false],
    [1100.01, undefined, true],
  ])('of %s in %s is over budget: %s', (price, categoryId, over) => {
    expect(
      previewCost({price: money(price), categoryId}, finances).overBudget,
    ).toBe(over);
  });

  test('is never over budget without budgets', () => {
    expect(
      previewCost({price: money(9000)}, {...finances, budgets: []}).overBudget,
    ).toBe(false);
  });
});

describe('the wait', () => {
  const {largeThreshold} = profile;
  const wish = (price, desire = 3) => ({price: money(price), desire});
  const cooling = createItem(wish(3500), 'a', largeThreshold, 0);
  const now = 10 * HOUR;

  test.each([
    ['a small new wish', wish(200), undefined, undefined],
    [
      'an urgent new wish',
      wish(200, 4),
      undefined,
      {change: 'starts', hours: 24, until: 34 * HOUR},
    ],
    [
      'an unchanged item',
      wish(3500),
      cooling,
      {change: 'continues', hours: 48, until: 48 * HOUR},
    ],
    [
      'a price cut',
      wish(10),
      cooling,
      {change: 'continues', hours: 48, until: 48 * HOUR},
    ],
    [
      'a new large price',
      wish(3600),
      cooling,
      {change: 'restarts', hours: 48, until: 58 * HOUR},
    ],
    [
      'a decided item',
      wish(3600),
      blockItem(cooling, profile, HOUR),
      undefined,
    ],
  ])('of %s', (_, typed, item, expected) => {
    expect(previewCooling(typed, item, largeThreshold, now)).toEqual(expected);
  });
});
