import type {Language} from '../../src/i18n';
import {
  HOUR,
  localDateOf,
  monthOf,
  type Timestamp,
} from '../../src/rules/calendar';
import type {Finances} from '../../src/rules/cost/simulation';
import {money, ZERO} from '../../src/rules/money';
import type {ScenarioDraft, ScenarioRun} from '../../src/rules/records';
import {workOutRun} from '../../src/rules/scenarios/run';
import type {UserData} from '../../src/store/userData';

const CART = [
  ['Robot vacuum', '扫地机器人', 2499, 5, 'home'],
  ['Down jacket', '羽绒服', 899, 4, 'clothes'],
  ['Earbuds', '蓝牙耳机', 599, 4, 'gadgets'],
  ['Air fryer', '空气炸锅', 399, 2, 'home'],
  ['Slippers', '家居拖鞋', 199, 2, 'clothes'],
] as const;

const DAYS_AGO = {bonus: 1, phone: 12, move: 26, car: 40, cart: 58};

/** One run of each scenario, with the ids `bonus-run`, `cart-run` and so on. */
export function sampleScenarioRuns(
  {profile, substitutes, goals, categories, expenses}: UserData,
  now: Timestamp,
  language: Language,
): ScenarioRun[] {
  const named = (en: string, zh: string) => ({en, zh})[language];
  const today = localDateOf(now);
  const budgets = categories.map(category => ({
    category,
    spent:
      expenses.find(
        ({categoryId, month}) =>
          categoryId === category.id && month === monthOf(today),
      )?.amount ?? ZERO,
  }));
  const finances: Finances = {today, profile, substitutes, goals, budgets};
  const drafts: ScenarioDraft[] = [
    {
      type: 'bonus',
      name: named('This year’s bonus', '今年的年终奖'),
      inputs: {
        amount: money(34920),
        shares: goals.slice(0, 1).map(goal => ({goal, amount: money(12000)})),
        savings: money(10000),
        wishes: [
          {
            id: 'headphones',
            name: named('Headphones', '降噪耳机'),
            price: money(3299),
          },
        ],
      },
    },
    {
      type: 'cart',
      name: named('Double 11 cart', '双 11 购物车'),
      inputs: {
        lines: CART.map(([en, zh, price, desire, categoryId], index) => ({
          id: `line-${index}`,
          name: named(en, zh),
          price: money(price),
          quantity: 1,
          desire,
          categoryId,
        })),
        offer: {off: money(50), every: money(300)},
      },
    },
    {
      type: 'phone',
      name: named('The new flagship', '新款旗舰机'),
      inputs: {
        newPrice: money(6999),
        years: '3',
        currentPrice: money(5999),
        yearsOwned: '2.5',
        tradeIn: money(1800),
        repairs: money(600),
        tradeInNextYear: money(1000),
        newResale: money(1500),
      },
    },
    {
      type: 'move',
      name: named('Shanghai to Chengdu', '从上海搬到成都'),
      inputs: {
        income: money(12000),
        rent: money(4500),
        commute: money(200),
        living: money(3000),
        newRent: money(3000),
        newCommute: money(300),
        newIndex: '90',
        newIncome: money(11500),
        otherFixed: money(500),
        oneOff: money(9000),
      },
    },
    {
      type: 'car',
      name: named('A small hybrid', '一辆混动小车'),
      inputs: {
        price: money(150000),
        years: '5',
        depreciation: '0.15',
        insurance: money(4800),
        upkeep: money(2400),
        fuel: money(560),
        parking: money(600),
        loan: {amount: money(100000), rate: '0.04', months: 36},
      },
    },
  ];
  return drafts.map(draft => {
    const createdAt = now - DAYS_AGO[draft.type] * 24 * HOUR;
    const base = {id: `${draft.type}-run`, createdAt};
    return workOutRun(base, draft, finances, createdAt);
  });
}
